/** Renders the fake device's app icons: a white Pixelarticons glyph on a rounded square. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { icons } from '@iconify-json/pixelarticons';
import { launchChromium } from '../e2e/support/launchChromium';

const OUTPUT_PATH = path.join(__dirname, '../dev/device/fixtures/appIcons.json');
const ICON_SIZE_PX = 144;

const ICON_STYLES: Record<string, [glyphName: string, color: string]> = {
  generic: ['android', '#5F7D6B'],
  'org.pinfold.launcher': ['lock', '#1C2420'],
  'org.example.calculator': ['calculator', '#4A5568'],
  'org.example.notes': ['sticky-note-text', '#E39B12'],
  'org.example.maps': ['map', '#2E9E4B'],
  'org.example.browser': ['globe', '#EE6629'],
  'org.example.visits': ['heart', '#0B7B73'],
  'org.example.surveys': ['clipboard-note', '#2F6FDF'],
  'org.example.training': ['teach', '#7B4DDA'],
  'org.example.stock': ['package', '#D9485F'],
  'org.example.contacts': ['user', '#1591C4'],
  'org.example.games': ['gamepad', '#B5317F'],
  'org.example.library': ['book-open', '#8A5A34'],
  'org.example.weather': ['cloud-sun', '#2A9BE0'],
  'org.example.music': ['music', '#E0446E'],
  'org.example.radio': ['radio-tower', '#C2571A'],
  'org.example.podcasts': ['headphone', '#8E3FBF'],
  'org.example.news': ['article', '#34495E'],
  'org.example.wallet': ['wallet', '#1E8A5A'],
  'org.example.translate': ['languages', '#3F63C8'],
  'org.example.recorder': ['mic', '#D13B35'],
  'org.example.tasks': ['checkbox-on', '#4B54D6'],
  'org.example.drawing': ['brush', '#E2703A'],
  'org.example.chess': ['chess', '#5C4A3D'],
  'org.example.bustimes': ['bus', '#C7850A'],
  'org.example.flashlight': ['zap', '#6B5BD2'],
  'org.example.labresults': ['test-tube', '#0E8FA0'],
  'org.example.vaccinationregister': ['shield', '#5B9A28'],
  'org.example.chat': ['comment-text', '#1FA463'],
  'org.example.scanner': ['scan-barcode', '#2B6777'],
  'com.google.android.GoogleCamera': ['camera', '#3C4043'],
  'com.android.settings': ['settings-cog', '#607D8B'],
  'com.google.android.dialer': ['phone', '#1A73E8'],
  'com.google.android.apps.messaging': ['message-text', '#2B7DE0'],
  'com.google.android.apps.photos': ['image', '#E8710A'],
  'com.android.chrome': ['google-chrome', '#DB4437'],
  'com.android.vending': ['play', '#01875F'],
  'com.google.android.deskclock': ['clock', '#3949AB'],
  'com.google.android.calendar': ['calendar', '#4285F4'],
  'com.google.android.gm': ['mail', '#C5221F'],
  'com.google.android.youtube': ['youtube', '#E62117'],
  'com.google.android.apps.nbu.files': ['folder', '#188038'],
  'com.google.android.apps.nexuslauncher': ['home', '#546E9A'],
  'com.samsung.android.service.aircommand': ['pencil', '#6A5ACD'],
};

function createIconSvg(glyphName: string, color: string): string {
  const glyph = icons.icons[glyphName];
  if (glyph === undefined) {
    throw new Error(`createIconSvg failed: no Pixelarticons glyph for glyphName=${glyphName}`);
  }
  return `<svg width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}" viewBox="-6 -6 36 36" color="#fff">
    <rect x="-6" y="-6" width="36" height="36" rx="10" fill="${color}"/>${glyph.body}</svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: ICON_SIZE_PX, height: ICON_SIZE_PX } });
    const iconsByPackageName: Record<string, string> = {};
    for (const [packageName, [glyphName, color]] of Object.entries(ICON_STYLES)) {
      await page.setContent(`<body style="margin:0">${createIconSvg(glyphName, color)}</body>`);
      const png = await page.screenshot({ omitBackground: true });
      iconsByPackageName[packageName] = png.toString('base64');
    }
    await writeFile(OUTPUT_PATH, `${JSON.stringify(iconsByPackageName, null, 2)}\n`);
  } finally {
    await browser.close();
  }
}

void generateIcons();
