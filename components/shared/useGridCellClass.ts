import { useWindowDimensions } from 'react-native';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

/** For the children of a wrapping row: two columns, or one when the text would not fit. */
export function useGridCellClass(): string {
  const { fontScale } = useWindowDimensions();
  // A browser reports no font scale, but its rem grows with the text.
  return fontScale > MAX_TWO_COLUMN_FONT_SCALE
    ? 'basis-full'
    : 'min-w-[7.5rem] grow basis-2/5 web:min-w-[min(7.5rem,100%)]';
}
