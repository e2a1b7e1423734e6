import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { MediaImage } from '@/components/media/media-image';
import { VideoTile } from '@/components/messages/video-tile';
import { Touchable } from '@/components/touchable';
import { useAttachmentUri } from '@/hooks/use-attachment-uri';
import { ROUTES } from '@/navigation/routes';
import { makeStyles } from '@/theme';

/** A photo, or a video's tile, that opens the viewer. `attachment` is a message or a draft's attachment. */
export function AttachmentPicture({ attachment, isCompact = false, isInteractive = true, style }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const navigation = useNavigation();
  const { durationSec, kind, mediaKey, sentAt } = attachment;
  const localUri = useAttachmentUri(mediaKey);
  const source = localUri && !sentAt ? { uri: localUri } : { mediaKey };

  const picture =
    kind === 'photo' ? (
      <Photo isSent={Boolean(sentAt)} localUri={localUri} mediaKey={mediaKey} />
    ) : (
      <VideoTile durationSec={durationSec} isCompact={isCompact} />
    );

  return isInteractive ? (
    <Touchable
      aria-label={t('open', { context: kind })}
      style={[styles.frame, style]}
      onPress={() => navigation.navigate(ROUTES.mediaViewer, { kind, ...source })}
    >
      {picture}
    </Touchable>
  ) : (
    <View aria-label={t(`kinds.${kind}`)} role="img" style={[styles.frame, style]}>
      {picture}
    </View>
  );
}

// The sender's own copy stays underneath the stored one, so that the photo does not blink when it has been sent.
function Photo({ isSent, localUri, mediaKey }) {
  const styles = useStyles();

  return (
    <>
      <Icon name="image-outline" size={32} />
      {localUri ? <Image accessibilityLabel="" source={{ uri: localUri }} style={StyleSheet.absoluteFill} /> : null}
      {isSent ? <MediaImage fallback={<View />} mediaKey={mediaKey} style={styles.storedPhoto} /> : null}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { alignItems: 'center', backgroundColor: colors.primaryTint, justifyContent: 'center', overflow: 'hidden' },
  storedPhoto: { backgroundColor: colors.transparent, inset: 0, position: 'absolute' },
}));
