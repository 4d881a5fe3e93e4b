import type * as I18nModule from '..';

/** The Android support listed in https://github.com/facebook/hermes/blob/main/doc/IntlAPIs.md */
const HERMES_APIS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
const HERMES_FORMATTER_MEMBERS = ['constructor', 'format', 'formatToParts', 'resolvedOptions'];
const UNSUPPORTED_DATE_TIME_OPTIONS = ['dayPeriod', 'fractionalSecondDigits', 'formatMatcher'];

const MIDNIGHT = new Date(2027, 0, 10, 0, 5).getTime();
const NOON = new Date(2027, 0, 10, 12, 0).getTime();
const AFTERNOON = new Date(2027, 0, 10, 15, 7).getTime();

function removePropertiesExcept(target: object, retainedNames: string[]): void {
  Object.getOwnPropertyNames(target)
    .filter(name => !retainedNames.includes(name))
    .forEach(name => Reflect.deleteProperty(target, name));
}

/** CLDR versions differ in their use of no-break spaces. */
function normalizeSpaces(text: string): string {
  return text.replace(/\s/g, ' ');
}

let i18nModule: typeof I18nModule;

// Jest gives each test file its own Intl, so nothing needs to be restored.
beforeAll(() => {
  removePropertiesExcept(Intl, HERMES_APIS);
  removePropertiesExcept(Intl.DateTimeFormat.prototype, HERMES_FORMATTER_MEMBERS);
  removePropertiesExcept(Intl.NumberFormat.prototype, HERMES_FORMATTER_MEMBERS);
  i18nModule = jest.requireActual('..');
});

afterEach(() => jest.restoreAllMocks());

describe('plurals without a native Intl.PluralRules', () => {
  it('uses the polyfill', () => {
    expect(Intl.PluralRules).toHaveProperty('polyfill', true);
  });

  it.each([
    ['en', 0, '0 digits entered'],
    ['en', 1, '1 digit entered'],
    ['en', 2, '2 digits entered'],
    ['fr', 0, '0 chiffre saisi'],
    ['fr', 1, '1 chiffre saisi'],
    ['fr', 2, '2 chiffres saisis'],
    ['es', 0, '0 dígitos escritos'],
    ['es', 1, '1 dígito escrito'],
    ['es', 2, '2 dígitos escritos'],
    ['pt', 0, '0 dígito inserido'],
    ['pt', 1, '1 dígito inserido'],
    ['pt', 2, '2 dígitos inseridos'],
    ['sw', 0, 'Tarakimu 0 zimewekwa'],
    ['sw', 1, 'Tarakimu 1 imewekwa'],
    ['sw', 2, 'Tarakimu 2 zimewekwa'],
    ['hi', 0, '0 अंक डाला गया'],
    ['hi', 1, '1 अंक डाला गया'],
    ['hi', 2, '2 अंक डाले गए'],
  ])('selects the %s form for %d', (locale, count, expected) => {
    expect(i18nModule.createI18n(locale).t('pinPad.digitsEntered', { count })).toBe(expected);
  });
});

describe.each([
  ['en-US-u-mu-celsius', '2 digits entered'],
  ['fr-FR-u-fw-mon-mu-celsius', '2 chiffres saisis'],
  ['es-419', '2 dígitos escritos'],
  ['pt-BR', '2 dígitos inseridos'],
  ['hi-Latn-IN', '2 अंक डाले गए'],
])('the system locale %s', (systemLocale, expected) => {
  it('selects its language', () => {
    const { t } = i18nModule.createI18n(i18nModule.resolveLocale('system', systemLocale));

    expect(t('pinPad.digitsEntered', { count: 2 })).toBe(expected);
  });

  it('formats a date and time', () => {
    const { language } = i18nModule.createI18n(i18nModule.resolveLocale('system', systemLocale));

    expect(i18nModule.formatDateTime(AFTERNOON, language, false)).toMatch(/10.*, 3:07 \S/);
  });
});

describe.each([
  ['en', /^AM$/, /^PM$/],
  ['fr', /^AM$/, /^PM$/],
  ['es', /^a\.\s?m\.$/, /^p\.\s?m\.$/],
  ['pt', /^AM$/, /^PM$/],
  ['sw', /^AM$/, /^PM$/],
  ['hi', /^am$/, /^pm$/],
])('formatClockTime in %s', (locale, amPattern, pmPattern) => {
  it.each([
    ['00:05', MIDNIGHT],
    ['12:00', NOON],
    ['15:07', AFTERNOON],
  ])('formats %s on a 24-hour clock', (digits, epochMs) => {
    expect(i18nModule.formatClockTime(epochMs, locale, true)).toEqual({ digits, dayPeriod: '' });
  });

  it.each([
    ['12:05', MIDNIGHT, amPattern],
    ['12:00', NOON, pmPattern],
    ['3:07', AFTERNOON, pmPattern],
  ])('formats %s on a 12-hour clock', (digits, epochMs, dayPeriodPattern) => {
    expect(i18nModule.formatClockTime(epochMs, locale, false)).toEqual({
      digits,
      dayPeriod: expect.stringMatching(dayPeriodPattern),
    });
  });
});

describe('dates', () => {
  it.each([
    ['en', 'Sunday, January 10'],
    ['fr', 'dimanche 10 janvier'],
    ['es', 'domingo, 10 de enero'],
    ['pt', 'domingo, 10 de janeiro'],
    ['sw', 'Jumapili, 10 Januari'],
    ['hi', 'रविवार, 10 जनवरी'],
  ])('formats a long date in %s', (locale, expected) => {
    expect(normalizeSpaces(i18nModule.formatLongDate(NOON, locale))).toBe(expected);
  });

  it('formats a date with a 12-hour time', () => {
    expect(i18nModule.formatDateTime(AFTERNOON, 'en', false)).toBe('Jan 10, 3:07 PM');
  });

  it('formats a date with a 24-hour time', () => {
    expect(i18nModule.formatDateTime(AFTERNOON, 'fr', true)).toBe('10 janv., 15:07');
  });

  it.each(UNSUPPORTED_DATE_TIME_OPTIONS)('does not use the unsupported option %s', optionName => {
    const { DateTimeFormat } = Intl;
    const constructorSpy = jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation((locale, options) => new DateTimeFormat(locale, options));

    i18nModule.formatLongDate(NOON, 'en');
    i18nModule.formatDateTime(NOON, 'en', false);

    const optionNames = constructorSpy.mock.calls.flatMap(call => Object.keys(call[1] ?? {}));
    expect(optionNames).not.toContain(optionName);
  });
});

describe('formatCountdown', () => {
  it.each([
    [5, '0:05'],
    [60, '1:00'],
    [600, '10:00'],
  ])('formats %d seconds as %s', (totalSeconds, expected) => {
    expect(i18nModule.formatCountdown(totalSeconds)).toBe(expected);
  });
});
