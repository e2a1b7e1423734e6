import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useServices } from '@/services/services-context';
import { makeStyles, RADII, SPACING } from '@/theme';

// A tile does not scroll.
const FONT_SCALE_LIMIT = 1.3;

export function ParticipantTile({ isMirrored, isMuted, isOverlay = false, name, stream }) {
  const { t } = useTranslation('calls');
  const { ParticipantVideo } = useServices().callService;
  const styles = useStyles();

  return (
    <View
      accessible
      aria-label={isMuted ? t('call.muted', { name }) : name}
      role="img"
      style={[styles.tile, isOverlay && styles.overlayTile]}
    >
      <ParticipantVideo isMirrored={isMirrored} isOverlay={isOverlay} stream={stream} style={StyleSheet.absoluteFill} />
      <Row gap="xxs" style={[styles.nameTag, isOverlay && styles.overlayNameTag]}>
        {isMuted ? <Icon color="accentLight" name="microphone-off" size={16} /> : null}
        <Text
          color="onHeader"
          maxFontSizeMultiplier={FONT_SCALE_LIMIT}
          numberOfLines={1}
          variant={isOverlay ? 'badge' : 'chip'}
        >
          {name}
        </Text>
      </Row>
    </View>
  );
}

/** Holds the space of someone whose picture is not arriving. */
export function PendingTile({ displayName, message, title }) {
  const styles = useStyles();

  return (
    <Column align="center" gap="sm" justify="center" padding="md" style={styles.tile}>
      <View style={styles.avatarRing}>
        <Avatar name={displayName} size={message ? 96 : 56} tone="highlight" />
      </View>
      <Text
        align="center"
        color="onHeader"
        maxFontSizeMultiplier={FONT_SCALE_LIMIT}
        variant={message ? 'title2' : 'bodyStrong'}
      >
        {title}
      </Text>
      {message ? (
        <Text align="center" color="onHeaderSecondary" maxFontSizeMultiplier={FONT_SCALE_LIMIT} style={styles.message}>
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  avatarRing: { backgroundColor: colors.callBackground, borderRadius: RADII.pill, padding: SPACING.xs },
  message: { maxWidth: 290 },
  nameTag: {
    backgroundColor: colors.callBackground,
    borderRadius: RADII.pill,
    bottom: SPACING.md,
    left: SPACING.sm,
    maxWidth: '85%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    position: 'absolute',
  },
  overlayNameTag: { bottom: 6, left: 6, paddingHorizontal: SPACING.xs, paddingVertical: 2 },
  overlayTile: { backgroundColor: colors.transparent, borderRadius: RADII.card - 3 },
  tile: { backgroundColor: colors.callControl, borderRadius: RADII.hero, flex: 1, overflow: 'hidden' },
}));
