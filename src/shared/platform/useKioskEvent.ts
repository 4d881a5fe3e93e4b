import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from './DependenciesContext';
import type { KioskEvents } from './kioskNativeTypes';

export function useKioskEvent<EventName extends keyof KioskEvents>(
  eventName: EventName,
  listener: (event: KioskEvents[EventName]) => void,
): void {
  const { kioskNative } = useDependencies();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => kioskNative.addListener(eventName, event => handleEvent(event)),
    [kioskNative, eventName],
  );
}
