import { nativeLocale } from './native-locale';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'es', countryCode: 'ES' },
    { languageCode: 'en', countryCode: 'US' },
  ],
  getCountry: () => 'QA',
}));

test("combines the preferred language with the device's region", () => {
  expect(nativeLocale.getDeviceLocale()).toEqual({
    languageCode: 'es',
    regionCode: 'QA',
  });
});
