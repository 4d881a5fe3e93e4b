import { createKioskNative } from '../createKioskNative';
import type { Spec } from '../NativeKiosk';

function createAdapter(nativeModule: Partial<Record<keyof Spec, unknown>>) {
  return createKioskNative(nativeModule as Spec);
}

function createEmitter() {
  const listeners = new Set<(event: object) => void>();
  return {
    emitEvent: (event: object) => listeners.forEach(listener => listener(event)),
    subscribe: (listener: (event: object) => void) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}

describe('getInstalledApps', () => {
  it('requests icons by default', async () => {
    const getInstalledApps = jest.fn().mockResolvedValue([]);

    await createAdapter({ getInstalledApps }).getInstalledApps();

    expect(getInstalledApps).toHaveBeenCalledWith({ includeIcons: true });
  });

  it('passes an explicit query unchanged', async () => {
    const getInstalledApps = jest.fn().mockResolvedValue([]);
    const query = { packageNames: ['org.example.notes'], includeIcons: false };

    await createAdapter({ getInstalledApps }).getInstalledApps(query);

    expect(getInstalledApps).toHaveBeenCalledWith(query);
  });
});

describe('addListener', () => {
  it('delivers the events of the named emitter', () => {
    const emitter = createEmitter();
    const listener = jest.fn();
    createAdapter({ onHomeRequested: emitter.subscribe }).addListener('homeRequested', listener);

    emitter.emitEvent({ source: 'homeButton' });

    expect(listener).toHaveBeenCalledWith({ source: 'homeButton' });
  });

  it('delivers nothing after unsubscribing', () => {
    const emitter = createEmitter();
    const listener = jest.fn();
    const adapter = createAdapter({ onHomeRequested: emitter.subscribe });
    const unsubscribe = adapter.addListener('homeRequested', listener);

    unsubscribe();
    emitter.emitEvent({ source: 'homeButton' });

    expect(listener).not.toHaveBeenCalled();
  });
});
