import { getCountry, getLocales, getTimeZone } from 'react-native-localize';
import type { LocaleService } from './types';

export const nativeLocale: LocaleService = {
  getDeviceLocale: () => ({
    languageCode: getLocales()[0]?.languageCode ?? 'en',
    // The region setting, not the language's: a phone set to US English may be in Qatar.
    regionCode: getCountry(),
  }),
  getTimeZone,
};
