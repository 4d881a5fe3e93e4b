const BROWSER_TAB_CLASS_PATTERN = /CustomTab|ExternalAppBrowser|WebappActivity|WebApkActivity/i;

/** True for a browser activity that shows a page for another app, such as a Custom Tab. */
export function isBrowserTabClass(className: string | null): boolean {
  return className !== null && BROWSER_TAB_CLASS_PATTERN.test(className);
}
