import {
  TEST_DEFAULT_PIN,
  TEST_PRIVATE_PIN,
  TEST_RECOVERY_CODE,
  TEST_WRONG_PIN,
  TEST_WRONG_RECOVERY_CODE,
} from '../../dev/testPins';
import type { AppDriver } from '../support';
import { createSeed, LOCKED, UNLOCKED, type ScreenState } from './ScreenState';

const PRIVATE_PIN = { pin: TEST_PRIVATE_PIN, recoveryCode: TEST_RECOVERY_CODE };

function openPinPad(app: AppDriver): Promise<void> {
  return app.tap(app.t('home.unlockKiosk'));
}

async function submitWrongPin(app: AppDriver): Promise<void> {
  await openPinPad(app);
  await app.submitPin(TEST_WRONG_PIN);
}

async function submitRecoveryCode(app: AppDriver, code: string): Promise<void> {
  await openPinPad(app);
  await app.tap(app.t('forgotPin.title'));
  await app.fillField(app.t('recoveryCode.title'), code);
  await app.tap(app.t('block.unlock'));
}

function openChangePin(app: AppDriver): Promise<void> {
  return app.openSettingsRow(app.t('changePin.title'));
}

async function expireRelockWithDraft(app: AppDriver): Promise<void> {
  await app.unlockKiosk(TEST_DEFAULT_PIN);
  await app.tap(app.t('allowedApps.title'));
  await app.tap('Browser', 'switch');
  await app.callDevice('leaveApp');
  await app.callDevice('advanceTime', 120_000);
  await app.callDevice('returnToApp');
  await app.waitForText(app.t('relock.countdownTitle'));
}

export const PIN_STATES: ScreenState[] = [
  { name: 'pin-pad', seed: LOCKED, open: openPinPad },
  {
    name: 'pin-pad-wrong',
    seed: LOCKED,
    open: async app => {
      await submitWrongPin(app);
      await app.waitForText(app.t('pin.wrong', { count: 4 }));
      await app.tap('7');
      await app.tap('7');
    },
  },
  {
    name: 'pin-pad-lockout',
    seed: createSeed({ mode: 'LOCKED', pinState: { failedAttempts: 4 } }),
    open: async app => {
      await submitWrongPin(app);
      await app.waitForText(app.t('pinPad.waitTitle'));
    },
  },
  {
    name: 'pin-pad-keychain-failure',
    seed: createSeed({ mode: 'LOCKED', ...PRIVATE_PIN }, { failingCalls: ['pinStorage.read'] }),
    open: async app => {
      await submitWrongPin(app);
      await app.waitForText(app.t('pin.keychainUnavailable'));
    },
  },
  {
    name: 'forgot-pin-without-code',
    seed: LOCKED,
    open: async app => {
      await openPinPad(app);
      await app.tap(app.t('forgotPin.title'));
    },
  },
  {
    name: 'forgot-pin-wrong-code',
    seed: createSeed({ mode: 'LOCKED', ...PRIVATE_PIN }),
    open: async app => {
      await submitRecoveryCode(app, TEST_WRONG_RECOVERY_CODE);
      await app.waitForText(app.t('forgotPin.wrong', { count: 4 }));
    },
  },
  {
    name: 'change-pin-after-recovery',
    seed: createSeed({ mode: 'LOCKED', ...PRIVATE_PIN }),
    open: async app => {
      await submitRecoveryCode(app, TEST_RECOVERY_CODE);
      await app.waitForText(app.t('changePin.afterRecovery'));
    },
  },
  { name: 'change-pin', seed: UNLOCKED, open: openChangePin },
  {
    name: 'change-pin-invalid',
    seed: UNLOCKED,
    open: async app => {
      await openChangePin(app);
      await app.submitPinChange('', '12a', TEST_WRONG_PIN);
    },
  },
  {
    name: 'change-pin-saving',
    seed: UNLOCKED,
    open: async app => {
      await openChangePin(app);
      await app.callDevice('delayCall', 'pinStorage.write', 600_000);
      await app.submitPinChange(TEST_DEFAULT_PIN, TEST_PRIVATE_PIN);
    },
  },
  {
    name: 'change-pin-refused',
    seed: createSeed({ mode: 'UNLOCKED' }, { failingCalls: ['pinStorage.write'] }),
    open: async app => {
      await openChangePin(app);
      await app.submitPinChange(TEST_DEFAULT_PIN, TEST_PRIVATE_PIN);
      await app.waitForText(app.t('changePin.failures.keychainRefused'));
    },
  },
  {
    name: 'recovery-code-new',
    seed: UNLOCKED,
    open: async app => {
      await openChangePin(app);
      await app.submitPinChange(TEST_DEFAULT_PIN, TEST_PRIVATE_PIN);
      await app.waitForText(app.t('recoveryCode.instructions'));
    },
  },
  {
    name: 'recovery-code-replace',
    seed: createSeed({ mode: 'UNLOCKED', ...PRIVATE_PIN }),
    open: app => app.openSettingsRow(app.t('recoveryCode.title')),
  },
  {
    name: 'recovery-code-failure',
    seed: createSeed({ mode: 'UNLOCKED', ...PRIVATE_PIN }, { failingCalls: ['getRandomBytes'] }),
    open: async app => {
      await app.openSettingsRow(app.t('recoveryCode.title'));
      await app.fillField(app.t('pin.current'), TEST_PRIVATE_PIN);
      await app.tap(app.t('recoveryCode.replace'));
      await app.waitForText(app.t('recoveryCode.createFailed'));
    },
  },
  {
    name: 'lock-dialog-default-pin',
    seed: UNLOCKED,
    open: app => app.openSettingsRow(app.t('settings.lock')),
  },
  {
    name: 'lock-dialog',
    seed: createSeed({ mode: 'UNLOCKED', ...PRIVATE_PIN, features: { camera: true } }),
    open: app => app.openSettingsRow(app.t('settings.lock')),
  },
  {
    name: 'lock-dialog-owner-requirement',
    seed: createSeed({ mode: 'UNLOCKED' }, { status: { isDeviceOwner: true } }),
    open: app => app.openSettingsRow(app.t('settings.lock')),
  },
  {
    name: 'relock-dialog',
    seed: createSeed({ mode: 'UNLOCKED', preferences: { autoRelockMinutes: 5 } }),
    open: app => app.openSettingsRow(app.t('relock.title')),
  },
  {
    name: 'relock-countdown',
    seed: createSeed({ mode: 'LOCKED', preferences: { autoRelockMinutes: 1 } }),
    open: expireRelockWithDraft,
  },
];
