/** Runs a layout change at once: on a phone, a press stays with the view on which it began. */
export function runAfterPress(changeLayout: () => void): void {
  changeLayout();
}
