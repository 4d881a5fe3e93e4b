import type { Activity, FakeDevice } from '../device';
import { SYSTEM_SCREEN_CONTENTS } from './systemScreens';

interface StandInScreenProps {
  device: FakeDevice;
  activity: Activity;
}

/** Stands in for another app or a system screen. */
export function StandInScreen({ device, activity }: StandInScreenProps) {
  const [app] = device.getInstalledApps({ packageNames: [activity.packageName] });
  const systemScreen = device.getSystemScreen();
  const content = systemScreen && SYSTEM_SCREEN_CONTENTS[systemScreen];
  const title = content?.title ?? app?.label ?? activity.packageName;

  return (
    <section className="stand-in" aria-label={title} data-testid="stand-in-screen">
      <div className="stand-in-content">
        {app && <img src={`data:image/png;base64,${app.iconBase64}`} alt="" />}
        <h1>{title}</h1>
        <p>
          {content ? 'Android shows this screen on a phone.' : 'This app opens here on a phone.'}
        </p>
        {Object.entries(content?.actions ?? {}).map(([label, changes]) => (
          <button key={label} className="primary" onClick={() => device.setDeviceStatus(changes)}>
            {label}
          </button>
        ))}
      </div>
      <nav>
        <button onClick={device.returnToApp}>Back</button>
        <button onClick={device.pressHomeButton}>Home</button>
      </nav>
    </section>
  );
}
