import { Keyboard } from 'react-native';

export function isKeyboardVisible(): boolean {
  return Keyboard.isVisible();
}

export function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
