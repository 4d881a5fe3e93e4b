import { createI18n, LANGUAGES } from '..';

const CONSOLE_METHODS = ['debug', 'log', 'info', 'warn', 'error'] as const;

afterEach(() => jest.restoreAllMocks());

describe('createI18n', () => {
  it('prints nothing to the console', () => {
    const spies = CONSOLE_METHODS.map(method => jest.spyOn(console, method));

    LANGUAGES.forEach(language => createI18n(language));

    expect(spies.flatMap(spy => spy.mock.calls)).toEqual([]);
  });

  it('is initialized when it returns', () => {
    expect(createI18n('fr').isInitialized).toBe(true);
  });

  it.each(['{{x}}', '{{scope}}', '{{- scope}}', '$t(common.back)', '$&', '<b>', 'A & "B"'])(
    'interpolates the app label %s unchanged',
    label => {
      const { t } = createI18n('en');

      expect(t('blocked.allowScope', { label, scope: 'Camera' })).toBe(`Allow ${label}: Camera`);
    },
  );
});
