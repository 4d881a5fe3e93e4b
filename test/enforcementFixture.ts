import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
// Not through the slice's index: a Node script loads this file, and Node cannot load react-native.
import { createDefaultFeatures } from '../src/entities/device-feature/featureDefinitions';
import type { EnforcementPolicyInput } from '../src/features/enforce-policy';
import type { EnforcementPolicy, EnforcementRule } from '../src/shared/platform';

/** The TypeScript matcher and the Kotlin matcher both run this file. */
const FIXTURE_PATH = join(__dirname, 'fixtures', 'enforcement-cases.json');

export interface EnforcementCase {
  name: string;
  packageName: string;
  className: string | null;
  expectedAction: EnforcementRule['action'] | 'block';
}

export interface EnforcementFixture {
  /** Generated from `FIXTURE_POLICY_INPUT` by `npm run generate:policy-fixture`. */
  policy: EnforcementPolicy;
  systemPackages: string[];
  /** Written by hand. */
  cases: EnforcementCase[];
}

export const FIXTURE_POLICY_INPUT: EnforcementPolicyInput = {
  allowedPackageNames: ['org.example.notes'],
  allowances: [],
  features: createDefaultFeatures(),
  systemComponents: {
    emergencyScreens: [
      { packageName: 'com.example.vendor.sos', className: 'com.example.vendor.sos.SosActivity' },
    ],
    dialerPackages: ['com.google.android.dialer'],
    homePackages: ['com.google.android.apps.nexuslauncher'],
  },
  isWifiButtonEnabled: false,
};

export function readEnforcementFixture(): EnforcementFixture {
  return JSON.parse(readFileSync(FIXTURE_PATH, 'utf8'));
}

export function writeEnforcementFixture(fixture: EnforcementFixture): void {
  writeFileSync(FIXTURE_PATH, `${JSON.stringify(fixture, null, 2)}\n`);
}
