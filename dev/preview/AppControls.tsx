import { useState } from 'react';
import { BROWSER, OWN_ACTIVITY, PHONE_PACKAGES, type FakeDevice } from '../device';
import { PanelSection } from './PanelSection';

const NEW_APP = { packageName: 'org.example.puzzle', label: 'Puzzle', isSystem: false };

const SELECTABLE_PACKAGES = [...PHONE_PACKAGES, NEW_APP]
  .filter(({ packageName }) => packageName !== OWN_ACTIVITY.packageName)
  .sort((first, second) => first.label.localeCompare(second.label));

export function AppControls({ device }: { device: FakeDevice }) {
  const [packageName, setPackageName] = useState(BROWSER.packageName);
  const selectedPackage = SELECTABLE_PACKAGES.find(entry => entry.packageName === packageName)!;
  const isInstalled = device.getInstalledApps({ packageNames: [packageName] }).length > 0;

  return (
    <PanelSection title="Apps">
      <select
        aria-label="App"
        value={packageName}
        onChange={event => setPackageName(event.target.value)}
      >
        {SELECTABLE_PACKAGES.map(entry => (
          <option key={entry.packageName} value={entry.packageName}>
            {entry.label}
          </option>
        ))}
      </select>
      <button
        className="primary"
        disabled={!isInstalled}
        onClick={() => device.emitForegroundEvent({ packageName })}
      >
        Open
      </button>
      <button disabled={!isInstalled} onClick={() => device.emitStillVisibleBlock({ packageName })}>
        Split screen
      </button>
      {isInstalled ? (
        <button onClick={() => device.uninstallApp(packageName)}>Uninstall</button>
      ) : (
        <button onClick={() => device.installApp(selectedPackage)}>Install</button>
      )}
    </PanelSection>
  );
}
