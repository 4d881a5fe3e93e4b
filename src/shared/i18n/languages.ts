import type { TFunction } from 'i18next';

/** Each language under its own name. */
const LANGUAGE_NAMES = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  pt: 'Português',
  sw: 'Kiswahili',
  hi: 'हिन्दी',
};

export type Language = keyof typeof LANGUAGE_NAMES;
export type LanguagePreference = 'system' | Language;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];
export const LANGUAGE_PREFERENCES: LanguagePreference[] = ['system', ...LANGUAGES];

/** Returns the BCP 47 tag in use. It keeps the system's region if the language is the system's. */
export function resolveLocale(preference: LanguagePreference, systemLocale: string): string {
  const systemLanguage = LANGUAGES.find(language => language === systemLocale.split('-')[0]);
  const language = preference === 'system' ? (systemLanguage ?? 'en') : preference;
  return language === systemLanguage ? systemLocale : language;
}

export function getLanguageLabel(t: TFunction, preference: LanguagePreference): string {
  return preference === 'system' ? t('language.system') : LANGUAGE_NAMES[preference];
}
