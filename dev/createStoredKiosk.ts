import { createInitialState, reduceState, serializeStateFile } from '../src/app/store';
import {
  setAllowances,
  setAllowedApps,
  type Allowance,
  type AppReference,
} from '../src/entities/allowed-app';
import { setFeaturesAllowed, type FeatureId } from '../src/entities/device-feature';
import type { KioskSettings, Preferences } from '../src/entities/kiosk-settings';
import { hashSecret, serializePinRecord, type PinState } from '../src/entities/pin';
import { TEST_DEFAULT_PIN } from './testPins';

const TEST_SALT = '000102030405060708090a0b0c0d0e0f';

export interface StoredKioskOptions {
  mode: KioskSettings['mode'];
  pin?: string;
  recoveryCode?: string;
  allowedApps?: AppReference[];
  allowances?: Allowance[];
  features?: Partial<Record<FeatureId, boolean>>;
  settings?: Partial<KioskSettings>;
  pinState?: Partial<PinState>;
  preferences?: Partial<Preferences>;
}

/** Returns the stored data of a kiosk that has been through setup. */
export function createStoredKiosk(options: StoredKioskOptions): {
  stateText: string;
  pinRecordText: string;
} {
  const { mode, pin = TEST_DEFAULT_PIN, recoveryCode } = options;
  const state = [
    setAllowedApps({ apps: options.allowedApps ?? [], epochMs: 0 }),
    setAllowances(options.allowances ?? []),
    setFeaturesAllowed(options.features ?? {}),
  ].reduce(reduceState, createInitialState());
  const storedState = {
    ...state,
    settings: { ...state.settings, mode, setupSeen: true, ...options.settings },
    preferences: { ...state.preferences, ...options.preferences },
    pin: {
      ...state.pin,
      isDefaultPin: pin === TEST_DEFAULT_PIN,
      recoveryCode: recoveryCode === undefined ? null : hashSecret(TEST_SALT, recoveryCode),
      ...options.pinState,
    },
  };
  return {
    stateText: serializeStateFile(storedState, 0),
    pinRecordText: serializePinRecord(hashSecret(TEST_SALT, pin)),
  };
}
