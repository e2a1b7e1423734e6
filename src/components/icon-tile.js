import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { RADII, TONES, useColors } from '@/theme';

export function IconTile({ icon, size = 48, tone = 'primary' }) {
  const colors = useColors();
  const { background, color } = TONES[tone];

  return (
    <Column
      align="center"
      justify="center"
      style={{ backgroundColor: colors[background], borderRadius: RADII.control, height: size, width: size }}
    >
      <Icon color={color} name={icon} size={size / 2} />
    </Column>
  );
}
