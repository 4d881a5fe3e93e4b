// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import hi from './locales/hi.json';
import pt from './locales/pt.json';
import sw from './locales/sw.json';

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
      fr: { translation: fr },
      es: { translation: es },
      pt: { translation: pt },
      sw: { translation: sw },
      hi: { translation: hi },
    },
    interpolation: { escapeValue: false },
  });
  return instance;
}
