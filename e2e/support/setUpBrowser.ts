import type { Browser, Page } from 'playwright-core';
import { launchChromium } from './launchChromium';
import { openPreview, type PreviewOptions, type PreviewSession } from './openPreview';

/**
 * Registers the Jest hooks of a test file and returns its function for opening a page.
 * A page closes after its test, and an uncaught page error fails that test.
 */
export function setUpBrowser(): (options?: PreviewOptions) => Promise<Page> {
  let browser: Browser;
  const sessions: PreviewSession[] = [];

  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(() => Promise.all(sessions.splice(0).map(session => session.close())));
  afterAll(() => browser?.close());

  return async options => {
    const session = await openPreview(browser, options);
    sessions.push(session);
    return session.page;
  };
}
