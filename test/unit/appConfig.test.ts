import { execSync } from 'node:child_process';

import { EXPO_ENVIRONMENT } from '../emulator/commands';

let nativeConfig;
beforeAll(() => {
  const json = execSync('npx expo config --type introspect --json', {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'pipe',
  });
  nativeConfig = JSON.parse(json)._internal.modResults;
});

test("Android's app manifest requests only the network and vibration", () => {
  const permissions = nativeConfig.android.manifest.manifest['uses-permission'].filter(
    ({ $ }) => $['tools:node'] !== 'remove',
  );
  expect(permissions.map(({ $ }) => $['android:name'])).toEqual([
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('iOS has no entitlement', () => {
  expect(nativeConfig.ios.entitlements).toEqual({});
});

test('iOS has no usage description', () => {
  expect(
    Object.keys(nativeConfig.ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
  ).toEqual([]);
});
