import { act } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';

export const KEYBOARD_FRAME = { screenX: 0, screenY: 500, width: 390, height: 344 };

export function emitKeyboardEvent(name) {
  return act(async () => DeviceEventEmitter.emit(name, { endCoordinates: KEYBOARD_FRAME }));
}
