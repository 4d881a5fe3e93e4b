// Rewrites the policy in test/fixtures/enforcement-cases.json and keeps its cases.
import { buildEnforcementPolicy } from '../src/features/enforce-policy/buildEnforcementPolicy';
import {
  FIXTURE_POLICY_INPUT,
  readEnforcementFixture,
  writeEnforcementFixture,
} from '../test/enforcementFixture';

writeEnforcementFixture({
  ...readEnforcementFixture(),
  policy: buildEnforcementPolicy(FIXTURE_POLICY_INPUT),
});
