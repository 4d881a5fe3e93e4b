import type { DeviceFeature, SystemComponents } from '../../entities/device-feature';
import {
  CLASS_NAME_PATTERN,
  isProtectedPackage,
  PACKAGE_NAME_PATTERN,
} from '../../shared/android-packages';
import {
  OWN_PACKAGE_NAME,
  type EnforcementPolicy,
  type EnforcementRule,
} from '../../shared/platform';
import {
  RECENTS_CLASS_NAME_PATTERN,
  SYSTEM_EXEMPTIONS,
  type SystemExemption,
} from './systemExemptions';

/** An app without a tile if `className` is null, otherwise one screen of that app. */
interface Allowance {
  packageName: string;
  className: string | null;
}

export interface EnforcementPolicyInput {
  allowedPackageNames: string[];
  allowances: Allowance[];
  features: DeviceFeature[];
  systemComponents: SystemComponents;
  isWifiButtonEnabled: boolean;
}

/**
 * The first matching rule decides, so the order matters. Exemptions precede the administrator's
 * choices, which keeps a call screen uninterruptible when its package is also an allowed app.
 */
export function buildEnforcementPolicy(input: EnforcementPolicyInput): EnforcementPolicy {
  const { allowedPackageNames, allowances, features, systemComponents } = input;
  const appAllowances = allowedPackageNames.map(packageName => ({ packageName, className: null }));
  const exemptions = [
    ...systemComponents.emergencyScreens.map(createEmergencyExemption),
    ...SYSTEM_EXEMPTIONS.filter(exemption => isConditionMet(exemption, input)),
  ];
  return {
    rules: [
      { packageName: OWN_PACKAGE_NAME, action: 'allow' },
      ...exemptions.flatMap(buildExemptionRules),
      ...[...appAllowances, ...allowances].filter(isValidAllowance).map(buildAllowanceRule),
      ...features.filter(feature => feature.allowed).flatMap(buildFeatureRules),
      ...systemComponents.homePackages.flatMap(buildStockLauncherRules),
    ],
  };
}

function createEmergencyExemption({
  packageName,
  className,
}: SystemComponents['emergencyScreens'][number]): SystemExemption {
  return {
    reason: 'The device resolves an emergency intent to this screen.',
    packageNames: [packageName],
    classNamePatterns: [className],
    isUninterruptible: true,
  };
}

function isConditionMet({ condition }: SystemExemption, input: EnforcementPolicyInput): boolean {
  if (condition === undefined) {
    return true;
  }
  if (condition === 'wifiButton') {
    return input.isWifiButtonEnabled;
  }
  return input.features.some(feature => feature.id === condition && feature.allowed);
}

function buildExemptionRules(exemption: SystemExemption): EnforcementRule[] {
  const { packageNames, classNamePatterns, isUninterruptible } = exemption;
  return packageNames.flatMap(packageName => {
    const packageRule: EnforcementRule = {
      packageName,
      action: 'allow',
      isSystemOnly: true,
      ...(isUninterruptible && { isUninterruptible }),
    };
    return classNamePatterns === undefined
      ? [packageRule]
      : classNamePatterns.map(classNamePattern => ({ ...packageRule, classNamePattern }));
  });
}

/** The name patterns reject `*`, which a rule would treat as a wildcard. */
function isValidAllowance({ packageName, className }: Allowance): boolean {
  return (
    PACKAGE_NAME_PATTERN.test(packageName) &&
    !isProtectedPackage(packageName) &&
    (className === null || CLASS_NAME_PATTERN.test(className))
  );
}

function buildAllowanceRule({ packageName, className }: Allowance): EnforcementRule {
  return className === null
    ? { packageName, action: 'allow' }
    : { packageName, classNamePattern: className, action: 'allow' };
}

function buildFeatureRules(feature: DeviceFeature): EnforcementRule[] {
  return feature.packages
    .filter(packageName => PACKAGE_NAME_PATTERN.test(packageName))
    .filter(packageName => feature.id === 'settings' || !isProtectedPackage(packageName))
    .map(packageName => ({ packageName, action: 'allow' }));
}

function buildStockLauncherRules(packageName: string): EnforcementRule[] {
  return [
    {
      packageName,
      classNamePattern: RECENTS_CLASS_NAME_PATTERN,
      action: 'allow',
      isSystemOnly: true,
    },
    { packageName, action: 'returnHome', isSystemOnly: true },
  ];
}
