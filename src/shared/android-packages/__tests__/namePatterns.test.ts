import { CLASS_NAME_PATTERN, PACKAGE_NAME_PATTERN } from '..';

describe('PACKAGE_NAME_PATTERN', () => {
  it.each(['org.example.notes', 'com.android.BBKClock', 'com.gallery20', 'a.b_c', 'android'])(
    'accepts %j',
    packageName => {
      expect(packageName).toMatch(PACKAGE_NAME_PATTERN);
    },
  );

  it.each(['', '*', 'com.*', 'notes', 'org..notes', 'org.notes.', 'org.1notes', ' a.b', 'a.b\n'])(
    'rejects %j',
    packageName => {
      expect(packageName).not.toMatch(PACKAGE_NAME_PATTERN);
    },
  );
});

describe('CLASS_NAME_PATTERN', () => {
  it.each(['org.example.MainActivity', 'org.example.Main$Inner', 'o.a1'])(
    'accepts %j',
    className => {
      expect(className).toMatch(CLASS_NAME_PATTERN);
    },
  );

  it.each(['', '*', 'org.example.*', '.MainActivity', 'org.example/.Main', 'org.example.Main '])(
    'rejects %j',
    className => {
      expect(className).not.toMatch(CLASS_NAME_PATTERN);
    },
  );
});
