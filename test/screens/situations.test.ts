import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { PlaceholderAd } from '@/dev/client/PlaceholderAd';
import { callFunction } from '@/lib/firestore/callFunction';
import { provideServices } from '@/lib/services';

import { act, launchApp, pressControl, screen, typeText } from './support/app';
import { emitKeyboardEvent } from './support/keyboard';

async function pickDay(date) {
  if (Platform.OS === 'ios') {
    await act(async () => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, date));
  } else {
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, date));
    await pressControl(/\d, \d{4}/);
  }
}

test('acceptance 12: the ad hides while the keyboard is open', async () => {
  provideServices({ AdBanner: PlaceholderAd });
  await launchApp('/situations/gift');
  expect(screen.getByTestId('ad-banner')).toBeOnTheScreen();

  await emitKeyboardEvent('keyboardDidShow');
  expect(screen.queryByTestId('ad-banner')).toBeNull();

  await emitKeyboardEvent('keyboardDidHide');
  expect(screen.getByTestId('ad-banner')).toBeOnTheScreen();
});

test('a date plan is requested for the local day that was picked, and shown', async () => {
  const suggestion = {
    title: 'A day out',
    summary: '',
    entries: [{ label: 'Morning', heading: 'Pottery', body: 'Make a cup.' }],
  };
  callFunction.mockResolvedValue({ request: { kind: 'date', status: 'succeeded', suggestion } });
  await launchApp('/situations/date');
  await pressControl('Male', 'radio');
  await typeText("Partner's age", '３０歳');
  await pickDay(new Date(2099, 3, 4, 23, 30));
  await pressControl('Get a suggestion');
  await pressControl('Agree and send');

  expect(callFunction.mock.lastCall[1].inputs).toMatchObject({
    partnerAge: '30',
    day: '2099-04-04',
  });
  expect(await screen.findByText('Pottery')).toBeOnTheScreen();
});
