export const fontFamilies = {
  'inter-light': 'Inter_300Light',
  inter: 'Inter_400Regular',
  'inter-semibold': 'Inter_600SemiBold',
};

/** In points. */
export const typeScale = {
  numeral: { size: 52, lineHeight: 60 },
  title: { size: 30, lineHeight: 38 },
  heading: { size: 20, lineHeight: 28 },
  body: { size: 16, lineHeight: 24 },
  /** iOS does not center a one-line input's text in a taller line. */
  input: { size: 16, lineHeight: 20 },
  caption: { size: 14, lineHeight: 21 },
  label: { size: 12, lineHeight: 16 },
  tab: { size: 11, lineHeight: 14 },
};
