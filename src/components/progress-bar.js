import { View } from 'react-native';

import { RADII, useColors } from '@/theme';

/** `progress` is 0 to 1. Without `label` it is decoration. */
export function ProgressBar({ color = 'primary', height = 8, label, progress, style, trackColor = 'track' }) {
  const colors = useColors();
  const percent = Math.round(100 * Math.min(progress, 1));
  const accessibilityProps = label
    ? {
        accessible: true,
        'aria-label': label,
        'aria-valuemax': 100,
        'aria-valuemin': 0,
        'aria-valuenow': percent,
        role: 'progressbar',
      }
    : { 'aria-hidden': true };

  return (
    <View
      style={[{ backgroundColor: colors[trackColor], borderRadius: RADII.pill, height, overflow: 'hidden' }, style]}
      {...accessibilityProps}
    >
      <View style={{ backgroundColor: colors[color], borderRadius: RADII.pill, height, width: `${percent}%` }} />
    </View>
  );
}
