import { findMatchingRule } from '../../../../dev/device/matchPolicy';
import { FIXTURE_POLICY_INPUT, readEnforcementFixture } from '../../../../test/enforcementFixture';
import { isProtectedPackage } from '../../../shared/android-packages';
import { ANY_PACKAGE } from '../../../shared/platform';
import { buildEnforcementPolicy } from '../buildEnforcementPolicy';
import { SYSTEM_EXEMPTIONS } from '../systemExemptions';

describe('SYSTEM_EXEMPTIONS', () => {
  it('exempts a protected package or ANY_PACKAGE only by class', () => {
    const invalidPackageNames = SYSTEM_EXEMPTIONS.filter(entry => !entry.classNamePatterns)
      .flatMap(entry => entry.packageNames)
      .filter(packageName => packageName === ANY_PACKAGE || isProtectedPackage(packageName));

    expect(invalidPackageNames).toEqual([]);
  });

  it('lists the uninterruptible entries first', () => {
    expect(SYSTEM_EXEMPTIONS).toEqual([
      ...SYSTEM_EXEMPTIONS.filter(entry => entry.isUninterruptible),
      ...SYSTEM_EXEMPTIONS.filter(entry => !entry.isUninterruptible),
    ]);
  });
});

describe('the shared fixture', () => {
  const fixture = readEnforcementFixture();

  it('has the current policy (to update it: npm run generate:policy-fixture)', () => {
    expect(fixture.policy).toEqual(buildEnforcementPolicy(FIXTURE_POLICY_INPUT));
  });

  it('has a case for every class name pattern', () => {
    const matchedPatterns = fixture.cases.map(({ packageName, className }) => {
      const isSystem = fixture.systemPackages.includes(packageName);
      return findMatchingRule(fixture.policy, { packageName, className, isSystem })
        ?.classNamePattern;
    });

    const unmatchedPatterns = fixture.policy.rules
      .map(rule => rule.classNamePattern)
      .filter(pattern => !matchedPatterns.includes(pattern));

    expect(unmatchedPatterns).toEqual([]);
  });
});
