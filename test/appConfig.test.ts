import { LANGUAGE_CODES } from '@/i18n/languages';
import createAppConfig from '../app.config';
import { expo } from '../app.json';

afterEach(() => jest.restoreAllMocks());

test.each([
  [undefined, true],
  ['production', true],
  ['development', false],
])('with APP_VARIANT=%s, the INTERNET permission is blocked: %s', (variant, expected) => {
  jest.replaceProperty(process, 'env', { APP_VARIANT: variant });
  const { blockedPermissions } = createAppConfig({ config: expo }).android;
  expect(blockedPermissions.includes('android.permission.INTERNET')).toBe(expected);
});

test('every language is declared to the system', () => {
  const [, { supportedLocales }] = expo.plugins.find(([name]) => name === 'expo-localization');
  expect(supportedLocales).toEqual(LANGUAGE_CODES);
});
