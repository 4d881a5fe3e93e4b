import assert from 'node:assert/strict';
import { TEST_DEFAULT_PIN, TEST_WRONG_PIN } from '../../dev/testPins';
import { connectToDevice, createAppStore, loadKiosk, type AppStore } from '../../src/app/store';
import { selectIsLocked } from '../../src/entities/kiosk-settings';
import { tryOperation } from '../../src/shared/lib';
import { CallScheduler, type Interruption } from './CallScheduler';
import {
  checkMessage,
  checkSecretsAreHashed,
  checkStoredData,
  checkWatcher,
} from './checkInvariants';
import { checkResult, type Completion } from './checkResult';
import { dispatchAction } from './dispatchAction';
import { FIRST_RUN_MODEL, isLockedOut, predictAction, predictReset, type Model } from './model';
import { SimulatedDevice } from './SimulatedDevice';
import { CURRENT_SECRET, type Action, type DeviceEvent, type Sequence, type Step } from './steps';

/** These can complete in any order. The other actions run one at a time, in call order. */
const CONCURRENT_ACTION_TYPES: Action['type'][] = ['saveApps', 'exit', 'resume'];

/** Runs the real store and the model side by side, and throws where they differ. */
export class Simulation {
  private readonly device: SimulatedDevice;
  private readonly scheduler = new CallScheduler();
  /** Null while the process is dead. */
  private store: AppStore | null = null;
  private isLoaded = false;
  private hasWatcherFailed = false;
  private model = FIRST_RUN_MODEL;
  /** Earlier models that the state file may still hold, because the writes since have failed. */
  private staleModels: Model[] = [];

  constructor(initialKiosk: Sequence['initialKiosk']) {
    this.device = new SimulatedDevice(initialKiosk);
  }

  async runStep(step: Step): Promise<void> {
    this.applyEvent(step.event);
    if (!this.isLoaded) {
      await this.startApp(step.startInterruption);
    }
    if (this.store !== null && this.isLoaded) {
      await this.runActions(this.store, step.actions, step.actionInterruption);
    }
    checkSecretsAreHashed(this.device.fake);
  }

  private applyEvent(event: DeviceEvent): void {
    switch (event.type) {
      case 'kill':
        return this.killProcess();
      case 'reboot':
        this.killProcess();
        return this.device.reboot();
      case 'damage':
        this.killProcess();
        return this.device.applyDamage(event.damage);
      case 'breakKeychain':
        this.scheduler.isKeychainBroken = true;
        return;
      case 'advanceTime':
        this.device.time.nowMs += event.deltaMs;
        return;
      case 'moveWallClock':
        return this.device.fake.moveWallClock(event.deltaMs);
    }
  }

  private killProcess(): void {
    this.store = null;
    this.isLoaded = false;
    this.hasWatcherFailed = false;
    this.device.fake.restartProcess();
  }

  /** Starts as `Startup` does. After a failed load, this is its retry on the same store. */
  private async startApp(interruption: Interruption): Promise<void> {
    const { device, scheduler } = this;
    const dependencies = scheduler.wrapDependencies(device.fake.dependencies);
    const store = (this.store ??= createAppStore(dependencies));
    const dataBefore = this.readRawData();
    const file = device.readStateFile();
    const stored = file && device.describeState(file);
    const keychainPin = device.readKeychainPin();
    device.keychainPinAtStart = keychainPin;

    void tryOperation('loadKiosk', () => store.dispatch(loadKiosk())).then(isLoaded => {
      this.isLoaded = isLoaded;
      return isLoaded && connectToDevice(store, dependencies.kioskNative);
    });
    const outcome = await scheduler.runUntilIdle(interruption);

    if (file !== null && stored !== null) {
      const shouldRelock = file.settings.isRelockArmed && file.preferences.autoRelockMinutes > 0;
      const lockoutStartMs = isLockedOut(stored, device.time) ? stored.lockoutStartMs : null;
      this.model = { ...stored, isLocked: stored.isLocked || shouldRelock, lockoutStartMs };
    } else {
      const firstRead = scheduler.completedCalls.find(call => call.name === 'pinStorage.read');
      this.model = predictReset({
        hasSavedPolicy: dataBefore.policy !== null,
        hasKeychainEntry:
          dataBefore.pinRecordText !== null && firstRead?.fault !== 'keychainReturnsNothing',
        keychainPin,
      });
    }
    this.staleModels = stored === null ? [] : [stored];

    if (outcome === 'crashed') {
      this.handleCrash([]);
    } else if (this.isLoaded) {
      assert.ok(!scheduler.hasFailed('stateStore.read'), 'invariant 5: a read error was ignored');
      this.checkIdleApp(store);
      if (
        this.model.pin === TEST_DEFAULT_PIN &&
        !scheduler.completedCalls.some(call => call.fault)
      ) {
        assert.equal(device.readKeychainPin(), TEST_DEFAULT_PIN, 'no default PIN record');
      }
    } else {
      const isResetUndecidable =
        file === null &&
        (scheduler.hasFailed('hasSavedPolicy', 'pinStorage.read') || keychainPin === null);
      assert.ok(scheduler.hasFailed('stateStore.read') || isResetUndecidable, 'the load failed');
      assert.deepEqual(this.readRawData(), dataBefore, 'invariant 5: a failed load changed data');
    }
  }

  private readRawData() {
    const { fake } = this.device;
    return {
      stateText: fake.getStateText(),
      pinRecordText: fake.getPinRecordText(),
      policy: fake.getSavedPolicy(),
    };
  }

  private resolveSecret(action: Action): Action {
    if (!('secret' in action) || action.secret !== CURRENT_SECRET) {
      return { ...action };
    }
    const secret = action.type === 'enterCode' ? this.model.recoveryCode : this.model.pin;
    return { ...action, secret: secret ?? TEST_WRONG_PIN };
  }

  private async runActions(
    store: AppStore,
    actions: Action[],
    interruption: Interruption,
  ): Promise<void> {
    const pendingActions = new Set(actions.map(action => this.resolveSecret(action)));
    const completions: Completion[] = [];
    for (const action of pendingActions) {
      dispatchAction(store, this.device.fake, action).then(
        result => completions.push({ action, result, isLocked: selectIsLocked(store.getState()) }),
        // A rejected action stays pending, which fails the assertion below.
        () => undefined,
      );
    }
    const outcome = await this.scheduler.runUntilIdle(interruption, () => {
      completions.forEach(({ action }) => pendingActions.delete(action));
      this.checkCompletions(completions.splice(0));
    });
    if (outcome === 'crashed') {
      this.handleCrash([...pendingActions]);
    } else {
      assert.deepEqual([...pendingActions], [], 'invariant 8: an action rejected or never ended');
      this.checkIdleApp(store);
    }
  }

  private checkCompletions(completions: Completion[]): void {
    const { device, scheduler } = this;
    for (const completion of completions) {
      checkMessage(JSON.stringify(completion.result ?? null));
      this.staleModels.push(this.model);
      this.model = checkResult(this.model, completion, { device, scheduler });
    }
    if (completions.some(({ action }) => !CONCURRENT_ACTION_TYPES.includes(action.type))) {
      this.checkResultIsSaved();
    }
  }

  /** Excluded: on full storage an attempt or an unlock takes effect without being saved. */
  private checkResultIsSaved(): void {
    if (!this.scheduler.hasLastStateWriteFailed) {
      assert.notEqual(this.device.readStateFile(), null, 'invariant 5: no usable state file');
      this.staleModels = [];
    }
    checkStoredData(this.device, this.getStorableModels());
  }

  /** The PIN has no stale value: a restart must never change which PIN is in force. */
  private getStorableModels(): Model[] {
    return [this.model, ...this.staleModels.map(model => ({ ...model, pin: this.model.pin }))];
  }

  private checkIdleApp(store: AppStore): void {
    const state = store.getState();
    assert.deepEqual(this.device.describeState(state, state.adminSession.canResetPin), this.model);
    this.checkResultIsSaved();
    this.hasWatcherFailed ||= this.scheduler.hasFailed('startWatcher', 'stopWatcher');
    if (state.device.hasEnforcementFailed) {
      assert.ok(this.hasWatcherFailed, 'invariant 6: a failure is reported without a fault');
    } else {
      checkWatcher(this.device.fake, this.model);
    }
  }

  /** An action that was under way may have stored any part of its result, and nothing else. */
  private handleCrash(pendingActions: Action[]): void {
    const { model, device } = this;
    const candidates = this.getStorableModels();
    const runningAction = pendingActions.find(
      ({ type }) => !CONCURRENT_ACTION_TYPES.includes(type),
    );
    const predicted = runningAction ? predictAction(model, runningAction, device.time) : model;
    candidates.push(predicted);
    if (runningAction?.type === 'resetPin' && model.canResetPin) {
      // Excluded: a reset deletes a failing keychain entry to recreate it. The code must remain.
      const file = device.readStateFile();
      const hasKeychainFailed = this.scheduler.hasFailed('pinStorage.read', 'pinStorage.write');
      if (hasKeychainFailed && file?.pin.recoveryCode) {
        candidates.push({ ...model, pin: null });
      }
    }
    for (const action of pendingActions.filter(({ type }) => type === 'saveApps')) {
      candidates.push(predictAction(model, action, device.time));
    }
    checkStoredData(device, candidates);
    this.killProcess();
  }
}
