import { setImmediate as drainMicrotasks } from 'node:timers/promises';
import type { CallName } from '../../dev/device';
import type { Dependencies } from '../../src/shared/platform';

/** The calls that each kind of fault affects. */
const FAULTY_CALLS = {
  stateReadRejects: ['stateStore.read'],
  storageFull: ['stateStore.write', 'stateStore.preserveDamagedFile', 'startWatcher'],
  stateWriteRejects: ['stateStore.write'],
  keychainReadRejects: ['pinStorage.read'],
  keychainReturnsNothing: ['pinStorage.read'],
  keychainWriteRejects: ['pinStorage.write', 'pinStorage.clear'],
  keychainWriteLandsThenRejects: ['pinStorage.write', 'pinStorage.clear'],
  watcherRejects: ['startWatcher', 'stopWatcher', 'hasSavedPolicy'],
  nativeRejects: ['getRandomBytes', 'getStatus', 'getInstalledApps', 'openHomeSettings'],
} satisfies Record<string, CallName[]>;

type FaultKind = keyof typeof FAULTY_CALLS;
export const FAULT_KINDS = Object.keys(FAULTY_CALLS) as FaultKind[];

export interface Interruption {
  /** Each fault lets `skipCount` of its calls through, then fails `failureCount` of them. */
  faults: { kind: FaultKind; skipCount: number; failureCount: number }[];
  crash: { callIndex: number; isAfterEffect: boolean } | null;
  /** Selects which of several pending calls completes next. */
  callOrder: number;
}

export const NO_INTERRUPTION: Interruption = { faults: [], crash: null, callOrder: 0 };

export interface CompletedCall {
  name: CallName;
  fault: FaultKind | 'keychainBroken' | null;
}

interface PendingCall {
  name: CallName;
  runEffect: () => Promise<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
}

/** Holds every asynchronous call of the app, so that each one is a fault and crash point. */
export class CallScheduler {
  /** The calls of the current or last `runUntilIdle`. */
  completedCalls: CompletedCall[] = [];
  /** Every keychain read and write rejects until the entry is cleared. */
  isKeychainBroken = false;
  /** The state in memory can be ahead of the state file. */
  hasLastStateWriteFailed = false;
  private pendingCalls: PendingCall[] = [];

  wrapDependencies(dependencies: Dependencies): Dependencies {
    const { addListener, ...nativeCalls } = dependencies.kioskNative;
    return {
      ...dependencies,
      kioskNative: { ...this.wrapCalls('', nativeCalls), addListener },
      stateStore: this.wrapCalls('stateStore.', dependencies.stateStore),
      pinStorage: this.wrapCalls('pinStorage.', dependencies.pinStorage),
    };
  }

  /** Completes one call at a time. After a crash the pending calls never settle. */
  async runUntilIdle(
    { faults, crash, callOrder }: Interruption,
    onAppIdle: () => void = () => undefined,
  ): Promise<'idle' | 'crashed'> {
    this.completedCalls = [];
    for (let callIndex = 0; ; callIndex += 1) {
      await drainMicrotasks();
      onAppIdle();
      const [call] = this.pendingCalls.splice(callOrder % (this.pendingCalls.length || 1), 1);
      if (call === undefined) {
        return 'idle';
      }
      if (callIndex === crash?.callIndex) {
        if (crash.isAfterEffect) {
          await this.runCall(call, faults).catch(() => undefined);
        }
        this.pendingCalls = [];
        return 'crashed';
      }
      await this.runCall(call, faults).then(call.resolve, call.reject);
    }
  }

  hasFailed(...names: CallName[]): boolean {
    return this.completedCalls.some(call => call.fault !== null && names.includes(call.name));
  }

  private wrapCalls<Calls extends object>(prefix: string, calls: Calls): Calls {
    const entries = Object.entries(calls).map(([methodName, method]) => [
      methodName,
      (...args: unknown[]) =>
        new Promise((resolve, reject) => {
          const name = `${prefix}${methodName}` as CallName;
          this.pendingCalls.push({ name, runEffect: () => method(...args), resolve, reject });
        }),
    ]);
    return Object.fromEntries(entries);
  }

  private findFault(name: CallName, faults: Interruption['faults']): CompletedCall['fault'] {
    if (this.isKeychainBroken && (name === 'pinStorage.read' || name === 'pinStorage.write')) {
      return 'keychainBroken';
    }
    const activeFault = faults.find(({ kind, skipCount, failureCount }) => {
      const names: CallName[] = FAULTY_CALLS[kind];
      const callCount = this.completedCalls.filter(call => names.includes(call.name)).length;
      return names.includes(name) && callCount >= skipCount && callCount < skipCount + failureCount;
    });
    return activeFault?.kind ?? null;
  }

  private async runCall(call: PendingCall, faults: Interruption['faults']): Promise<unknown> {
    const { name } = call;
    const fault = this.findFault(name, faults);
    this.completedCalls.push({ name, fault });
    if (name === 'stateStore.write') {
      this.hasLastStateWriteFailed = fault !== null;
    }
    const hasEffect = fault === null || fault === 'keychainWriteLandsThenRejects';
    const result = hasEffect ? await call.runEffect() : null;
    if (hasEffect && name === 'pinStorage.clear') {
      this.isKeychainBroken = false;
    }
    if (fault !== null && fault !== 'keychainReturnsNothing') {
      throw new Error(`${name} failed: injected fault=${fault}`);
    }
    return result;
  }
}
