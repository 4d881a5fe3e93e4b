// Writes the paths of the icons in use, so that the icon sets stay out of the bundle.
import { writeFileSync } from 'node:fs';
import { icons as controlSet } from '@iconify-json/pixelarticons';
import { icons as illustrationSet } from '@iconify-json/streamline-pixel';

const OUTPUT_FILE = new URL('../src/shared/ui/glyphPaths.json', import.meta.url);

const CONTROLS = {
  back: 'arrow-left',
  backspace: 'delete',
  call: 'phone',
  check: 'check',
  chevron: 'chevron-right',
  close: 'close',
  dragHandle: 'menu',
  info: 'info-box',
  locked: 'lock',
  minus: 'minus',
  plus: 'plus',
  search: 'search',
  unlocked: 'unlock',
  warning: 'warning-diamond',
  wifi: 'wifi',
};

const ILLUSTRATIONS = {
  about: 'interface-essential-information-circle-2',
  apps: 'coding-apps-websites-module',
  arrange: 'interface-essential-move',
  browser: 'interface-essential-global-public',
  camera: 'photography-camera-1',
  caution: 'interface-essential-alert-caution',
  crown: 'interface-essential-crown',
  dialer: 'vintage-phone',
  done: 'business-product-check',
  exit: 'interface-essential-signout-logout',
  export: 'internet-network-upload',
  fileError: 'interface-essential-file-error',
  gallery: 'photography-photo-image',
  home: 'interface-essential-home-1',
  import: 'internet-network-download',
  key: 'interface-essential-key',
  language: 'interface-essential-translate',
  noResults: 'interface-essential-search-remove',
  padlock: 'interface-essential-lock',
  palette: 'design-color-painting-palette',
  recovery: 'interface-essential-protect-rubber-ring',
  settings: 'interface-essential-setting-cog',
  shield: 'interface-essential-lock-shield',
  signal: 'interface-essential-wifi-feed',
  sms: 'interface-essential-message',
  stop: 'interface-essential-stop-sign-1',
  stopwatch: 'interface-essential-stopwatch',
  store: 'shopping-shipping-shop',
};

function extractGlyphs(iconSet, iconNames) {
  return Object.entries(iconNames).map(([glyphName, iconName]) => {
    const paths = [...iconSet.icons[iconName].body.matchAll(/ d="([^"]+)"/g)];
    return [glyphName, { gridSize: iconSet.width, paths: paths.map(match => match[1]) }];
  });
}

const glyphs = Object.fromEntries([
  ...extractGlyphs(controlSet, CONTROLS),
  ...extractGlyphs(illustrationSet, ILLUSTRATIONS),
]);
writeFileSync(OUTPUT_FILE, `${JSON.stringify(glyphs, null, 2)}\n`);
