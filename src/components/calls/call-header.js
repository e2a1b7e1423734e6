import { SECOND_MS } from '@bendwell/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useCurrentTime } from '@/hooks/use-current-time';
import { makeStyles, RADII, SPACING } from '@/theme';
import { describeRole } from '@/utils/describe-members';
import { formatDuration } from '@/utils/format-duration';

// The header does not scroll, so at the largest font it would leave no room for the picture.
const FONT_SCALE_LIMIT = 1.3;
const ICONS_BY_STATUS = { connected: 'check-circle', connecting: 'sync', reconnecting: 'sync', waiting: 'timer-sand' };

const getNextSecond = (now) => now + SECOND_MS;

export function CallHeader({ isOnline, member, status }) {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const now = useCurrentTime(getNextSecond);
  const [connectedAt, setConnectedAt] = useState(null);
  const isConnected = isOnline && status === 'connected';
  const label = isOnline ? t(`call.statuses.${status}`) : t('offline.title');

  if (isConnected && connectedAt === null) {
    setConnectedAt(now);
  }

  useAnnouncement(label);

  return (
    <Row gap="xs" style={styles.header}>
      <Column flex={1}>
        <Text
          color="onHeader"
          maxFontSizeMultiplier={FONT_SCALE_LIMIT}
          numberOfLines={2}
          role="heading"
          variant="title2"
        >
          {member.displayName}
        </Text>
        <Text color="onHeaderSecondary" maxFontSizeMultiplier={FONT_SCALE_LIMIT} numberOfLines={1} variant="detail">
          {describeRole(member)}
        </Text>
      </Column>
      <Row gap="xxs" style={styles.status}>
        <Icon color="onHeader" name={isOnline ? ICONS_BY_STATUS[status] : 'cloud-off-outline'} size={18} />
        <Text color="onHeader" maxFontSizeMultiplier={1.1} style={styles.label} variant="chip">
          {isConnected ? `${label} · ${formatDuration((now - connectedAt) / SECOND_MS)}` : label}
        </Text>
      </Row>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { minHeight: 68, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xxs },
  label: { fontVariant: ['tabular-nums'] },
  status: {
    backgroundColor: colors.callControl,
    borderRadius: RADII.pill,
    minHeight: 28,
    paddingLeft: SPACING.xs,
    paddingRight: 10,
  },
}));
