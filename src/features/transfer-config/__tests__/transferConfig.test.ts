import fc from 'fast-check';
import type { StoredKioskOptions } from '../../../../dev/createStoredKiosk';
import { MAPS, NOTES, type FakePackage } from '../../../../dev/device';
import { createFilters } from '../../../../dev/device/fixtures/intentFilters';
import { TEST_PRIVATE_PIN, TEST_RECOVERY_CODE } from '../../../../dev/testPins';
import { replaceField } from '../../../../test/fixtures/jsonFields';
import { readFixture } from '../../../../test/fixtures/readFixture';
import { silenceWarnings, startStore, startStoredKiosk } from '../../../../test/startStore';
import { getAllowanceKey } from '../../../entities/allowed-app';
import { FEATURE_IDS, selectFeatures } from '../../../entities/device-feature';
import { AUTO_RELOCK_MINUTES, TILE_SIZES } from '../../../entities/kiosk-settings';
import { LANGUAGE_PREFERENCES } from '../../../shared/i18n';
import { THEME_IDS } from '../../../shared/theme';
import { lockKiosk } from '../../lock-kiosk';
import { hasConfigChanges } from '../diffConfigs';
import { buildConfig } from '../serializeConfig';
import {
  applyConfig,
  exportConfig,
  pickConfig,
  type ConfigPick,
  type ConfigReview,
} from '../transferConfig';

type Kiosk = Awaited<ReturnType<typeof startStoredKiosk>>;

const FIXTURE_TEXT = readFixture('config-v1');
const FIXTURE = JSON.parse(FIXTURE_TEXT);

function createVendorApp(name: 'camera' | 'settings'): FakePackage {
  const packageName = `com.example.vendor.${name}`;
  const intentFilters = createFilters(`${packageName}.MainActivity`, name);
  return { packageName, label: name, isSystem: true, intentFilters };
}

async function exportText({ device, store }: Kiosk): Promise<string> {
  await store.dispatch(exportConfig());
  // The file holds UTF-8, which has no encoding for a lone surrogate.
  return Buffer.from(device.getLastSavedDocument()?.text ?? '').toString();
}

function pickText({ device, store }: Kiosk, text: string): Promise<ConfigPick> {
  device.setNextDocument({ text });
  return store.dispatch(pickConfig());
}

async function reviewText(kiosk: Kiosk, text: string): Promise<ConfigReview> {
  const pick = await pickText(kiosk, text);
  if (pick === 'cancelled' || 'error' in pick) {
    throw new Error(`reviewText failed: pick=${JSON.stringify(pick)}`);
  }
  return pick.review;
}

async function importText(kiosk: Kiosk, text: string): Promise<boolean> {
  return kiosk.store.dispatch(applyConfig((await reviewText(kiosk, text)).config));
}

describe('export', () => {
  const textUnit = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...'"\'\\“”„{},:\0\t\r\n\u00A0\u2028\u2029\u202E\uFEFF\uFFFDم😀', '\uD83D'),
  );
  const label = fc.string({ unit: textUnit, minLength: 1 });
  const packageName = fc.stringMatching(/^org\.example\.[a-z]\w{0,8}$/);
  const className = fc.option(fc.stringMatching(/^org\.example\.[A-Z][\w$]{0,8}$/));
  const configuration = fc.record({
    allowedApps: fc.uniqueArray(fc.record({ packageName, label }), {
      selector: app => app.packageName,
    }),
    allowances: fc.uniqueArray(fc.record({ packageName, label, className }), {
      selector: getAllowanceKey,
    }),
    features: fc.record(Object.fromEntries(FEATURE_IDS.map(id => [id, fc.boolean()]))),
    preferences: fc.record({
      showLabels: fc.boolean(),
      tileSize: fc.constantFrom(...TILE_SIZES),
      theme: fc.constantFrom(...THEME_IDS),
      homeTitle: fc
        .string({ unit: textUnit, maxLength: 20 })
        .map(title => title.replace(/[\r\n]/g, '').trim()),
      language: fc.constantFrom(...LANGUAGE_PREFERENCES),
      autoRelockMinutes: fc.constantFrom(...AUTO_RELOCK_MINUTES),
      showWifiButton: fc.boolean(),
      blockSafeMode: fc.boolean(),
    }),
  });

  it("then import replaces any device's configuration with the exported one", async () => {
    await fc.assert(
      fc.asyncProperty(configuration, configuration, async (exported, replaced) => {
        const source = await startStoredKiosk({ mode: 'UNLOCKED', ...exported });
        const target = await startStoredKiosk({ mode: 'UNLOCKED', ...replaced });

        await importText(target, await exportText(source));

        const restartedStore = await startStore(target.device);
        expect(buildConfig(restartedStore.getState())).toMatchObject({
          apps: exported.allowedApps,
          allowedWithoutTile: exported.allowances,
          features: exported.features,
          preferences: exported.preferences,
        });
      }),
      { seed: 1, numRuns: 100 },
    );
  });

  it('writes the latest fixture after importing it', async () => {
    const kiosk = await startStoredKiosk({ mode: 'UNLOCKED' });
    await importText(kiosk, FIXTURE_TEXT);

    expect(await exportText(kiosk)).toBe(FIXTURE_TEXT);
  });

  it('writes the same file whatever the PIN, the recovery code and the mode', async () => {
    const secrets: StoredKioskOptions = {
      mode: 'LOCKED',
      pin: TEST_PRIVATE_PIN,
      recoveryCode: TEST_RECOVERY_CODE,
      pinState: { failedAttempts: 3 },
    };

    const text = await exportText(await startStoredKiosk(secrets));

    expect(text).toBe(await exportText(await startStoredKiosk({ mode: 'UNLOCKED' })));
  });
});

describe('the review of a file', () => {
  it('lists the added, removed and missing apps', async () => {
    const kiosk = await startStoredKiosk({ mode: 'UNLOCKED', allowedApps: [MAPS, NOTES] });

    expect(await reviewText(kiosk, FIXTURE_TEXT)).toMatchObject({
      changes: {
        addedApps: [{ label: 'Calculator' }, { label: 'Vaccines' }],
        removedApps: [{ label: 'Maps' }],
        isOrderChanged: false,
      },
      missingLabels: ['Vaccines'],
    });
  });

  it('notices a change of order alone', async () => {
    const kiosk = await startStoredKiosk({ mode: 'UNLOCKED' });
    await importText(kiosk, FIXTURE_TEXT);

    const text = replaceField(FIXTURE_TEXT, 'apps', [...FIXTURE.apps].reverse());

    expect(hasConfigChanges((await reviewText(kiosk, text)).changes)).toBe(true);
  });

  it('writes nothing', async () => {
    const kiosk = await startStoredKiosk({ mode: 'UNLOCKED' });
    const stateText = kiosk.device.getStateText();

    await reviewText(kiosk, FIXTURE_TEXT);

    expect(kiosk.device.getStateText()).toBe(stateText);
  });

  it.each([
    [1_000_000, { review: expect.anything() }],
    [1_000_001, { error: { cause: 'tooLarge' } }],
  ])('applies the size limit to %i bytes', async (byteCount, expectedPick) => {
    const kiosk = await startStoredKiosk({ mode: 'UNLOCKED' });
    const padding = ' '.repeat(byteCount - Buffer.byteLength(FIXTURE_TEXT));

    expect(await pickText(kiosk, FIXTURE_TEXT + padding)).toEqual(expectedPick);
  });

  it.each(['apps', 'allowedWithoutTile'])(
    "refuses this device's own settings app in %s",
    async listName => {
      const settingsApp = createVendorApp('settings');
      const kiosk = await startStoredKiosk({ mode: 'UNLOCKED', packages: [settingsApp] });
      const text = replaceField(FIXTURE_TEXT, `${listName}.1.packageName`, settingsApp.packageName);

      expect(await pickText(kiosk, text)).toMatchObject({
        error: { cause: 'protectedApp', details: { field: `${listName}[1].packageName` } },
      });
    },
  );
});

describe('import', () => {
  silenceWarnings();

  it("allows the importing device's camera and not the exporting device's", async () => {
    const vendorCamera = createVendorApp('camera');
    const source = await startStoredKiosk({ mode: 'UNLOCKED', features: { camera: true } });
    const target = await startStoredKiosk({ mode: 'UNLOCKED', packages: [vendorCamera] });

    await importText(target, await exportText(source));

    expect(selectFeatures(target.store.getState())[0]).toMatchObject({
      id: 'camera',
      allowed: true,
      packages: [vendorCamera.packageName],
    });
  });

  it('writes the state file once, so a crash cannot leave part of it', async () => {
    const kiosk = await startStoredKiosk({ mode: 'UNLOCKED' });
    kiosk.device.clearCallLog();

    await importText(kiosk, FIXTURE_TEXT);

    expect(kiosk.device.getCallLog('stateStore.write')).toHaveLength(1);
  });

  it('changes nothing on full storage', async () => {
    const kiosk = await startStoredKiosk({ mode: 'UNLOCKED', allowedApps: [MAPS] });
    const configBefore = buildConfig(kiosk.store.getState());
    kiosk.device.failCall('stateStore.write');

    expect(await importText(kiosk, FIXTURE_TEXT)).toBe(false);
    expect(buildConfig(kiosk.store.getState())).toEqual(configBefore);
  });

  it('is refused if the kiosk has locked since the review', async () => {
    const kiosk = await startStoredKiosk({ mode: 'UNLOCKED' });
    const { config } = await reviewText(kiosk, FIXTURE_TEXT);
    await kiosk.store.dispatch(lockKiosk());

    expect(await kiosk.store.dispatch(applyConfig(config))).toBe(false);
  });

  it.each(['openDocument', 'resolveIntents', 'getInstalledApps'] as const)(
    'reports the file as unreadable when %s fails',
    async callName => {
      const kiosk = await startStoredKiosk({ mode: 'UNLOCKED', failingCalls: [callName] });

      expect(await pickText(kiosk, FIXTURE_TEXT)).toEqual({ error: { cause: 'unreadable' } });
    },
  );
});
