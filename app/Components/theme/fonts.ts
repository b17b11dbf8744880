import type {TextStyle} from 'react-native';

/** One family a weight: Android picks a wrong face when fontWeight is set too. */
export const fonts = {
  regular: 'BeVietnamPro-Regular',
  medium: 'BeVietnamPro-Medium',
  semiBold: 'BeVietnamPro-SemiBold',
  bold: 'BeVietnamPro-Bold',
} as const;

/** Lines are tall enough for stacked accents, as in Ẩ and Ỗ. */
export const typeScale = {
  display: {fontFamily: fonts.bold, fontSize: 28, lineHeight: 40},
  title: {fontFamily: fonts.bold, fontSize: 21, lineHeight: 30},
  heading: {fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 25},
  strong: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 22},
  label: {fontFamily: fonts.medium, fontSize: 13, lineHeight: 19},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 19},
  micro: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 18},
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typeScale;
