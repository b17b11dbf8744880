import type {Language} from '@sanh/common/accounts/models';
import {createInstance, type i18n} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {en} from './en';
import {vi} from './vi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/**
 * Vietnamese has no singular, yet its texts keep their `_one` keys: without
 * Intl.PluralRules, as on Hermes, i18next asks for them when the count is 1.
 */
export function createTranslator(language: Language): i18n {
  const translator = createInstance().use(initReactI18next);
  void translator.init({
    lng: language,
    fallbackLng: 'en',
    resources: {en: {translation: en}, vi: {translation: vi}},
    initAsync: false,
    // Texts are drawn as plain text, never as markup.
    interpolation: {escapeValue: false},
  });
  return translator;
}
