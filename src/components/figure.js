import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

/** An illustration from src/assets/figures. They show a right knee, so `knee` "left" mirrors one. */
export function Figure({ contentFit = 'cover', knee, source, style }) {
  return (
    <View aria-hidden style={[styles.frame, knee === 'left' && styles.mirrored, style]}>
      <Image accessibilityLabel="" contentFit={contentFit} source={source} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
