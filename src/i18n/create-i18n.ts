import { createInstance, type i18n } from 'i18next';
import { isolateText } from '../utils/bidi';
import type { Language } from './languages';
import * as en from './locales/en';
import * as es from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/**
 * Returns an instance that is ready synchronously.
 *
 * Hermes has no Intl.PluralRules, so i18next selects `_one` for a count of 1
 * and `_other` otherwise. A language with other plural rules needs a polyfill.
 */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: { en, es },
    initAsync: false,
    // React Native renders strings as text, never as markup, so a value needs only isolation.
    interpolation: { escape: value => isolateText(String(value)) },
  });
  return instance;
}
