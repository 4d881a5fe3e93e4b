// Pictures every screen and state, in light and dark, into build/screenshots.
// Options: --only <name pattern> --locale <tag> --viewport <name> --font-scale <factor> --docs
import { parseArgs } from 'node:util';
import {
  EDITOR_STATES,
  getPreviewOptions,
  HOME_STATES,
  openScreenState,
  PIN_STATES,
  setFontScale,
  SETUP_STATES,
  type ScreenState,
} from '../e2e/gallery';
import { launchChromium, openPreview, startPreviewServer, VIEWPORTS } from '../e2e/support';

/** With --docs, only these are captured, into docs/screenshots. */
const DOCS_FILE_NAMES = [
  'allowed-apps-dark',
  'appearance-light',
  'block-dark',
  'home-locked-light',
  'pin-pad-wrong-light',
  'settings-dark',
  'setup-light',
];

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    locale: { type: 'string', default: 'en-GB' },
    viewport: { type: 'string', default: 'phone' },
    'font-scale': { type: 'string', default: '1' },
    docs: { type: 'boolean', default: false },
  },
});

async function captureScreenshots(): Promise<void> {
  const viewport = VIEWPORTS[options.viewport as keyof typeof VIEWPORTS];
  if (viewport === undefined) {
    throw new Error(`viewport=${options.viewport} is not one of ${Object.keys(VIEWPORTS)}`);
  }
  const outputDirectory = options.docs ? 'docs/screenshots' : 'build/screenshots';
  const namePattern = new RegExp(options.only);
  const states = [...HOME_STATES, ...PIN_STATES, ...SETUP_STATES, ...EDITOR_STATES].filter(state =>
    namePattern.test(state.name),
  );
  const [server, browser] = await Promise.all([startPreviewServer(), launchChromium()]);

  async function captureState(state: ScreenState, colorScheme: 'light' | 'dark'): Promise<void> {
    const fileName = `${state.name}-${colorScheme}`;
    if (options.docs && !DOCS_FILE_NAMES.includes(fileName)) {
      return;
    }
    const { page, close } = await openPreview(browser, {
      ...getPreviewOptions(state, options.locale),
      url: server.url,
      viewport,
      colorScheme,
      deviceScaleFactor: 2,
    });
    await openScreenState(page, state, options.locale);
    await setFontScale(page, Number(options['font-scale']));
    await page.screenshot({ path: `${outputDirectory}/${fileName}.png` });
    await close();
  }

  try {
    for (const state of states) {
      await Promise.all([captureState(state, 'light'), captureState(state, 'dark')]);
    }
    console.log(`Wrote the screenshots to ${outputDirectory}`);
  } finally {
    await Promise.all([browser.close(), server.close()]);
  }
}

void captureScreenshots();
