import { ANY_PACKAGE, type EnforcementRule } from '../../../src/shared/platform';
import { readEnforcementFixture } from '../../../test/enforcementFixture';
import { findMatchingRule } from '../matchPolicy';

const fixture = readEnforcementFixture();

describe('findMatchingRule with the shared fixture', () => {
  for (const { name, packageName, className, expectedAction } of fixture.cases) {
    it(name, () => {
      const isSystem = fixture.systemPackages.includes(packageName);

      const rule = findMatchingRule(fixture.policy, { packageName, className, isSystem });

      expect(rule?.action ?? 'block').toBe(expectedAction);
    });
  }
});

describe('findMatchingRule', () => {
  const activity = { packageName: 'org.example.notes', className: null, isSystem: true };

  it('returns the first of several matching rules', () => {
    const rules: EnforcementRule[] = [
      { packageName: activity.packageName, action: 'returnHome' },
      { packageName: activity.packageName, action: 'allow' },
    ];

    expect(findMatchingRule({ rules }, activity)).toBe(rules[0]);
  });

  it('does not match a null class name against a wildcard', () => {
    const rules: EnforcementRule[] = [
      { packageName: activity.packageName, classNamePattern: '*', action: 'allow' },
    ];

    expect(findMatchingRule({ rules }, activity)).toBeUndefined();
  });

  it('ignores ANY_PACKAGE in a rule without isSystemOnly', () => {
    const rules: EnforcementRule[] = [{ packageName: ANY_PACKAGE, action: 'allow' }];

    expect(findMatchingRule({ rules }, activity)).toBeUndefined();
  });
});
