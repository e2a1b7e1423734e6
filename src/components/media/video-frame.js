import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { MediaImage } from '@/components/media/media-image';
import { Text } from '@/components/text';
import { describeError } from '@/errors/describe-error';
import { isRefusal } from '@/errors/error-codes';
import { useAnnouncement } from '@/hooks/use-announcement';
import { makeStyles, RADII, SPACING, useColors } from '@/theme';

/**
 * Surrounds a native player (`children`) with its poster and its loading, slow and failed states. `source` comes from
 * useVideoSource. Without it, only the poster shows.
 */
export function VideoFrame({ children, posterKey, source, style }) {
  const styles = useStyles();

  return (
    <Row align="stretch" style={[styles.frame, style]}>
      {/* Sets a minimum height only, so that a failure message in large text can extend the frame. */}
      <View style={styles.aspectRatioSpacer} />
      {source?.uri ? children : null}
      {posterKey && !source?.isLoaded ? (
        <MediaImage fallback={<View />} mediaKey={posterKey} style={StyleSheet.absoluteFill} />
      ) : null}
      {source?.error ? <VideoFailure source={source} /> : null}
      {source && !source.error && (!source.isLoaded || source.isSlow) ? <VideoLoading isSlow={source.isSlow} /> : null}
    </Row>
  );
}

function VideoLoading({ isSlow }) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const colors = useColors();

  return (
    <Column align="center" flex={1} justify="center" padding="md">
      <Row accessible gap="xs" style={styles.loading}>
        <ActivityIndicator aria-hidden color={colors.onHeader} />
        <Text color="onHeader" variant="detail">
          {t(isSlow ? 'player.slow' : 'player.loading')}
        </Text>
      </Row>
    </Column>
  );
}

function VideoFailure({ source: { error, isOffline, retry } }) {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const onlineTitle = t(isRefusal(error) ? 'player.refused' : 'player.failed');
  const title = isOffline ? t('player.offline') : onlineTitle;

  useAnnouncement(title);

  return (
    <Column align="center" flex={1} gap="xs" justify="center" padding="md" style={styles.failure}>
      <Icon color="accentLight" name={isOffline ? 'cloud-off-outline' : 'video-off-outline'} size={32} />
      <Column>
        <Text align="center" color="onHeader" variant="title3">
          {title}
        </Text>
        <Text align="center" color="onHeaderSecondary" variant="detail">
          {isOffline ? t('player.offlineMessage') : describeError(error)}
        </Text>
      </Column>
      <Button icon="refresh" size="small" title={t('actions.retry')} variant="inverse" onPress={retry} />
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  aspectRatioSpacer: { alignSelf: 'flex-start', aspectRatio: 16 / 9, marginRight: '-100%', width: '100%' },
  failure: { backgroundColor: colors.callBackground },
  frame: { backgroundColor: colors.callBackground, overflow: 'hidden' },
  loading: {
    backgroundColor: colors.callBackground,
    borderRadius: RADII.card,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
}));
