import { useState, type CSSProperties } from 'react';
import type { FakeDevice } from '../device';
import { DevicePanel } from './DevicePanel';
import { PanelSection } from './PanelSection';
import { SCENARIOS, takeScenarioName } from './scenarios';

const SCREEN_SIZES: Record<string, CSSProperties> = {
  Phone: { width: 360, height: 760 },
  Small: { width: 320, height: 568 },
  Landscape: { width: 760, height: 360 },
};

function getFrameUrl(): string {
  const scenarioName = takeScenarioName();
  return scenarioName === null ? '?frame=none' : `?frame=none&scenario=${scenarioName}`;
}

/** Runs the app in an iframe, so that its window dimensions and modals are those of a phone. */
export function PhoneFrame() {
  const [frameUrl] = useState(getFrameUrl);
  const [sizeName, setSizeName] = useState('Phone');
  const [device, setDevice] = useState<FakeDevice>();

  return (
    <main className="preview">
      <iframe
        title="Pinfold"
        src={frameUrl}
        style={SCREEN_SIZES[sizeName]}
        onLoad={() => setDevice(window.fakeDevice)}
      />
      <aside className="panel" aria-label="Device panel">
        <header>
          <h1>Pinfold preview</h1>
          <p>The real app on a simulated phone. A reload is a reboot.</p>
        </header>
        <PanelSection title="Start over">
          {Object.keys(SCENARIOS).map(name => (
            <button key={name} onClick={() => location.assign(`?scenario=${name}`)}>
              {name}
            </button>
          ))}
        </PanelSection>
        <PanelSection title="Screen">
          {Object.keys(SCREEN_SIZES).map(name => (
            <button key={name} aria-pressed={name === sizeName} onClick={() => setSizeName(name)}>
              {name}
            </button>
          ))}
        </PanelSection>
        {device && <DevicePanel device={device} />}
      </aside>
    </main>
  );
}
