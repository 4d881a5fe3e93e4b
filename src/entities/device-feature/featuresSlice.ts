import * as v from '@badrap/valita';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createEnumSchema } from '../../shared/lib';
import { createDefaultFeatures } from './featureDefinitions';
import { mergeFeaturePackages } from './resolveFeatures';
import { FEATURE_IDS, type DeviceFeature, type FeatureId, type ResolvedPackages } from './types';

const namesSchema = v.array(v.string());

const featureSchema = v.object({
  id: createEnumSchema(FEATURE_IDS),
  allowed: v.boolean(),
  packages: namesSchema,
  intentActions: namesSchema,
});

/** Returns exactly one row per feature: the first stored one, or else the default. */
function completeFeatures(storedRows: DeviceFeature[]): DeviceFeature[] {
  return createDefaultFeatures().map(
    defaultRow => storedRows.find(row => row.id === defaultRow.id) ?? defaultRow,
  );
}

export const featuresStateSchema = v.object({
  features: v.array(featureSchema).map(completeFeatures),
  systemComponents: v.object({
    emergencyScreens: v.array(v.object({ packageName: v.string(), className: v.string() })),
    dialerPackages: namesSchema,
    homePackages: namesSchema,
  }),
});

const initialState: v.Infer<typeof featuresStateSchema> = {
  features: createDefaultFeatures(),
  systemComponents: { emergencyScreens: [], dialerPackages: [], homePackages: [] },
};

export const featuresSlice = createSlice({
  name: 'deviceFeatures',
  initialState,
  reducers: {
    setFeaturesAllowed(state, action: PayloadAction<Partial<Record<FeatureId, boolean>>>) {
      for (const feature of state.features) {
        feature.allowed = action.payload[feature.id] ?? feature.allowed;
      }
    },
    setResolvedPackages(
      state,
      action: PayloadAction<{ resolved: ResolvedPackages; isLocked: boolean }>,
    ) {
      const { resolved, isLocked } = action.payload;
      state.features = mergeFeaturePackages(state.features, resolved, isLocked);
      state.systemComponents = resolved.systemComponents;
    },
  },
});

export const { setFeaturesAllowed, setResolvedPackages } = featuresSlice.actions;

export function selectFeatures(state: RootState): DeviceFeature[] {
  return state.deviceFeatures.features;
}

/** The packages that provide the feature on this device, a vendor's own included. */
export function selectFeaturePackages(state: RootState, featureId: FeatureId): string[] {
  return selectFeatures(state).find(feature => feature.id === featureId)?.packages ?? [];
}
