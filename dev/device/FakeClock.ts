import type { Clock, MonotonicTime } from '../../src/shared/platform';
import { createStoredValue, type KeyValueStorage, type StoredValue } from './keyValueStorage';

const BOOT_DURATION_MS = 20_000;

/** A wall clock and a monotonic clock. Both follow `getSourceMs`, each with its own offset. */
export class FakeClock implements Clock {
  private readonly bootCount: StoredValue<number>;
  private wallOffsetMs = 0;
  private monotonicOffsetMs = 0;

  constructor(
    storage: KeyValueStorage,
    private readonly getSourceMs: () => number = () => Date.now(),
  ) {
    this.bootCount = createStoredValue(storage, 'bootCount', 0);
    this.boot();
  }

  getEpochMs(): number {
    return this.getSourceMs() + this.wallOffsetMs;
  }

  getMonotonicTime(): MonotonicTime {
    return {
      elapsedMs: this.getSourceMs() + this.monotonicOffsetMs,
      bootCount: this.bootCount.get(),
    };
  }

  moveWallClock(deltaMs: number): void {
    this.wallOffsetMs += deltaMs;
  }

  advanceMonotonicClock(durationMs: number): void {
    this.monotonicOffsetMs += durationMs;
  }

  boot(): void {
    this.bootCount.set(this.bootCount.get() + 1);
    this.monotonicOffsetMs = BOOT_DURATION_MS - this.getSourceMs();
  }
}
