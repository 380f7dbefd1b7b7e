// Checks what the config plugins write into the native projects, without generating them.
import { execFileSync } from 'node:child_process';
import { darkColors, lightColors } from '@/theme/colors';

const output = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  { env: { ...process.env, EXPO_OFFLINE: '1' }, encoding: 'utf8' },
);
const { ios, android } = JSON.parse(output)._internal.modResults;

function findResource(resources, name: string) {
  return resources.find((resource) => resource.$.name === name);
}

test('explains Face ID on iOS, and declares no other protected resource', () => {
  const usageDescriptions = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(usageDescriptions).toEqual([['NSFaceIDUsageDescription', 'Sixfold uses Face ID to unlock your journal.']]);
});

test('needs no entitlement on iOS', () => {
  expect(ios.entitlements).toEqual({});
});

test("declares only the used permissions in the app's own Android manifest", () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);

  expect(permissions).toEqual([
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
  ]);
});

test("gives Android's dialogs the accent colour of each theme", () => {
  const appTheme = findResource(android.styles.resources.style, 'AppTheme');

  expect({
    theme: findResource(appTheme.item, 'colorAccent')._,
    light: findResource(android.colors.resources.color, 'colorAccent')._,
    dark: findResource(android.colorsNight.resources.color, 'colorAccent')._,
  }).toEqual({ theme: '@color/colorAccent', light: lightColors.accent, dark: darkColors.accent });
});
