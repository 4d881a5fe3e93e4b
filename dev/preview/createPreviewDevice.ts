import { createStoredKiosk } from '../createStoredKiosk';
import { createFakeDevice, createMemoryStorage, type FakeDevice } from '../device';
import { browserDocumentProvider } from './browserDocumentProvider';
import type { PreviewSeed } from './PreviewSeed';
import { SCENARIOS, takeScenarioName } from './scenarios';

const SEED_APPLIED_KEY = 'isPreviewSeedApplied';

/** Creates the device on `localStorage`, so that a reload stands for a reboot. */
export function createPreviewDevice(): FakeDevice {
  const seed = takeSeed();
  if (seed !== null) {
    localStorage.clear();
  }
  const { kiosk, status, isBenchmark, ...initialState } = seed ?? {};
  return createFakeDevice({
    ...(kiosk && createStoredKiosk(kiosk)),
    ...initialState,
    status: {
      systemLocale: window.previewSeed?.status?.systemLocale ?? navigator.language,
      ...status,
    },
    packages: window.previewSeed?.packages,
    storage: isBenchmark ? createMemoryStorage() : localStorage,
    documentProvider: browserDocumentProvider,
  });
}

function takeSeed(): PreviewSeed | null {
  const scenarioName = takeScenarioName();
  const testSeed = sessionStorage.getItem(SEED_APPLIED_KEY) ? undefined : window.previewSeed;
  sessionStorage.setItem(SEED_APPLIED_KEY, 'true');
  return scenarioName === null ? (testSeed ?? null) : SCENARIOS[scenarioName];
}
