import { setAllowances, setAllowedApps } from '../../entities/allowed-app';
import { resolveDevicePackages, setFeaturesAllowed } from '../../entities/device-feature';
import { clearDraft, updatePreferences } from '../../entities/kiosk-settings';
import { logError } from '../../shared/lib';
import type { AppThunk } from '../../shared/state';
import type { ConfigError } from './configError';
import { MAX_CONFIG_BYTES, type KioskConfig } from './configSchema';
import { diffConfigs, type ConfigChanges } from './diffConfigs';
import { parseConfig } from './parseConfig';
import { buildConfig, CONFIG_FILE_NAME, serializeConfig } from './serializeConfig';

export function exportConfig(): AppThunk<'saved' | 'cancelled' | 'failed'> {
  return async (_dispatch, getState, { kioskNative }) => {
    try {
      const text = serializeConfig(buildConfig(getState()));
      return (await kioskNative.saveDocument(CONFIG_FILE_NAME, text)) ? 'saved' : 'cancelled';
    } catch (error) {
      logError('saveDocument', error);
      return 'failed';
    }
  };
}

export interface ConfigReview {
  config: KioskConfig;
  changes: ConfigChanges;
  /** The labels of the file's apps that this device lacks. */
  missingLabels: string[];
}

export type ConfigPick = { review: ConfigReview } | { error: ConfigError } | 'cancelled';

function reviewConfig(config: KioskConfig): AppThunk<ConfigReview> {
  return async (_dispatch, getState, { kioskNative }) => {
    const installedApps = await kioskNative.getInstalledApps({
      packageNames: config.apps.map(app => app.packageName),
      includeIcons: false,
    });
    const installedNames = new Set(installedApps.map(app => app.packageName));
    return {
      config,
      changes: diffConfigs(buildConfig(getState()), config),
      missingLabels: config.apps
        .filter(app => !installedNames.has(app.packageName))
        .map(app => app.label),
    };
  };
}

/** Asks the user for a file and works out what it would change. Changes nothing. */
export function pickConfig(): AppThunk<ConfigPick> {
  return async (dispatch, _getState, { kioskNative }) => {
    try {
      const document = await kioskNative.openDocument(MAX_CONFIG_BYTES);
      if (document.status === 'cancelled') {
        return 'cancelled';
      }
      if (document.status === 'tooLarge') {
        return { error: { cause: 'tooLarge' } };
      }
      const { features } = await resolveDevicePackages(kioskNative);
      const settingsPackages = features.settings.map(app => app.packageName);
      const parsed = parseConfig(document.text, settingsPackages);
      return 'error' in parsed ? parsed : { review: await dispatch(reviewConfig(parsed.config)) };
    } catch (error) {
      logError('pickConfig', error);
      return { error: { cause: 'unreadable' } };
    }
  };
}

/** Applies all of `config` in one write, or none of it. */
export function applyConfig(config: KioskConfig): AppThunk<boolean> {
  return (_dispatch, _getState, { clock, saveAdminActions }) =>
    saveAdminActions([
      setAllowedApps({ apps: config.apps, epochMs: clock.getEpochMs() }),
      setAllowances(config.allowedWithoutTile),
      setFeaturesAllowed(config.features),
      updatePreferences(config.preferences),
      // These drafts describe changes to the configuration that was just replaced.
      clearDraft('allowedApps'),
      clearDraft('arrangement'),
      clearDraft('features'),
    ]);
}
