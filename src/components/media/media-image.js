import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { useMediaUri } from '@/hooks/use-media-uri';
import { makeStyles } from '@/theme';

/**
 * A picture from the media store, which works offline once it has been shown. `fallback` is centred in its place when
 * mediaKey is null or cannot be loaded. Without `label` it is decoration.
 */
export function MediaImage({ contentFit = 'cover', fallback, label = '', mediaKey, style }) {
  const styles = useStyles();
  const { error, markFailed, uri } = useMediaUri(mediaKey);

  return (
    <View aria-hidden={!label} style={[styles.frame, style]}>
      {uri ? (
        <Image
          accessibilityLabel={label}
          accessible={Boolean(label)}
          cachePolicy="memory-disk"
          contentFit={contentFit}
          source={{ cacheKey: mediaKey, uri }}
          style={StyleSheet.absoluteFill}
          onError={markFailed}
        />
      ) : null}
      {error || !mediaKey ? (fallback ?? <Icon name="image-off-outline" />) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { alignItems: 'center', backgroundColor: colors.primaryTint, justifyContent: 'center', overflow: 'hidden' },
}));
