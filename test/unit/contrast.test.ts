import { hex as getContrast } from 'wcag-contrast';

import { colors } from '@/constants/colors';

const { canvas, surface, card, divider, outline, ...textColors } = colors;

test.each(Object.entries(textColors))(
  '%s text reaches 4.5:1 on every background',
  (_name, color) => {
    const contrasts = [canvas, surface, card, divider].map((background) =>
      getContrast(color, background),
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  },
);

test.each([canvas, surface, card])('a field border reaches 3:1 on %s', (background) => {
  expect(getContrast(outline, background)).toBeGreaterThanOrEqual(3);
});
