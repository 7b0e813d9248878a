import { fireEvent, launchApp, press, screen } from './support/app';

test('answering 3 to everything shows the chart with 50 for every trait', async () => {
  await launchApp('/personality');
  await press('Take the test');
  for (const rating of screen.getAllByRole('radio', { name: /^3:/ })) fireEvent.press(rating);
  await press('See my chart');

  expect(await screen.findByLabelText(/Radar chart/)).toBeOnTheScreen();
  expect(screen.getAllByText('50')).toHaveLength(5);
});
