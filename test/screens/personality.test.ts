import { fireEvent, launchApp, pressControl, screen } from './support/app';

test('answering 3 to everything shows the chart with 50 for every trait', async () => {
  await launchApp('/personality');
  await pressControl('Take the test');
  for (const rating of screen.getAllByRole('radio', { name: /^3:/ })) fireEvent.press(rating);
  await pressControl('See my chart');

  expect(await screen.findByLabelText(/Radar chart/)).toBeOnTheScreen();
  expect(screen.getAllByText('50')).toHaveLength(5);
});
