import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { makeStyles, RADII, SPACING } from '@/theme';
import { formatDuration } from '@/utils/format-duration';

// A mounted video player would take over the iOS audio session, so a row shows no frame of the video.
export function VideoTile({ durationSec, isCompact }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();

  if (isCompact) {
    return (
      <Column align="center" justify="center" style={styles.tile}>
        <Icon color="onHeader" name="play-circle" size={36} />
      </Column>
    );
  }

  return (
    <Column align="center" justify="center" style={styles.tile}>
      <View style={[styles.ring, styles.outerRing]}>
        <View style={[styles.ring, styles.innerRing]}>
          <Icon color="onHeader" name="play-circle" size={72} />
        </View>
      </View>
      <Row gap="xxs" style={styles.label}>
        <Icon color="accentLight" name="video" size={16} />
        <Text color="onHeader" maxFontSizeMultiplier={1.3} variant="chip">
          {t('videoWithDuration', { duration: formatDuration(durationSec) })}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  innerRing: { backgroundColor: colors.headerDecoration, height: 124, width: 124 },
  label: {
    backgroundColor: colors.callBackground,
    borderRadius: RADII.pill,
    bottom: SPACING.xs,
    left: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xxs,
    position: 'absolute',
  },
  outerRing: { backgroundColor: colors.header, height: 200, width: 200 },
  ring: { alignItems: 'center', borderRadius: RADII.pill, justifyContent: 'center' },
  tile: { backgroundColor: colors.headerInset, inset: 0, position: 'absolute' },
}));
