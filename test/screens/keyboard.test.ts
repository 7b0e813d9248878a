import { waitFor, within } from 'expo-router/testing-library';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { act, fireEvent, launchSignedOut, screen } from './support/app';
import { emitKeyboardEvent, KEYBOARD_FRAME } from './support/keyboard';

const HEADER_HEIGHT = 100;

/** Jest's views have no layout. */
function placeView({ instance }, { top, height }) {
  instance.isConnected = true;
  instance.getBoundingClientRect = () => ({ top, bottom: top + height });
}

function emitLayout(element, height) {
  const event = {
    persist: () => undefined,
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height } },
  };
  return act(async () => fireEvent(element, 'layout', event));
}

test('a screen gives up the space that the keyboard takes', async () => {
  await launchSignedOut();
  const frame = screen.UNSAFE_getByType(KeyboardAvoidingView).findAllByType('View')[0];
  await emitLayout(frame, KEYBOARD_FRAME.screenY + KEYBOARD_FRAME.height);

  await emitKeyboardEvent(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow');
  expect(frame).toHaveStyle({ paddingBottom: KEYBOARD_FRAME.height });
});

test('the focused field and the button below it scroll into the space that is left', async () => {
  const [fieldTop, fieldHeight] = [600, 80];
  await launchSignedOut();
  const [content, field] = screen
    .UNSAFE_getByType(ScrollView)
    .findAllByType(View)
    .filter(
      (view) => view.props.collapsable === false && within(view).queryByLabelText('Password'),
    );
  placeView(content, { top: HEADER_HEIGHT, height: 900 });
  placeView(field, { top: HEADER_HEIGHT + fieldTop, height: fieldHeight });
  await act(async () => fireEvent(screen.getByLabelText('Password'), 'focus'));

  await emitLayout(screen.UNSAFE_getByType(ScrollView), KEYBOARD_FRAME.screenY);
  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalled());

  const [{ y: offset }] = ScrollView.prototype.scrollTo.mock.lastCall;
  const buttonBottom = fieldTop + fieldHeight + spacing.section + spacing.control;
  expect(offset).toBeLessThanOrEqual(fieldTop);
  expect(offset + KEYBOARD_FRAME.screenY).toBeGreaterThanOrEqual(buttonBottom);
});
