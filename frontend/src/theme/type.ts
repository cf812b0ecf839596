export const FONTS = {
  regular: 'NotoSansBengali_400Regular',
  strong: 'NotoSansBengali_600SemiBold',
  headline: 'Fraunces_600SemiBold',
} as const;

// Lines are 1.5 em or more: Bangla's marks reach well above and below the Latin box.
export const TYPE = {
  display: { font: 'headline', fontSize: 32, lineHeight: 48 },
  title: { font: 'headline', fontSize: 24, lineHeight: 36 },
  heading: { font: 'strong', fontSize: 18, lineHeight: 28 },
  question: { font: 'regular', fontSize: 18, lineHeight: 30 },
  body: { font: 'regular', fontSize: 16, lineHeight: 26 },
  label: { font: 'strong', fontSize: 14, lineHeight: 22 },
  small: { font: 'regular', fontSize: 14, lineHeight: 22 },
  caption: { font: 'regular', fontSize: 12, lineHeight: 19 },
} as const;

export type TypeVariant = keyof typeof TYPE;
