import { listFields, replaceField } from '../../../../test/fixtures/jsonFields';
import { readFixture } from '../../../../test/fixtures/readFixture';
import { parseStateFile, serializeStateFile } from '../stateFile';

const FIXTURE_TEXT = readFixture('state-v1');
const { version, updatedAt, ...FIXTURE_STATE } = JSON.parse(FIXTURE_TEXT);
/** `updatedAt` is written for people and never read. */
const FIELDS = listFields({ version, ...FIXTURE_STATE });

const NULLABLE_PATH_PATTERN =
  /^(pin\.(lockoutUntil|lockoutStart|recoveryCode)|allowList\.allowances\.\d\.className)$/;

function getJsonType(value: unknown): string {
  return value === null ? 'null' : Array.isArray(value) ? 'array' : typeof value;
}

function isAccepted(path: string, value: unknown): boolean {
  return parseStateFile(replaceField(FIXTURE_TEXT, path, value)) !== null;
}

describe('an intact state file', () => {
  it('opens version 1 with every value', () => {
    expect(parseStateFile(FIXTURE_TEXT)).toEqual(FIXTURE_STATE);
  });

  it('is written in the format of the latest fixture', () => {
    const text = serializeStateFile(FIXTURE_STATE, updatedAt);

    expect(JSON.parse(text)).toEqual(JSON.parse(FIXTURE_TEXT));
  });

  it('drops an unknown field of any object', () => {
    const objectPaths = FIELDS.filter(({ value }) => getJsonType(value) === 'object');
    const text = ['unknown', ...objectPaths.map(({ path }) => `${path}.unknown`)].reduce(
      (previousText, path) => replaceField(previousText, path, 1),
      FIXTURE_TEXT,
    );

    expect(parseStateFile(text)).toEqual(FIXTURE_STATE);
  });

  it.each([
    ['allowList.apps', { allowed: false }],
    ['allowList.allowances', { label: 'Duplicate' }],
    ['deviceFeatures.features', { allowed: false }],
  ])('keeps the first of two rows with the same key in %s', (path, changes) => {
    const rows = FIELDS.find(field => field.path === path)?.value as object[];
    const text = replaceField(FIXTURE_TEXT, path, [...rows, { ...rows[0], ...changes }]);

    expect(parseStateFile(text)).toEqual(FIXTURE_STATE);
  });

  it('blocks a feature whose row is missing', () => {
    const rows = FIXTURE_STATE.deviceFeatures.features.slice(1);
    const state = parseStateFile(replaceField(FIXTURE_TEXT, 'deviceFeatures.features', rows));

    expect(state?.deviceFeatures.features[0]).toMatchObject({ id: 'camera', allowed: false });
  });
});

describe('a damaged state file', () => {
  it('is rejected when truncated at any byte', () => {
    const bytes = Buffer.from(serializeStateFile(FIXTURE_STATE, updatedAt));

    const acceptedLengths = [...bytes.keys()].filter(
      length => parseStateFile(bytes.subarray(0, length).toString()) !== null,
    );

    expect(acceptedLengths).toEqual([]);
  });

  it.each(['', ' ', '\0\0\0\0', 'null', '[]', '{}', '1'])('is rejected when it is %j', text => {
    expect(parseStateFile(text)).toBeNull();
  });

  it.each([['text'], [7], [true], [[]], [{}]])(
    'is rejected with %j in any field of another type',
    wrongValue => {
      const acceptedFields = FIELDS.filter(
        ({ path, value }) =>
          // A null in the fixture stands for an optional string.
          getJsonType(value ?? '') !== getJsonType(wrongValue) && isAccepted(path, wrongValue),
      );

      expect(acceptedFields).toEqual([]);
    },
  );

  it('is rejected with null in any field that is not nullable', () => {
    const acceptedFields = FIELDS.filter(
      ({ path }) => !NULLABLE_PATH_PATTERN.test(path) && isAccepted(path, null),
    );

    expect(acceptedFields).toEqual([]);
  });

  it('is rejected when any field is missing', () => {
    expect(FIELDS.filter(({ path }) => isAccepted(path, undefined))).toEqual([]);
  });

  it.each([
    ['version', 2],
    ['settings.mode', 'locked'],
    ['pin.failedAttempts', -1],
    ['pin.failedAttempts', 1.5],
    ['pin.recoveryCode.hash', ''],
    ['preferences.autoRelockMinutes', 2],
  ])('is rejected when %s is %j', (path, value) => {
    expect(isAccepted(path, value)).toBe(false);
  });
});
