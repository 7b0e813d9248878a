// The values are JSON because app.config.ts cannot import TypeScript.
import colors from './palette.json';

export { colors };
export type ColorName = keyof typeof colors;

/** `color` at `opacity`, from 0 to 1. */
export function getTint(color: ColorName, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return colors[color] + alpha.toString(16).padStart(2, '0');
}
