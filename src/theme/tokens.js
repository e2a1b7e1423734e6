export const SPACING = { none: 0, xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 28 };

export const RADII = { checkbox: 8, thumbnail: 10, control: 14, button: 16, card: 20, hero: 28, pill: 999 };

export const MIN_TARGET_SIZE = 48;

// Android needs a family for each weight, so styles never set fontWeight.
export const FONTS = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 64, lineHeight: 68 },
  metric: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 40 },
  title1: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34 },
  title2: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  title3: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 24 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 24 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 24 },
  detail: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
  chip: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 18 },
  metadata: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 16 },
  badge: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 16 },
};
