import { FONTS } from '@/theme/tokens';

export const FONT_FILES = {
  [FONTS.regular]: require('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf'),
  [FONTS.medium]: require('@expo-google-fonts/figtree/500Medium/Figtree_500Medium.ttf'),
  [FONTS.semiBold]: require('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf'),
  [FONTS.bold]: require('@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf'),
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};
