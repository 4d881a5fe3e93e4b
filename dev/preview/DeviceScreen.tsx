import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { OWN_ACTIVITY, type FakeDevice } from '../device';
import { StandInScreen } from './StandInScreen';

interface DeviceScreenProps {
  device: FakeDevice;
  children: ReactNode;
}

/** Shows the app, covers it while another activity is in front, and remounts it on a restart. */
export function DeviceScreen({ device, children }: DeviceScreenProps) {
  const activity = useSyncExternalStore(device.addForegroundListener, device.getForegroundActivity);
  const [restartCount, setRestartCount] = useState(0);
  useEffect(() => device.addRestartListener(() => setRestartCount(count => count + 1)), [device]);

  const isCovered = activity.packageName !== OWN_ACTIVITY.packageName;
  return (
    <>
      <div key={restartCount} className="app" inert={isCovered} aria-hidden={isCovered}>
        {children}
      </div>
      {isCovered && <StandInScreen device={device} activity={activity} />}
    </>
  );
}
