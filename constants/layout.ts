/** In points. Numbered steps are multiples of 4. */
export const spacing = {
  0: 0,
  px: 1,
  0.5: 2,
  1: 4,
  2: 8,
  3: 12,
  4: 16,
  5: 20,
  6: 24,
  8: 32,
  10: 40,
  section: 20,
  gutter: 24,
  /** The minimum size of anything that can be tapped. */
  touch: 44,
  control: 52,
  textarea: 124,
  'textarea-max': 220,
};

export const radii = { icon: 14, field: 16, card: 22, full: 9999 };

export const iconSizes = { small: 16, medium: 22 };

export const CONTENT_MAX_WIDTH = 560;
