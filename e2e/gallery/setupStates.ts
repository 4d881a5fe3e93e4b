import type { AppDriver } from '../support';
import { createSeed, UNLOCKED, type ScreenState } from './ScreenState';

const OWNER = createSeed({ mode: 'UNLOCKED' }, { status: { isDeviceOwner: true } });

async function returnWithoutGranting(app: AppDriver, step: 'home' | 'usage'): Promise<void> {
  await app.tap(app.t('setup.openStep', { title: app.t(`setup.steps.${step}.title`) }));
  await app.page.getByTestId('stand-in-screen').waitFor();
  await app.callDevice('returnToApp');
}

async function scrollToText(app: AppDriver, text: string): Promise<void> {
  await app.page
    .getByText(text)
    .first()
    .evaluate(element => element.scrollIntoView());
}

export const SETUP_STATES: ScreenState[] = [
  {
    name: 'setup',
    seed: { status: { isDefaultHome: true } },
    open: app => app.waitForText(app.t('setup.intro')),
  },
  {
    name: 'setup-done',
    seed: UNLOCKED,
    open: app => app.openSettingsRow(app.t('settings.checklist')),
  },
  {
    name: 'setup-home-refused',
    seed: {},
    open: async app => {
      await returnWithoutGranting(app, 'home');
      await app.waitForText(app.t('setup.noHomeTitle'));
    },
  },
  {
    name: 'setup-restricted-settings',
    seed: { status: { sdkLevel: 35 } },
    open: async app => {
      await returnWithoutGranting(app, 'usage');
      await app.waitForText(app.t('setup.restrictedTitle'));
    },
  },
  {
    name: 'setup-device-notices',
    seed: {
      status: {
        isLowRamDevice: true,
        manufacturer: 'Xiaomi',
        hasOtherProfiles: true,
        allowsGuestUsers: true,
      },
    },
    open: app => scrollToText(app, app.t('setup.deviceSection')),
  },
  {
    name: 'setup-watcher-faults',
    seed: {
      status: { manufacturer: 'TECNO', hasWatcherStopped: true, hasReturnHomeFailed: true },
    },
    open: app => app.waitForText(app.t('setup.watcherStoppedTitle')),
  },
  {
    name: 'settings',
    seed: createSeed({ mode: 'UNLOCKED', features: { camera: true, dialer: true } }),
    open: app => app.tap(app.t('home.openSettings')),
  },
  {
    name: 'settings-end',
    seed: UNLOCKED,
    open: async app => {
      await app.tap(app.t('home.openSettings'));
      await app.findControl(app.t('about.title')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-watcher-failure',
    seed: createSeed({ mode: 'UNLOCKED' }, { failingCalls: ['stopWatcher'] }),
    open: app => app.tap(app.t('home.openSettings')),
  },
  {
    name: 'appearance',
    seed: UNLOCKED,
    open: app => app.openSettingsRow(app.t('appearance.title')),
  },
  {
    name: 'appearance-title-dialog',
    seed: UNLOCKED,
    open: async app => {
      await app.openSettingsRow(app.t('appearance.title'));
      await app.tap(app.t('appearance.homeTitle'));
      await app.fillField(app.t('appearance.titleField'), 'Kisumu East Clinic');
    },
  },
  { name: 'language', seed: UNLOCKED, open: app => app.openSettingsRow(app.t('language.title')) },
  { name: 'owner-off', seed: UNLOCKED, open: app => app.openSettingsRow(app.t('owner.title')) },
  { name: 'owner-on', seed: OWNER, open: app => app.openSettingsRow(app.t('owner.title')) },
  {
    name: 'owner-unsupported',
    seed: createSeed({ mode: 'UNLOCKED' }, { status: { sdkLevel: 26 } }),
    open: app => app.openSettingsRow(app.t('owner.title')),
  },
  { name: 'exit', seed: UNLOCKED, open: app => app.openSettingsRow(app.t('exit.title')) },
  {
    name: 'exit-owner-dialog',
    seed: OWNER,
    open: async app => {
      await app.openSettingsRow(app.t('exit.title'));
      await app.tap(app.t('exit.releaseOwner'));
    },
  },
  { name: 'about', seed: UNLOCKED, open: app => app.openSettingsRow(app.t('about.title')) },
  {
    name: 'about-owner',
    seed: OWNER,
    open: async app => {
      await app.openSettingsRow(app.t('about.title'));
      await scrollToText(app, app.t('about.recoverySection'));
    },
  },
];
