import { BROWSER, PEN_HELPER, SETTINGS } from '../../dev/device';
import { TEST_DEFAULT_PIN } from '../../dev/testPins';
import type { AppDriver } from '../support';
import {
  CLINIC_APPS,
  createSeed,
  LOCKED,
  PACKAGES_WITH_UNUSUAL_APPS,
  UNLOCKED,
  UNUSUAL_APPS,
  type ScreenState,
} from './ScreenState';

const MISSING_APP = { packageName: 'org.example.census', label: 'Census' };

const BLOCKED_ACTIVITIES = [
  { packageName: SETTINGS.packageName },
  { packageName: BROWSER.packageName, className: 'org.example.browser.CustomTabActivity' },
  { packageName: PEN_HELPER.packageName, className: `${PEN_HELPER.packageName}.PenActivity` },
  { packageName: PEN_HELPER.packageName, className: `${PEN_HELPER.packageName}.PenActivity` },
];

function openAllowedApps(app: AppDriver): Promise<void> {
  return app.openSettingsRow(app.t('allowedApps.title'));
}

async function toggleTwoApps(app: AppDriver): Promise<void> {
  await openAllowedApps(app);
  await app.tap('Bus Times', 'switch');
  await app.tap('Calendar', 'switch');
}

/** Exports this device's configuration, edits its text and imports the result. */
async function importEditedConfig(app: AppDriver, edit: (text: string) => string): Promise<void> {
  await app.openSettingsRow(app.t('settings.export'));
  await app.waitForText(app.t('settings.exported'));
  const document = await app.callDevice('getLastSavedDocument');
  await app.callDevice('setNextDocument', { text: edit(document?.text ?? '') });
  await app.page.getByText(app.t('settings.exported')).waitFor({ state: 'hidden' });
  await app.tap(app.t('settings.import'));
  await app.page.getByRole('progressbar').waitFor({ state: 'hidden' });
}

export const EDITOR_STATES: ScreenState[] = [
  {
    name: 'allowed-apps',
    seed: createSeed({ mode: 'UNLOCKED', allowedApps: [...CLINIC_APPS, MISSING_APP] }),
    open: toggleTwoApps,
  },
  {
    name: 'allowed-apps-unusual-labels',
    seed: createSeed(
      { mode: 'UNLOCKED', allowedApps: UNUSUAL_APPS },
      { packages: PACKAGES_WITH_UNUSUAL_APPS },
    ),
    open: async app => {
      await openAllowedApps(app);
      await app.fillField(app.t('allowedApps.search'), 'unusual');
    },
  },
  {
    name: 'allowed-apps-no-results',
    seed: UNLOCKED,
    open: async app => {
      await openAllowedApps(app);
      await app.fillField(app.t('allowedApps.search'), 'zebra');
      await app.waitForText(app.t('allowedApps.noResults'));
    },
  },
  {
    name: 'allowed-apps-empty-filter',
    seed: createSeed({ mode: 'UNLOCKED', allowedApps: [] }),
    open: async app => {
      await openAllowedApps(app);
      await app.tap(app.t('allowedApps.filters.allowed', { appCount: 0 }), 'radio');
    },
  },
  {
    name: 'allowed-apps-loading',
    seed: createSeed({ mode: 'UNLOCKED' }, { callDelaysMs: { getInstalledApps: 600_000 } }),
    open: openAllowedApps,
  },
  {
    name: 'allowed-apps-failure',
    seed: createSeed({ mode: 'UNLOCKED' }, { failingCalls: ['getInstalledApps'] }),
    open: openAllowedApps,
  },
  {
    name: 'allowed-apps-save-failed',
    seed: createSeed({ mode: 'UNLOCKED' }, { failingCalls: ['stateStore.write'] }),
    open: async app => {
      await toggleTwoApps(app);
      await app.tap(app.t('common.saveChanges', { count: 2 }));
      await app.waitForText(app.t('errors.saveFailed'));
    },
  },
  {
    name: 'discard-dialog',
    seed: UNLOCKED,
    open: async app => {
      await toggleTwoApps(app);
      await app.tap(app.t('common.back'));
    },
  },
  { name: 'arrange', seed: UNLOCKED, open: app => app.openSettingsRow(app.t('arrange.title')) },
  {
    name: 'arrange-dragging',
    seed: UNLOCKED,
    open: async app => {
      await app.openSettingsRow(app.t('arrange.title'));
      await app.liftRow('Calculator');
    },
  },
  {
    name: 'arrange-empty',
    seed: createSeed({ mode: 'UNLOCKED', allowedApps: [] }),
    open: app => app.openSettingsRow(app.t('arrange.title')),
  },
  {
    name: 'features',
    seed: createSeed({ mode: 'UNLOCKED', features: { camera: true, dialer: true } }),
    open: app => app.openSettingsRow(app.t('features.title')),
  },
  {
    name: 'features-failure',
    seed: createSeed({ mode: 'UNLOCKED' }, { failingCalls: ['resolveIntents'] }),
    open: app => app.openSettingsRow(app.t('features.title')),
  },
  {
    name: 'features-settings-dialog',
    seed: UNLOCKED,
    open: async app => {
      await app.openSettingsRow(app.t('features.title'));
      await app.tap(app.t('features.names.settings'), 'switch');
    },
  },
  {
    name: 'recently-blocked',
    seed: LOCKED,
    open: async app => {
      await app.getTileLabels();
      for (const activity of BLOCKED_ACTIVITIES) {
        await app.callDevice('emitForegroundEvent', activity);
      }
      await app.tap(app.t('block.backToHome'));
      await app.unlockKiosk(TEST_DEFAULT_PIN);
      await app.tap(app.t('blocked.title'));
      const scope = app.t('blocked.onlyScreen', { screen: 'PenActivity' });
      await app.tap(app.t('blocked.allowScope', { label: PEN_HELPER.label, scope }));
    },
  },
  {
    name: 'recently-blocked-empty',
    seed: createSeed({ mode: 'UNLOCKED', allowances: [{ ...PEN_HELPER, className: null }] }),
    open: app => app.openSettingsRow(app.t('blocked.title')),
  },
  {
    name: 'recently-blocked-failure',
    seed: createSeed({ mode: 'UNLOCKED' }, { failingCalls: ['getRecentBlocks'] }),
    open: app => app.openSettingsRow(app.t('blocked.title')),
  },
  {
    name: 'import-review',
    seed: UNLOCKED,
    open: app =>
      importEditedConfig(app, text =>
        text
          .replace('org.example.stock', MISSING_APP.packageName)
          .replace('Stock', MISSING_APP.label)
          .replace('"settings": false', '"settings": true')
          .replace('"medium"', '"large"'),
      ),
  },
  { name: 'import-no-changes', seed: UNLOCKED, open: app => importEditedConfig(app, text => text) },
  {
    name: 'import-error',
    seed: UNLOCKED,
    open: app => importEditedConfig(app, text => text.replace('"medium"', '"huge"')),
  },
  {
    name: 'import-waiting',
    seed: createSeed({ mode: 'UNLOCKED' }, { callDelaysMs: { openDocument: 600_000 } }),
    open: app => app.openSettingsRow(app.t('settings.import')),
  },
];
