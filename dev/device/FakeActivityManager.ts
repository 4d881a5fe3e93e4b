import type { KioskEvents } from '../../src/shared/platform';
import {
  OWN_ACTIVITY,
  SYSTEM_SCREEN_ACTIVITIES,
  type Activity,
  type SystemScreen,
} from './activities';
import type { FakeEventEmitter } from './FakeEventEmitter';

/** Tracks the one resumed activity and emits Pinfold's lifecycle events. */
export class FakeActivityManager {
  foregroundActivity: Activity = OWN_ACTIVITY;
  systemScreen: SystemScreen | null = null;
  isAppVisible = true;
  private readonly resumeListeners = new Set<(activity: Activity) => void>();

  constructor(private readonly emitter: FakeEventEmitter) {}

  addResumeListener(listener: (activity: Activity) => void): () => void {
    this.resumeListeners.add(listener);
    return () => {
      this.resumeListeners.delete(listener);
    };
  }

  resumeActivity(activity: Activity, systemScreen: SystemScreen | null = null): void {
    this.foregroundActivity = activity;
    this.systemScreen = systemScreen;
    this.setAppVisible(activity.packageName === OWN_ACTIVITY.packageName);
    this.resumeListeners.forEach(listener => listener(activity));
  }

  openSystemScreen(systemScreen: SystemScreen): void {
    this.resumeActivity(SYSTEM_SCREEN_ACTIVITIES[systemScreen], systemScreen);
  }

  pauseApp(): void {
    this.setAppVisible(false);
  }

  resumeApp(): void {
    if (!this.isAppVisible) {
      this.resumeActivity(OWN_ACTIVITY);
    }
  }

  /** Android pauses an activity before it delivers a new intent, and resumes it afterwards. */
  deliverHomeIntent(source: KioskEvents['homeRequested']['source']): void {
    this.pauseApp();
    this.emitter.emit('homeRequested', { source });
    this.resumeApp();
  }

  private setAppVisible(isVisible: boolean): void {
    if (this.isAppVisible !== isVisible) {
      this.isAppVisible = isVisible;
      this.emitter.emit('visibilityChanged', { isVisible });
    }
  }
}
