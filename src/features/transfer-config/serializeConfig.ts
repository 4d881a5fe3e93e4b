import { selectAllowances, selectAllowedApps } from '../../entities/allowed-app';
import { selectFeatures } from '../../entities/device-feature';
import { selectPreferences } from '../../entities/kiosk-settings';
import { CONFIG_FORMAT, CONFIG_VERSION, type KioskConfig } from './configSchema';

export const CONFIG_FILE_NAME = 'pinfold-config.json';

/**
 * Import takes a literal U+FFFD for a wrong encoding, and can take a curly quote for the end of a
 * string. Editors turn U+2028 and U+2029 into line breaks.
 */
const ESCAPED_CHARACTERS = /[\uFFFD\u2028\u2029“”„]/g;

/** Leaves out the features' packages, which each device resolves for itself. */
export function buildConfig(state: RootState): KioskConfig {
  return {
    format: CONFIG_FORMAT,
    version: CONFIG_VERSION,
    apps: selectAllowedApps(state).map(({ packageName, label }) => ({ packageName, label })),
    allowedWithoutTile: selectAllowances(state),
    features: Object.fromEntries(
      selectFeatures(state).map(feature => [feature.id, feature.allowed]),
    ) as KioskConfig['features'],
    preferences: selectPreferences(state),
  };
}

export function serializeConfig(config: KioskConfig): string {
  const json = JSON.stringify(config, null, 2).replace(
    ESCAPED_CHARACTERS,
    character => `\\u${character.charCodeAt(0).toString(16)}`,
  );
  return `${json}\n`;
}
