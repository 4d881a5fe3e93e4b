import { useEffect, useReducer } from 'react';
import type { FakeDevice } from '../device';
import { AppControls } from './AppControls';
import { CallControls } from './CallControls';
import { PanelSection } from './PanelSection';

const REFRESH_INTERVAL_MS = 300;

const STATUS_FLAGS = [
  ['isDefaultHome', 'Home app'],
  ['adminActive', 'Device admin'],
  ['usageAccess', 'Usage access'],
  ['overlayPermission', 'Display over apps'],
  ['batteryUnrestricted', 'Battery unrestricted'],
  ['isDeviceOwner', 'Device owner'],
  ['hasOtherProfiles', 'Work profile'],
  ['isLowRamDevice', 'Android Go'],
] as const;

export function DevicePanel({ device }: { device: FakeDevice }) {
  // The app and the browser console also change the device, so the panel polls it.
  const [, refreshPanel] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(refreshPanel, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  const status = device.getDeviceStatus();
  return (
    <>
      <PanelSection title={`Device · watcher ${device.isWatcherRunning() ? 'running' : 'idle'}`}>
        <button onClick={device.pressHomeButton}>Home button</button>
        <button onClick={device.restartProcess}>Restart app</button>
        <button onClick={device.reboot}>Reboot</button>
      </PanelSection>
      <AppControls device={device} />
      <PanelSection title="Permissions and status">
        {STATUS_FLAGS.map(([flag, label]) => (
          <label key={flag}>
            <input
              type="checkbox"
              checked={status[flag]}
              onChange={event => {
                device.setDeviceStatus({ [flag]: event.target.checked });
                refreshPanel();
              }}
            />
            {label}
          </label>
        ))}
      </PanelSection>
      <CallControls device={device} />
    </>
  );
}
