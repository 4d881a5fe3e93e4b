import {
  ANY_PACKAGE,
  type EnforcementPolicy,
  type EnforcementRule,
} from '../../src/shared/platform';

export interface ForegroundActivity {
  packageName: string;
  className: string | null;
  isSystem: boolean;
}

/** Returns the rule that decides `activity`, or undefined if the activity is blocked. */
export function findMatchingRule(
  policy: EnforcementPolicy,
  activity: ForegroundActivity,
): EnforcementRule | undefined {
  return policy.rules.find(
    rule => matchesPackage(rule, activity) && matchesClassName(rule, activity.className),
  );
}

function matchesPackage(rule: EnforcementRule, activity: ForegroundActivity): boolean {
  if (rule.isSystemOnly) {
    return activity.isSystem && [ANY_PACKAGE, activity.packageName].includes(rule.packageName);
  }
  return rule.packageName === activity.packageName;
}

function matchesClassName(rule: EnforcementRule, className: string | null): boolean {
  if (rule.classNamePattern === undefined) {
    return true;
  }
  const expression = rule.classNamePattern.split('*').map(escapeRegExp).join('.*');
  return className !== null && new RegExp(`^${expression}$`).test(className);
}

function escapeRegExp(literal: string): string {
  return literal.replace(/\W/g, '\\$&');
}
