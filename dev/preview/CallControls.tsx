import { useState } from 'react';
import type { CallName, FakeDevice } from '../device';
import { PanelSection } from './PanelSection';

const SLOW_CALL_DELAY_MS = 3000;
const CALL_MODES = ['Normal', 'Slow', 'Failing'] as const;

type CallMode = (typeof CALL_MODES)[number];

function getCallNames({ dependencies }: FakeDevice): string[] {
  return [
    ...Object.keys(dependencies.kioskNative).filter(name => name !== 'addListener'),
    ...Object.keys(dependencies.stateStore).map(name => `stateStore.${name}`),
    ...Object.keys(dependencies.pinStorage).map(name => `pinStorage.${name}`),
  ];
}

export function CallControls({ device }: { device: FakeDevice }) {
  const [callName, setCallName] = useState<CallName>('getInstalledApps');
  const [callModes, setCallModes] = useState<Record<string, CallMode>>({});

  function setCallMode(mode: CallMode): void {
    device.restoreCall(callName);
    if (mode === 'Slow') {
      device.delayCall(callName, SLOW_CALL_DELAY_MS);
    } else if (mode === 'Failing') {
      device.failCall(callName);
    }
    setCallModes({ ...callModes, [callName]: mode });
  }

  return (
    <PanelSection title="Native calls">
      <select
        aria-label="Call"
        value={callName}
        onChange={event => setCallName(event.target.value as CallName)}
      >
        {getCallNames(device).map(name => (
          <option key={name} value={name}>
            {name} ({callModes[name] ?? 'Normal'})
          </option>
        ))}
      </select>
      {CALL_MODES.map(mode => (
        <button
          key={mode}
          aria-pressed={mode === (callModes[callName] ?? 'Normal')}
          onClick={() => setCallMode(mode)}
        >
          {mode}
        </button>
      ))}
    </PanelSection>
  );
}
