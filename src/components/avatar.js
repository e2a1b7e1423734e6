import { Column } from '@/components/layout';
import { Text } from '@/components/text';
import { RADII, TONES, useColors } from '@/theme';
import { getInitials } from '@/utils/names';

export function Avatar({ name, size = 44, tone = 'primary' }) {
  const colors = useColors();
  const { background, color } = TONES[tone];

  return (
    <Column
      align="center"
      aria-hidden
      justify="center"
      style={{ backgroundColor: colors[background], borderRadius: RADII.pill, height: size, width: size }}
    >
      <Text color={color} maxFontSizeMultiplier={1} variant={size > 48 ? 'title2' : 'bodyBold'}>
        {getInitials(name)}
      </Text>
    </Column>
  );
}
