import { ALL_PERMISSIONS_GRANTED, CALCULATOR, MAPS, NOTES } from '../device';
import type { PreviewSeed } from './PreviewSeed';

const allowedApps = [CALCULATOR, NOTES, MAPS].map(({ packageName, label }) => ({
  packageName,
  label,
}));

export const SCENARIOS = {
  'first-run': {},
  unlocked: { status: ALL_PERMISSIONS_GRANTED, kiosk: { mode: 'UNLOCKED', allowedApps } },
  locked: { status: ALL_PERMISSIONS_GRANTED, kiosk: { mode: 'LOCKED', allowedApps } },
} satisfies Record<string, PreviewSeed>;

export type ScenarioName = keyof typeof SCENARIOS;

/** Removes `?scenario=` from the address, so that a reload does not apply it again. */
export function takeScenarioName(): ScenarioName | null {
  const url = new URL(location.href);
  const name = url.searchParams.get('scenario');
  if (name !== null && !Object.hasOwn(SCENARIOS, name)) {
    throw new Error(
      `takeScenarioName failed: scenario=${name} is not one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  url.searchParams.delete('scenario');
  history.replaceState(null, '', url);
  return name as ScenarioName | null;
}
