const COLOR_PAIRS = {
  background: ['#F1F5FC', '#0C1426'],
  surface: ['#FFFFFF', '#17223B'],
  surfaceMuted: ['#E7ECF5', '#222F4D'],
  text: ['#12213F', '#F1F5FC'],
  textSecondary: ['#4B5B7A', '#AEBBD4'],
  divider: ['#DFE6F2', '#2B3959'],
  controlBorder: ['#7787A6', '#7F90B2'],
  primary: ['#1A54C4', '#8FB6FF'],
  onPrimary: ['#FFFFFF', '#0C1426'],
  primaryTint: ['#E3ECFB', '#1D3260'],
  header: ['#1A54C4', '#173F94'],
  headerInset: ['#12409E', '#0F2C6B'],
  headerDecoration: ['#235ED0', '#1C48A3'],
  headerTrack: ['#5585DF', '#4A70C2'],
  onHeader: ['#FFFFFF', '#FFFFFF'],
  onHeaderSecondary: ['#DCE8FF', '#DCE8FF'],
  accent: ['#E5661C', '#FF9A5C'],
  accentLight: ['#FFB27D', '#FFB27D'],
  onAccentLight: ['#12213F', '#12213F'],
  accentText: ['#A03F08', '#FFBE92'],
  accentTint: ['#FFEDDF', '#3D2718'],
  success: ['#146C45', '#74D9A6'],
  successTint: ['#E0F3E9', '#14362B'],
  danger: ['#B3212C', '#FF9EA3'],
  dangerTint: ['#FDE9EA', '#431E27'],
  track: ['#C6D7F4', '#34477A'],
  chartBar: ['#A9C2EE', '#4A70C2'],
  callBackground: ['#0E1B38', '#0E1B38'],
  callControl: ['#2B3959', '#2B3959'],
  callEnd: ['#D9323E', '#D9323E'],
  backdrop: ['#0C142699', '#000000B3'],
  transparent: ['#00000000', '#00000000'],
};

const selectPalette = (pairIndex) =>
  Object.fromEntries(Object.entries(COLOR_PAIRS).map(([name, pair]) => [name, pair[pairIndex]]));

export const LIGHT_COLORS = selectPalette(0);
export const DARK_COLORS = selectPalette(1);

/** A tone is a foreground colour token and the background token that it is readable on. */
export const TONES = {
  accent: { color: 'accentText', background: 'accentTint' },
  danger: { color: 'danger', background: 'dangerTint' },
  header: { color: 'onHeader', background: 'headerInset' },
  highlight: { color: 'onAccentLight', background: 'accentLight' },
  neutral: { color: 'textSecondary', background: 'surfaceMuted' },
  primary: { color: 'primary', background: 'primaryTint' },
  solid: { color: 'onPrimary', background: 'primary' },
  success: { color: 'success', background: 'successTint' },
  surface: { color: 'primary', background: 'surface' },
};
