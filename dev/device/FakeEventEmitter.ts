import type { KioskEvents, Unsubscribe } from '../../src/shared/platform';

type Listener<EventName extends keyof KioskEvents> = (event: KioskEvents[EventName]) => void;
type Subscriptions = { [EventName in keyof KioskEvents]: Set<{ listener: Listener<EventName> }> };

/** Delivers events synchronously, in subscription order. */
export class FakeEventEmitter {
  private readonly subscriptions: Subscriptions = {
    foreground: new Set(),
    packageChanged: new Set(),
    visibilityChanged: new Set(),
    homeRequested: new Set(),
  };

  addListener<EventName extends keyof KioskEvents>(
    eventName: EventName,
    listener: Listener<EventName>,
  ): Unsubscribe {
    const subscription = { listener };
    this.subscriptions[eventName].add(subscription);
    return () => {
      this.subscriptions[eventName].delete(subscription);
    };
  }

  emit<EventName extends keyof KioskEvents>(
    eventName: EventName,
    event: KioskEvents[EventName],
  ): void {
    for (const { listener } of Array.from(this.subscriptions[eventName])) {
      listener(event);
    }
  }

  getListenerCount(): number {
    return Object.values(this.subscriptions).reduce((total, { size }) => total + size, 0);
  }

  removeAllListeners(): void {
    Object.values(this.subscriptions).forEach(subscriptions => subscriptions.clear());
  }
}
