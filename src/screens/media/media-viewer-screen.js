import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { VideoPlayer } from '@/components/media/video-player';
import { ZoomablePhoto } from '@/components/media/zoomable-photo';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { makeStyles } from '@/theme';

/** Shows a stored file (mediaKey) or a local one (uri). `kind` is "photo" or "video". */
export function MediaViewerScreen({ route }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { kind, mediaKey, uri } = route.params;

  return (
    <Screen header={<ScreenHeader leading="close" title={t(`kinds.${kind}`)} />} isScrollable={false}>
      <View style={[styles.stage, { paddingBottom: bottomInset }]}>
        {kind === 'photo' ? (
          <ZoomablePhoto mediaKey={mediaKey} uri={uri} />
        ) : (
          <VideoPlayer mediaKey={mediaKey} style={styles.video} uri={uri} />
        )}
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { backgroundColor: colors.callBackground, flex: 1 },
  video: { flex: 1 },
}));
