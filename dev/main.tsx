import { createRoot } from 'react-dom/client';
import { App } from '../src/app';
import { createPreviewDevice } from './preview/createPreviewDevice';
import { DeviceScreen } from './preview/DeviceScreen';
import { installFontScaleControl } from './preview/fontScale';
import { PhoneFrame } from './preview/PhoneFrame';

const MAX_TABLET_WIDTH_PX = 840;

const root = createRoot(document.getElementById('root')!);
const isFrameDisabled = new URLSearchParams(location.search).get('frame') === 'none';

function startApp(): void {
  const device = createPreviewDevice();
  window.fakeDevice = device;
  window.parent.fakeDevice = device;
  installFontScaleControl();
  root.render(
    <DeviceScreen device={device}>
      <App dependencies={device.dependencies} />
    </DeviceScreen>,
  );
}

if (window.previewSeed?.isBenchmark) {
  window.startApp = startApp;
} else if (isFrameDisabled || window.innerWidth <= MAX_TABLET_WIDTH_PX) {
  startApp();
} else {
  root.render(<PhoneFrame />);
}
