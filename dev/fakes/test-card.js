import { StyleSheet, View } from 'react-native';

import { Figure } from '@/components/figure';

const PICTURES = {
  colleague: require('./test-cards/colleague.svg'),
  family: require('./test-cards/family.svg'),
  patient: require('./test-cards/patient.svg'),
  provider: require('./test-cards/provider.svg'),
  rearCamera: require('@/assets/figures/seated-knee-bend.svg'),
};
const BAR_COLORS = ['#FFFFFF', '#F6D860', '#6FD3DD', '#74D9A6', '#D98BD6', '#E8636C', '#3B76E6'];

/** Stands in for a camera's picture. `stream` is a key of PICTURES. */
export function TestCard({ isMirrored, stream, style }) {
  return (
    <View style={style}>
      <Figure source={PICTURES[stream]} style={[styles.fill, isMirrored && styles.mirrored]} />
      <View style={styles.bars}>
        {BAR_COLORS.map((backgroundColor) => (
          <View key={backgroundColor} style={[styles.fill, { backgroundColor }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', height: '1.5%' },
  fill: { flex: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
