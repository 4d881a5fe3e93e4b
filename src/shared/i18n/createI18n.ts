// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import en from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(locale: string): i18n {
  const instance = createInstance();
  // With inline resources and initAsync=false, init completes before it returns.
  void instance.init({
    lng: locale,
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      en: { translation: en },
    },
    interpolation: { escapeValue: false },
  });
  return instance;
}
