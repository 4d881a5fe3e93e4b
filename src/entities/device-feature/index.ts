export * from './featureDefinitions';
export * from './resolveFeatures';
export * from './types';
