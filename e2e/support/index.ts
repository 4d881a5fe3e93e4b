export { AppDriver } from './AppDriver';
export { SCENARIOS } from '../../dev/preview/scenarios';
export { findChromium, launchChromium } from './launchChromium';
export { openPreview, VIEWPORTS, type PreviewOptions, type PreviewSession } from './openPreview';
export { startPreviewServer, type PreviewServer } from './previewServer';
export { setUpBrowser } from './setUpBrowser';
