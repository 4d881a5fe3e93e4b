export * from './featureDefinitions';
export * from './featuresSlice';
export * from './resolveFeatures';
export * from './types';
