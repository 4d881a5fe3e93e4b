import type { DeviceStatus } from '../../src/shared/platform';
import { OWN_ACTIVITY, STOCK_HOME_ACTIVITY, type Activity } from './activities';
import type { CallName } from './CallInterceptor';
import type { DeviceServices } from './createDeviceServices';
import type { PickedDocument } from './FakeDocumentPicker';
import type { FakePackage } from './FakePackage';

export interface ActivityQuery {
  packageName: string;
  /** Default: the package's launcher activity, or null if it has none. */
  className?: string | null;
}

/** What a user or the system does to the device. Events are emitted before a control returns. */
export function createDeviceControls(services: DeviceServices) {
  const { activityManager, clock, emitter, interceptor, packageManager, status, watcher } =
    services;
  const restartListeners = new Set<() => void>();

  function resolveActivity({ packageName, className }: ActivityQuery): Activity {
    return {
      packageName,
      className:
        className === undefined ? packageManager.findLauncherClassName(packageName) : className,
    };
  }

  function restartProcess(): void {
    emitter.removeAllListeners();
    interceptor.cancelPendingCalls();
    watcher.restart();
    services.appWindow.isSecure = false;
    restartListeners.forEach(listener => listener());
  }

  return {
    /** Resumes an activity, as a notification or another app would. */
    emitForegroundEvent(query: ActivityQuery): void {
      activityManager.resumeActivity(resolveActivity(query));
    },
    /** Repeats a block with `isStillVisible`, as in split screen. */
    emitStillVisibleBlock: (query: ActivityQuery) => watcher.repeatBlock(resolveActivity(query)),

    installApp(entry: FakePackage): void {
      packageManager.installPackage(entry);
      emitter.emit('packageChanged', { packageName: entry.packageName });
    },
    uninstallApp(packageName: string): void {
      packageManager.uninstallPackage(packageName);
      emitter.emit('packageChanged', { packageName });
      if (activityManager.foregroundActivity.packageName === packageName) {
        activityManager.resumeApp();
      }
    },
    /** Changes the status while Pinfold is paused, then returns to Pinfold. */
    setDeviceStatus(changes: Partial<DeviceStatus>): void {
      activityManager.pauseApp();
      status.update(changes);
      activityManager.resumeApp();
    },

    /** Opens the stock launcher unless Pinfold is the home app. */
    pressHomeButton(): void {
      if (status.get().isDefaultHome) {
        activityManager.deliverHomeIntent('homeButton');
      } else {
        activityManager.resumeActivity(STOCK_HOME_ACTIVITY);
      }
    },
    openFromAppIcon: () => activityManager.deliverHomeIntent('appIcon'),
    /** Pauses Pinfold without resuming another activity, as turning the screen off does. */
    leaveApp: () => activityManager.pauseApp(),
    returnToApp: () => activityManager.resumeApp(),

    failCall: (name: CallName) => interceptor.failCall(name),
    delayCall: (name: CallName, delayMs: number) => interceptor.delayCall(name, delayMs),
    restoreCall: (name: CallName) => interceptor.restoreCall(name),
    clearCallLog(): void {
      interceptor.callLog.length = 0;
    },

    moveWallClock: (deltaMs: number) => clock.moveWallClock(deltaMs),
    advanceMonotonicClock: (durationMs: number) => clock.advanceMonotonicClock(durationMs),
    /** Advances both clocks and runs no timer, as deep sleep does. */
    advanceTime(durationMs: number): void {
      clock.moveWallClock(durationMs);
      clock.advanceMonotonicClock(durationMs);
    },

    /** Drops listeners, delayed calls and recent blocks. The caller mounts the app again. */
    restartProcess,
    /** Restarts the process in a new boot, with Pinfold in front. */
    reboot(): void {
      clock.boot();
      restartProcess();
      activityManager.resumeActivity(OWN_ACTIVITY);
    },
    addRestartListener(listener: () => void): () => void {
      restartListeners.add(listener);
      return () => {
        restartListeners.delete(listener);
      };
    },

    setNextDocument(nextDocument: PickedDocument): void {
      services.documentPicker.nextDocument = nextDocument;
    },
    setStateText: (text: string | null) => services.stateStore.file.set(text),
    setPinRecordText: (text: string | null) => services.pinStorage.entry.set(text),
  };
}
