import { isBrowserTabClass } from '..';

describe('isBrowserTabClass', () => {
  it.each([
    'org.chromium.chrome.browser.customtabs.CustomTabActivity',
    'org.chromium.chrome.browser.webapps.WebappActivity',
    'org.chromium.chrome.browser.webapps.SameTaskWebApkActivity',
    'org.mozilla.fenix.customtabs.ExternalAppBrowserActivity',
  ])('is true for %s', className => {
    expect(isBrowserTabClass(className)).toBe(true);
  });

  it.each(['org.example.notes.TabActivity', null])('is false for %s', className => {
    expect(isBrowserTabClass(className)).toBe(false);
  });
});
