import { BROWSER, CAMERA, PHONE_PACKAGES } from '../../dev/device';
import type { AppDriver } from '../support';
import {
  createSeed,
  LOCKED,
  PACKAGES_WITH_UNUSUAL_APPS,
  UNUSUAL_APPS,
  type ScreenState,
} from './ScreenState';

function waitForTiles(app: AppDriver): Promise<string[]> {
  return app.getTileLabels();
}

async function blockCameraOverNotes(app: AppDriver): Promise<void> {
  await app.tap('Notes');
  await app.callDevice('emitForegroundEvent', { packageName: CAMERA.packageName });
  await app.waitForText(app.t('block.title'));
}

export const HOME_STATES: ScreenState[] = [
  { name: 'home-locked', seed: LOCKED, open: waitForTiles },
  {
    name: 'home-empty',
    seed: {},
    open: async app => {
      await app.tap(app.t('common.continue'));
      await app.waitForText(app.t('home.emptyTitle'));
    },
  },
  {
    name: 'home-loading',
    seed: createSeed({ mode: 'LOCKED' }, { callDelaysMs: { getInstalledApps: 600_000 } }),
    open: app => app.waitForText(app.t('common.loadingApps')),
  },
  {
    name: 'home-protection-incomplete',
    seed: createSeed({ mode: 'LOCKED' }, { status: { usageAccess: false } }),
    open: async app => {
      await app.tap(app.t('common.continue'));
      await app.waitForText(app.t('home.protectionIncomplete'));
    },
  },
  {
    name: 'home-reset',
    seed: createSeed({ mode: 'LOCKED', allowedApps: [], settings: { wasReset: true } }),
    open: app => app.waitForText(app.t('home.resetTitle')),
  },
  {
    name: 'home-unusual-labels',
    seed: createSeed(
      { mode: 'LOCKED', allowedApps: UNUSUAL_APPS },
      { packages: PACKAGES_WITH_UNUSUAL_APPS, status: { uses24HourClock: false } },
    ),
    open: waitForTiles,
  },
  {
    name: 'home-small-tiles',
    seed: createSeed({
      mode: 'UNLOCKED',
      allowedApps: PHONE_PACKAGES.filter(app => app.packageName.startsWith('org.example.')),
      preferences: { tileSize: 'small', showLabels: false },
    }),
    open: waitForTiles,
  },
  {
    name: 'home-large-tiles',
    seed: createSeed({
      mode: 'LOCKED',
      preferences: {
        tileSize: 'large',
        theme: 'clinic',
        homeTitle: 'Kisumu East Clinic',
        showWifiButton: true,
      },
    }),
    open: waitForTiles,
  },
  {
    name: 'home-launch-failed',
    seed: createSeed({ mode: 'LOCKED' }, { failingCalls: ['launchApp'] }),
    open: async app => {
      await app.tap('Maps');
      await app.waitForText(app.t('home.launchFailed', { label: 'Maps' }));
    },
  },
  {
    name: 'block',
    seed: LOCKED,
    open: async app => {
      await waitForTiles(app);
      await app.callDevice('emitForegroundEvent', { packageName: BROWSER.packageName });
      await app.waitForText(app.t('block.title'));
    },
  },
  {
    name: 'block-split-screen',
    seed: LOCKED,
    open: async app => {
      await waitForTiles(app);
      await app.callDevice('emitStillVisibleBlock', { packageName: BROWSER.packageName });
      await app.waitForText(app.t('block.stillVisible'));
    },
  },
  { name: 'block-over-app', seed: LOCKED, open: blockCameraOverNotes },
  {
    name: 'block-restart-dialog',
    seed: LOCKED,
    open: async app => {
      await blockCameraOverNotes(app);
      await app.tap(app.t('block.restart', { label: 'Notes' }));
    },
  },
  {
    name: 'startup-failure',
    seed: createSeed({ mode: 'LOCKED' }, { failingCalls: ['stateStore.read'] }),
    open: app => app.waitForText(app.t('failure.startup.title')),
  },
  {
    name: 'render-failure',
    seed: LOCKED,
    open: async app => {
      await waitForTiles(app);
      // Makes the next render of Home's clock throw.
      await app.page.evaluate(() => Reflect.deleteProperty(Intl, 'DateTimeFormat'));
      await app.callDevice('setDeviceStatus', { uses24HourClock: false });
      await app.waitForText(app.t('failure.render.title'));
    },
  },
];
