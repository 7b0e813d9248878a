import { runAfterPress } from './runAfterPress';

// Browsers fire no keyboard events, so a focused text field counts as an open keyboard.
const listeners = new Set<() => void>();
let isTextFieldFocused = false;

function updateFocus(): void {
  isTextFieldFocused = document.activeElement?.matches('input, textarea') ?? false;
  listeners.forEach((listener) => listener());
}

for (const type of ['focusin', 'focusout']) {
  document.addEventListener(type, () => runAfterPress(updateFocus), { capture: true });
}

export function isKeyboardVisible(): boolean {
  // A field that is removed while focused fires no focusout.
  return isTextFieldFocused && document.activeElement !== document.body;
}

export function subscribeToKeyboard(onChange: () => void): () => void {
  listeners.add(onChange);
  return () => listeners.delete(onChange);
}
