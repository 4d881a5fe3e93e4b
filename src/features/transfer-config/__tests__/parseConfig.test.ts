import { replaceField } from '../../../../test/fixtures/jsonFields';
import { readFixture } from '../../../../test/fixtures/readFixture';
import { OWN_PACKAGE_NAME } from '../../../shared/platform';
import { parseConfig, type ConfigParseResult } from '../parseConfig';

const FIXTURE_TEXT = readFixture('config-v1');
const FIXTURE = JSON.parse(FIXTURE_TEXT);

function parseText(text: string): ConfigParseResult {
  return parseConfig(text, []);
}

function parseWithField(path: string, value: unknown): ConfigParseResult {
  return parseText(replaceField(FIXTURE_TEXT, path, value));
}

function curlQuotes(text: string, opening = '“', closing = '”'): string {
  return text.replace(/"([^"]*)"/g, `${opening}$1${closing}`);
}

function createApps(appCount: number): object[] {
  return Array.from({ length: appCount }, (_, index) => ({ packageName: `org.app${index}` }));
}

it('opens version 1 with every value', () => {
  expect(parseText(FIXTURE_TEXT)).toEqual({ config: FIXTURE });
});

describe('a file from an editor or a chat app', () => {
  it.each([
    ['a byte order mark', `\uFEFF${FIXTURE_TEXT}`],
    ['CRLF line ends', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
    ['no-break spaces as indentation', FIXTURE_TEXT.replaceAll('  ', '\u00A0\u00A0')],
    ['no line breaks', FIXTURE_TEXT.replaceAll('\n', ' ')],
    ['curly quotes', curlQuotes(FIXTURE_TEXT)],
    ['German quotes', curlQuotes(FIXTURE_TEXT, '„', '“')],
    ['curly quotes around one value', FIXTURE_TEXT.replace('"large"', '“large”')],
    ['a trailing comma', FIXTURE_TEXT.replace('"settings": true', '"settings": true,')],
    ['a space after a package name', FIXTURE_TEXT.replace('.notes"', '.notes "')],
    ['line breaks in the title', FIXTURE_TEXT.replace(' Kisumu', '\\r\\nKisumu\\n')],
    ['an app listed twice', replaceField(FIXTURE_TEXT, 'apps.3', FIXTURE.apps[0])],
  ])('imports with %s like the clean one', (_name, text) => {
    expect(parseText(text)).toEqual({ config: FIXTURE });
  });

  it('keeps curly quotes that are part of a value', () => {
    const homeTitle = 'Ward: “A”, “B”';

    expect(parseWithField('preferences.homeTitle', homeTitle)).toMatchObject({
      config: { preferences: { homeTitle } },
    });
  });

  it('uses the package name for an app without a label', () => {
    expect(parseWithField('apps', [{ packageName: 'org.example.notes' }])).toMatchObject({
      config: { apps: [{ label: 'org.example.notes' }] },
    });
  });

  it.each([
    ['UTF-16', Buffer.from(`\uFEFF${FIXTURE_TEXT}`, 'utf16le')],
    ['UTF-16 without a byte order mark', Buffer.from(FIXTURE_TEXT, 'utf16le')],
    ['ANSI with an accented letter', Buffer.from(FIXTURE_TEXT, 'latin1')],
  ])('is refused for its encoding when saved as %s', (_name, bytes) => {
    expect(parseText(bytes.toString('utf8'))).toEqual({ error: { cause: 'encoding' } });
  });
});

describe('an invalid file', () => {
  it.each([
    ['empty', '\uFEFF \r\n'],
    ['notConfig', 'Notes, Calculator'],
    ['notConfig', '{"name": "another app"}'],
    ['notConfig', readFixture('state-v1')],
  ])('is refused as %s (%#)', (cause, text) => {
    expect(parseText(text)).toEqual({ error: { cause } });
  });

  it.each([
    ['straight', FIXTURE_TEXT],
    ['curly', curlQuotes(FIXTURE_TEXT)],
  ])('is refused with the position of a missing comma among %s quotes', (_name, text) => {
    expect(parseText(text.replace(': 1,', ': 1'))).toEqual({
      error: { cause: 'syntax', details: { line: 4, column: 3 } },
    });
  });

  it('is refused for a newer version before its fields are checked', () => {
    expect(parseText('{"format": "pinfold-config", "version": 2, "tiles": []}')).toEqual({
      error: { cause: 'newerVersion', details: { version: 2 } },
    });
  });

  it.each([
    ['missingField', 'version', undefined, 'version'],
    ['missingField', 'features.camera', undefined, 'features.camera'],
    ['missingField', 'apps.1.packageName', undefined, 'apps[1].packageName'],
    ['unknownField', 'mode', 'UNLOCKED', 'mode'],
    ['unknownField', 'preferences.showLabel', true, 'preferences.showLabel'],
    ['invalidValue', 'apps', 'Notes', 'apps'],
    ['invalidValue', 'features.camera', 'false', 'features.camera'],
    ['invalidValue', 'preferences.autoRelockMinutes', 2, 'preferences.autoRelockMinutes'],
    ['invalidName', 'apps.0.packageName', 'Notes', 'apps[0].packageName'],
    ['invalidName', 'apps.0.packageName', '*', 'apps[0].packageName'],
    ['invalidName', 'allowedWithoutTile.1.className', 'org.*', 'allowedWithoutTile[1].className'],
    ['tooLong', 'preferences.homeTitle', 'x'.repeat(41), 'preferences.homeTitle'],
  ])('is refused as %s when %s is %j', (cause, path, value, field) => {
    expect(parseWithField(path, value)).toMatchObject({ error: { cause, details: { field } } });
  });

  it('is refused with the value and the values that the field takes', () => {
    expect(parseWithField('preferences.tileSize', 'huge')).toMatchObject({
      error: { details: { value: '"huge"', expected: expect.stringContaining('"small"') } },
    });
  });

  it.each([
    ['features.camera', 'true / false'],
    ['apps', '[…]'],
    ['apps.0.label', '"…"'],
    ['allowedWithoutTile.0.className', '"…" / null'],
  ])('is refused with the type that %s takes', (path, expected) => {
    expect(parseWithField(path, 7)).toMatchObject({ error: { details: { value: '7', expected } } });
  });
});

describe.each(['apps', 'allowedWithoutTile'])('a protected package in %s', listName => {
  it.each([
    OWN_PACKAGE_NAME,
    'com.android.settings',
    ' com.android.settings ',
    'com.google.android.permissioncontroller',
    'com.android.packageinstaller',
  ])('is refused: %j', packageName => {
    expect(parseWithField(`${listName}.1.packageName`, packageName)).toMatchObject({
      error: { cause: 'protectedApp', details: { field: `${listName}[1].packageName` } },
    });
  });
});

describe('the limit of 2,000 apps, with and without a tile', () => {
  const maxTileCount = 2000 - FIXTURE.allowedWithoutTile.length;

  it('admits a file at the limit', () => {
    expect(parseWithField('apps', createApps(maxTileCount))).toHaveProperty('config');
  });

  it('refuses one more app', () => {
    expect(parseWithField('apps', createApps(maxTileCount + 1))).toEqual({
      error: { cause: 'tooManyApps', details: { appCount: 2001, limit: 2000 } },
    });
  });
});
