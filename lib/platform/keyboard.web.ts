// Browsers fire no keyboard events, so a focused text field counts as an open keyboard.
const listeners = new Set<() => void>();
let isTextFieldFocused = false;
let isMouseDown = false;

function updateFocus(): void {
  // A layout change between mousedown and mouseup would move the target of the click.
  if (isMouseDown) return;
  isTextFieldFocused = document.activeElement?.matches('input, textarea') ?? false;
  listeners.forEach((listener) => listener());
}

for (const type of ['focusin', 'focusout', 'mousedown', 'mouseup', 'keyup']) {
  document.addEventListener(
    type,
    () => {
      if (type === 'mousedown') isMouseDown = true;
      if (type === 'mouseup') isMouseDown = false;
      setTimeout(updateFocus);
    },
    { capture: true },
  );
}

export function isKeyboardVisible(): boolean {
  return isTextFieldFocused;
}

export function subscribeToKeyboard(onChange: () => void): () => void {
  listeners.add(onChange);
  return () => listeners.delete(onChange);
}
