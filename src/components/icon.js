import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { useColors } from '@/theme';

/** Icons are decoration: the control or text beside one carries its meaning. */
export function Icon({ color = 'primary', name, size = 24 }) {
  const colors = useColors();

  return <MaterialDesignIcons aria-hidden color={colors[color]} name={name} size={size} />;
}
