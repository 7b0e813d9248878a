import { scrubEvent } from '@/lib/crashReports/scrubEvent';

const bundleFrame = {
  filename: 'app:///main.jsbundle',
  function: 'saveProfile',
  lineno: 1,
  colno: 2,
};

const event = {
  message: 'Hanako',
  user: { email: 'Hanako' },
  request: { url: 'Hanako' },
  extra: { draft: 'Hanako' },
  breadcrumbs: [{ category: 'console', message: 'Hanako' }],
  contexts: { device: { name: "Hanako's phone", model: 'Model' } },
  exception: {
    values: [
      {
        type: 'TypeError',
        value: 'Hanako',
        stacktrace: {
          frames: [
            { ...bundleFrame, vars: { name: 'Hanako' } },
            { ...bundleFrame, filename: 'Hanako' },
          ],
        },
      },
    ],
  },
};

test('no field that can hold user text is kept', () => {
  expect(JSON.stringify(scrubEvent(event))).not.toContain('Hanako');
});

test("the error's type and position in the bundle are kept", () => {
  expect(scrubEvent(event).exception.values).toEqual([
    { type: 'TypeError', stacktrace: { frames: [bundleFrame] } },
  ]);
});
