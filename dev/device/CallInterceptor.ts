import type { KioskNative, PinStorage, Store } from '../../src/shared/platform';

/** `savePolicy` is the step of `startWatcher` that writes the policy file. It can only fail. */
export type CallName =
  | Exclude<keyof KioskNative, 'addListener'>
  | `stateStore.${keyof Store}`
  | `pinStorage.${keyof PinStorage}`
  | 'savePolicy';

export interface CallRecord {
  name: CallName;
  args: unknown[];
}

/** Bounds the log, so that it does not show as heap growth in a long benchmark. */
const MAX_CALL_LOG_LENGTH = 1000;

/** Logs the app's calls and injects failures and delays into them. */
export class CallInterceptor {
  readonly callLog: CallRecord[] = [];
  private readonly failingCalls = new Set<CallName>();
  private readonly delaysMs = new Map<CallName, number>();
  private readonly pendingTimers = new Set<ReturnType<typeof setTimeout>>();

  failCall(name: CallName): void {
    this.failingCalls.add(name);
  }

  delayCall(name: CallName, delayMs: number): void {
    this.delaysMs.set(name, delayMs);
  }

  restoreCall(name: CallName): void {
    this.failingCalls.delete(name);
    this.delaysMs.delete(name);
  }

  throwIfFailing(name: CallName): void {
    if (this.failingCalls.has(name)) {
      throw new Error(`${name} failed: injected failure`);
    }
  }

  /** Delayed calls of a terminated process never take effect and never settle. */
  cancelPendingCalls(): void {
    this.pendingTimers.forEach(timer => clearTimeout(timer));
    this.pendingTimers.clear();
  }

  /** A failing call has no effect. A delayed call takes effect after its delay. */
  wrapCall<Args extends unknown[], Result>(
    name: CallName,
    implementation: (...args: Args) => Result | Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return async (...args) => {
      this.recordCall({ name, args });
      const delayMs = this.delaysMs.get(name);
      if (delayMs !== undefined) {
        await this.waitForTimeout(delayMs);
      }
      this.throwIfFailing(name);
      return implementation(...args);
    };
  }

  private recordCall(record: CallRecord): void {
    this.callLog.push(record);
    if (this.callLog.length > MAX_CALL_LOG_LENGTH) {
      this.callLog.shift();
    }
  }

  private waitForTimeout(delayMs: number): Promise<void> {
    return new Promise(resolve => {
      const timer = setTimeout(() => {
        this.pendingTimers.delete(timer);
        resolve();
      }, delayMs);
      this.pendingTimers.add(timer);
    });
  }
}
