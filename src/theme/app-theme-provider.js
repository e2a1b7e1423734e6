import { createTheme, ThemeProvider } from '@rneui/themed';
import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/tokens';

const createAppTheme = (mode, colors) =>
  createTheme({
    mode,
    lightColors: LIGHT_COLORS,
    darkColors: DARK_COLORS,
    components: {
      Divider: { color: colors.divider, width: 1 },
      Overlay: {
        animationType: 'fade',
        backdropStyle: { backgroundColor: colors.backdrop },
        navigationBarTranslucent: true,
        overlayStyle: {
          backgroundColor: colors.surface,
          borderRadius: RADII.hero,
          maxHeight: '86%',
          maxWidth: 358,
          padding: SPACING.none,
          width: '92%',
        },
        statusBarTranslucent: true,
      },
    },
  });

const LIGHT_THEME = createAppTheme('light', LIGHT_COLORS);
const DARK_THEME = createAppTheme('dark', DARK_COLORS);

export function AppThemeProvider({ children }) {
  const colorScheme = useColorScheme();

  return <ThemeProvider theme={colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeProvider>;
}
