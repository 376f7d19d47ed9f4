import { getCountry, getLocales, getTimeZone } from 'react-native-localize';
import type { Services } from '../services';

export const nativeLocale: Services['locale'] = {
  getDeviceLocale: () => ({
    languageCode: getLocales()[0]?.languageCode ?? 'en',
    // The region setting, not the language's: a phone set to US English may be in Qatar.
    regionCode: getCountry(),
  }),
  getTimeZone,
};
