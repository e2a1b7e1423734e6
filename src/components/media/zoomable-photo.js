import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { ErrorNotice } from '@/components/notice';
import { Text } from '@/components/text';
import { useMediaUri } from '@/hooks/use-media-uri';
import { useColors } from '@/theme';

const MAX_SCALE = 5;

/** Shows a stored photo (mediaKey) or a local one (uri). The buttons zoom for those who cannot pinch. */
export function ZoomablePhoto({ mediaKey = null, uri: localUri }) {
  const { t } = useTranslation('messages');
  const colors = useColors();
  const zoomRef = useRef(null);
  const { error, markFailed, retry, uri: storedUri } = useMediaUri(mediaKey);
  const [frameSize, setFrameSize] = useState({ height: 1, width: 1 });
  const [aspectRatio, setAspectRatio] = useState(null);
  const uri = localUri ?? storedUri;

  if (error) {
    return (
      <Column flex={1} justify="center" padding="md">
        <ErrorNotice error={error} title={t('viewer.photoFailed')}>
          <Button icon="refresh" size="small" title={t('actions.retry')} variant="outline" onPress={retry} />
        </ErrorNotice>
      </Column>
    );
  }

  const changeScale = (step) => zoomRef.current.zoom(zoomRef.current.getState().scale + step);

  return (
    <>
      <View style={styles.frame} onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}>
        {aspectRatio ? null : (
          <ActivityIndicator color={colors.onHeader} size="large" style={StyleSheet.absoluteFill} />
        )}
        <ResumableZoom ref={zoomRef} extendGestures maxScale={MAX_SCALE}>
          <Image
            accessibilityLabel={t('kinds.photo')}
            accessible
            allowDownscaling={false}
            contentFit="contain"
            source={uri ? { cacheKey: mediaKey ?? uri, uri } : null}
            style={fitContainer(aspectRatio ?? 1, frameSize)}
            onError={markFailed}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          />
        </ResumableZoom>
      </View>
      <Row gap="sm" padding="md">
        <IconButton
          icon="magnify-minus-outline"
          label={t('viewer.zoomOut')}
          tone="header"
          onPress={() => changeScale(-1)}
        />
        <Text align="center" color="onHeaderSecondary" flex={1} variant="detail">
          {t('viewer.zoomHint')}
        </Text>
        <IconButton
          icon="magnify-plus-outline"
          label={t('viewer.zoomIn')}
          tone="header"
          onPress={() => changeScale(1)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
