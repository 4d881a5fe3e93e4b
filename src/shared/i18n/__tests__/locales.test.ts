import { createI18n, LANGUAGES, type Language } from '..';

interface MessageTree {
  [key: string]: string | MessageTree;
}

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** Pixel-font characters that fit beside the back button at 320 dp. */
const MAX_TITLE_LINE_LENGTH = 13;
const PAGE_TITLE_KEYS = [
  'about.title',
  'allowedApps.title',
  'appearance.title',
  'arrange.title',
  'blocked.title',
  'changePin.title',
  'exit.title',
  'failure.render.title',
  'failure.startup.title',
  'features.title',
  'forgotPin.title',
  'importConfig.title',
  'language.title',
  'owner.title',
  'pinPad.title',
  'pinPad.waitTitle',
  'recoveryCode.title',
  'settings.title',
  'setup.title',
] as const;
const LABEL_REFERENCES = [
  ['pin.keychainUnavailable', 'forgotPin.title'],
  ['about.recoveryCode', 'forgotPin.title'],
  ['about.safeModeNote', 'owner.title'],
  ['exit.ownerMessage', 'owner.blockSafeMode'],
  ['setup.returnFixOverlay', 'setup.steps.overlay.title'],
  ['setup.vendorSteps.other', 'setup.steps.admin.title'],
] as const;

function flattenMessages(tree: MessageTree, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getMessages(language: Language): [string, string][] {
  return flattenMessages(createI18n(language).getResourceBundle(language, 'translation'));
}

const ENGLISH_MESSAGES = new Map(getMessages('en'));

/** A plural category that English lacks maps to `_other`. */
function getEnglishText(key: string): string {
  return (
    ENGLISH_MESSAGES.get(key) ?? ENGLISH_MESSAGES.get(key.replace(PLURAL_SUFFIX, '_other')) ?? ''
  );
}

function getExpectedKeys(language: Language): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = [...ENGLISH_MESSAGES.keys()].flatMap(key =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map(category => key.replace(PLURAL_SUFFIX, `_${category}`))
      : [key],
  );
  return [...new Set(keys)].sort();
}

function getPlaceholders(text: string): string[] {
  return [...(text.match(/{{.*?}}/g) ?? [])].sort();
}

function countSteps(text: string): number {
  return text.split('\n').length;
}

function countTitleLines(title: string): number {
  const linePattern = new RegExp(`[^ ].{0,${MAX_TITLE_LINE_LENGTH - 1}}(?= |$)`, 'g');
  return title.match(linePattern)?.length ?? 0;
}

describe.each(LANGUAGES)('%s messages', language => {
  const messages = getMessages(language);
  const { t } = createI18n(language);

  it('has exactly the English keys, with its own plural categories', () => {
    expect(messages.map(([key]) => key).sort()).toEqual(getExpectedKeys(language));
  });

  it('has no empty text', () => {
    expect(messages.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('has the English placeholders in each text', () => {
    expect(messages.map(([key, text]) => [key, getPlaceholders(text)])).toEqual(
      messages.map(([key]) => [key, getPlaceholders(getEnglishText(key))]),
    );
  });

  it('has the English step count in each text', () => {
    expect(messages.map(([key, text]) => [key, countSteps(text)])).toEqual(
      messages.map(([key]) => [key, countSteps(getEnglishText(key))]),
    );
  });

  it('has no title word longer than a line', () => {
    const words = [...PAGE_TITLE_KEYS, 'block.title' as const].flatMap(key => t(key).split(' '));

    expect(words.filter(word => word.length > MAX_TITLE_LINE_LENGTH)).toEqual([]);
  });

  it.each(LABEL_REFERENCES)('in %s, quotes the label %s exactly', (textKey, labelKey) => {
    expect(t(textKey)).toContain(t(labelKey));
  });

  it("quotes the battery step's label in every vendor's steps", () => {
    const vendorSteps = Object.values(t('setup.vendorSteps', { returnObjects: true }));

    expect(vendorSteps.filter(text => !text.includes(t('setup.steps.battery.title')))).toEqual([]);
  });

  it.each([
    ['importConfig.errors.notConfig', 'format'],
    ['importConfig.errors.newerVersion', 'version'],
  ])('in %s, keeps the JSON field name "%s"', (key, fieldName) => {
    expect(new Map(messages).get(key)).toMatch(new RegExp(`[“«]\\s?${fieldName}\\s?[”»]`));
  });
});

// The specification fixes the English titles, and "Allowed device features" needs three lines.
describe.each(LANGUAGES.filter(language => language !== 'en'))('%s page titles', language => {
  it('wrap to at most two lines', () => {
    const { t } = createI18n(language);
    const titles = PAGE_TITLE_KEYS.map(key => t(key));

    expect(titles.filter(title => countTitleLines(title) > 2)).toEqual([]);
  });
});
