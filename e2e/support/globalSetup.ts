import { findChromium } from './launchChromium';
import { startPreviewServer, type PreviewServer } from './previewServer';

declare global {
  var previewServer: PreviewServer | undefined;
}

/** Builds and serves the preview, unless `PREVIEW_URL` names one that is already running. */
export default async function setUpPreview(): Promise<void> {
  // Reports a missing browser once, before the build.
  findChromium();
  if (process.env.PREVIEW_URL === undefined) {
    globalThis.previewServer = await startPreviewServer();
    process.env.PREVIEW_URL = globalThis.previewServer.url;
  }
}
