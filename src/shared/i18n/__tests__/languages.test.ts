import { createI18n, getLanguageLabel, resolveLocale } from '..';

describe('resolveLocale', () => {
  it('follows the system language', () => {
    expect(resolveLocale('system', 'sw')).toBe('sw');
  });

  it("keeps the system's region", () => {
    expect(resolveLocale('system', 'pt-MZ')).toBe('pt-MZ');
  });

  it('prefers an override to the system language', () => {
    expect(resolveLocale('hi', 'fr-CA')).toBe('hi');
  });

  it("keeps the system's region if the override is the system language", () => {
    expect(resolveLocale('fr', 'fr-CA')).toBe('fr-CA');
  });

  it('falls back to English for an unsupported system language', () => {
    expect(resolveLocale('system', 'de-DE')).toBe('en');
  });

  it('matches the whole language subtag', () => {
    expect(resolveLocale('system', 'swb-YT')).toBe('en');
  });
});

describe('getLanguageLabel', () => {
  const { t } = createI18n('fr');

  it('labels a language with its native name', () => {
    expect(getLanguageLabel(t, 'sw')).toBe('Kiswahili');
  });

  it('translates the label of the system preference', () => {
    expect(getLanguageLabel(t, 'system')).toBe('Comme l’appareil');
  });
});
