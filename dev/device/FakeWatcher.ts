import type { BlockRecord, Clock, EnforcementPolicy } from '../../src/shared/platform';
import { OWN_ACTIVITY, type Activity } from './activities';
import type { CallInterceptor } from './CallInterceptor';
import type { FakeActivityManager } from './FakeActivityManager';
import type { FakeDeviceStatus } from './FakeDeviceStatus';
import type { FakeEventEmitter } from './FakeEventEmitter';
import type { FakePackageManager } from './FakePackageManager';
import { createStoredValue, type KeyValueStorage, type StoredValue } from './keyValueStorage';
import { findMatchingRule } from './matchPolicy';

/** `BLOCK_LOG_CAPACITY` in BlockLog.kt. */
const MAX_RECENT_BLOCK_COUNT = 500;

interface WatcherServices {
  activityManager: FakeActivityManager;
  clock: Clock;
  emitter: FakeEventEmitter;
  interceptor: CallInterceptor;
  packageManager: FakePackageManager;
  status: FakeDeviceStatus;
}

/** The foreground service, without its polling delay. */
export class FakeWatcher {
  readonly savedPolicy: StoredValue<EnforcementPolicy | null>;
  private activePolicy: EnforcementPolicy | null;
  private blocks: (Activity & { timestamp: number; elapsedMs: number })[] = [];

  constructor(
    storage: KeyValueStorage,
    private readonly services: WatcherServices,
  ) {
    this.savedPolicy = createStoredValue<EnforcementPolicy | null>(storage, 'policy', null);
    this.activePolicy = this.savedPolicy.get();
    services.activityManager.addResumeListener(activity => this.handleActivity(activity));
  }

  isRunning(): boolean {
    return this.activePolicy !== null;
  }

  start(policy: EnforcementPolicy): void {
    const { activityManager, interceptor } = this.services;
    this.activePolicy = policy;
    if (this.getAction(activityManager.foregroundActivity) !== 'allow') {
      this.handleActivity(activityManager.foregroundActivity);
    }
    interceptor.throwIfFailing('savePolicy');
    this.savedPolicy.set(policy);
  }

  stop(): void {
    this.activePolicy = null;
    this.savedPolicy.set(null);
    this.services.status.update({ hasWatcherStopped: false });
  }

  /** Loses the process memory and resumes from the saved policy. */
  restart(): void {
    this.blocks = [];
    this.activePolicy = this.savedPolicy.get();
  }

  getRecentBlocks(): BlockRecord[] {
    const currentElapsedMs = this.services.clock.getMonotonicTime().elapsedMs;
    return this.blocks.map(({ elapsedMs, ...block }) => ({
      ...block,
      ageMs: currentElapsedMs - elapsedMs,
    }));
  }

  /** Repeats the block of an activity that stays visible beside Pinfold. */
  repeatBlock(activity: Activity): void {
    if (this.isEnforcing() && this.getAction(activity) === 'block') {
      this.emitForeground(activity, { isBlocked: true, isStillVisible: true });
    }
  }

  private isEnforcing(): boolean {
    return this.isRunning() && this.services.status.get().usageAccess;
  }

  private handleActivity(activity: Activity): void {
    if (!this.isEnforcing()) {
      return;
    }
    const action = this.getAction(activity);
    if (action === 'block') {
      this.recordBlock(activity);
    }
    this.emitForeground(activity, { isBlocked: action === 'block', isStillVisible: false });
    if (action !== 'allow') {
      this.returnHome();
    }
  }

  private getAction(activity: Activity): 'allow' | 'returnHome' | 'block' {
    if (this.activePolicy === null || activity.packageName === OWN_ACTIVITY.packageName) {
      return 'allow';
    }
    const entry = this.services.packageManager.findPackage(activity.packageName);
    const isSystem = entry?.isSystem ?? false;
    return findMatchingRule(this.activePolicy, { ...activity, isSystem })?.action ?? 'block';
  }

  private recordBlock(activity: Activity): void {
    const { clock } = this.services;
    const { elapsedMs } = clock.getMonotonicTime();
    const block = { ...activity, timestamp: clock.getEpochMs(), elapsedMs };
    this.blocks = [...this.blocks, block].slice(-MAX_RECENT_BLOCK_COUNT);
  }

  private emitForeground(
    activity: Activity,
    flags: { isBlocked: boolean; isStillVisible: boolean },
  ): void {
    const { clock, emitter } = this.services;
    emitter.emit('foreground', { ...activity, ...flags, timestamp: clock.getEpochMs() });
  }

  private returnHome(): void {
    const { activityManager, status } = this.services;
    const isPermitted = status.canStartActivityFromBackground();
    status.update({ hasReturnHomeFailed: !isPermitted });
    if (isPermitted) {
      activityManager.resumeApp();
    }
  }
}
