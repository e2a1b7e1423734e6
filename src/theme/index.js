import { useTheme } from '@rneui/themed';

export { makeStyles } from '@rneui/themed';

export { TONES } from '@/theme/colors';
export { FONTS, MIN_TARGET_SIZE, RADII, SPACING, TYPOGRAPHY } from '@/theme/tokens';

export const useColors = () => useTheme().theme.colors;
