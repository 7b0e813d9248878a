/** Delays a layout change until a click in progress ends, or the click would miss its target. */
export function runAfterPress(changeLayout: () => void): void {
  const scheduleChange = (): void => void setTimeout(changeLayout);
  if (document.body.matches(':active'))
    document.addEventListener('mouseup', scheduleChange, { once: true, capture: true });
  else scheduleChange();
}
