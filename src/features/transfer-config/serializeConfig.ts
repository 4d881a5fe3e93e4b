import { selectAllowances, selectAllowedApps } from '../../entities/allowed-app';
import { selectFeatures } from '../../entities/device-feature';
import { selectPreferences } from '../../entities/kiosk-settings';
import { CONFIG_FORMAT, CONFIG_VERSION, type KioskConfig } from './configSchema';

export const CONFIG_FILE_NAME = 'pinfold-config.json';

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
  // Import treats a literal U+FFFD as a wrong encoding, so a label that has one is escaped.
  return `${JSON.stringify(config, null, 2).replaceAll('\uFFFD', '\\ufffd')}\n`;
}
