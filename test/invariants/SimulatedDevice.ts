import { createHash } from 'node:crypto';
import { createStoredKiosk } from '../../dev/createStoredKiosk';
import { ALL_PERMISSIONS_GRANTED, createFakeDevice, type FakeDevice } from '../../dev/device';
import { TEST_DEFAULT_PIN, TEST_RECOVERY_CODE } from '../../dev/testPins';
import type { StoredState } from '../../src/app/store';
import type { SecretHash } from '../../src/entities/pin';
import type { Model, Time } from './model';
import { APPS, PINS, RECOVERY_CODES, type Damage, type Sequence } from './steps';

function parseJson<Value>(text: string | null): Value | null {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

function findSecret(record: SecretHash | null, secrets: string[]): string | null {
  const isMatch = (secret: string): boolean =>
    createHash('sha256').update(`${record?.salt}${secret}`).digest('hex') === record?.hash;
  return record === null ? null : (secrets.find(isMatch) ?? 'unknown secret');
}

function createInitialData(kiosk: Sequence['initialKiosk']): object {
  if (kiosk === null) {
    return {};
  }
  const { mode, pin, hasRecoveryCode, failedAttempts, autoRelockMinutes } = kiosk;
  return createStoredKiosk({
    mode,
    pin,
    recoveryCode: hasRecoveryCode && pin !== TEST_DEFAULT_PIN ? TEST_RECOVERY_CODE : undefined,
    pinState: { failedAttempts },
    preferences: { autoRelockMinutes },
  });
}

/** The fake device with real time, and a reader of its stored data that uses no code of the app. */
export class SimulatedDevice {
  readonly fake: FakeDevice;
  readonly time: Time = { nowMs: 0, bootMs: 0 };
  /** What the keychain held when the app last started. */
  keychainPinAtStart: string | null = null;
  private readonly bootMsByBootCount = new Map<number, number>();

  constructor(initialKiosk: Sequence['initialKiosk']) {
    this.fake = createFakeDevice({
      ...createInitialData(initialKiosk),
      packages: APPS,
      status: ALL_PERMISSIONS_GRANTED,
      getSourceMs: () => this.time.nowMs,
    });
    this.reboot();
  }

  reboot(): void {
    this.fake.reboot();
    const { bootCount, elapsedMs } = this.fake.dependencies.clock.getMonotonicTime();
    this.time.bootMs = this.time.nowMs;
    this.bootMsByBootCount.set(bootCount, this.time.bootMs);
    // The fake boots in no time with `elapsedMs` already above 0, so let that time pass.
    this.time.nowMs += elapsedMs;
    this.fake.advanceMonotonicClock(-elapsedMs);
  }

  applyDamage(damage: Damage): void {
    const truncateText = (text: string | null) => text?.slice(0, -1) ?? null;
    const { fake } = this;
    if (damage === 'truncateFile' || damage === 'deleteFile') {
      fake.setStateText(damage === 'deleteFile' ? null : truncateText(fake.getStateText()));
    } else {
      const text = fake.getPinRecordText();
      fake.setPinRecordText(damage === 'deletePinRecord' ? null : truncateText(text));
    }
  }

  readKeychainPin(): string | null {
    return findSecret(parseJson(this.fake.getPinRecordText()), PINS);
  }

  /** Returns null if the file is damaged or missing. */
  readStateFile(): StoredState | null {
    return parseJson(this.fake.getStateText());
  }

  /** Describes `state`, from the file or from memory, in the model's terms. */
  describeState({ settings, pin, allowList }: StoredState, canResetPin = false): Model {
    const start = pin.lockoutStart;
    return {
      isLocked: settings.mode === 'LOCKED',
      pin: pin.isDefaultPin ? TEST_DEFAULT_PIN : this.readKeychainPin(),
      recoveryCode: findSecret(pin.recoveryCode, RECOVERY_CODES),
      failedAttempts: pin.failedAttempts,
      lockoutStartMs: start && this.bootMsByBootCount.get(start.bootCount)! + start.elapsedMs,
      packageNames: allowList.apps
        .filter(app => app.allowed)
        .sort((first, second) => first.position - second.position)
        .map(app => app.packageName),
      canResetPin,
    };
  }
}
