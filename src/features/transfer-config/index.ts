export * from './configError';
export * from './configSchema';
export * from './diffConfigs';
export * from './ImportConfigRow';
export * from './parseConfig';
export * from './serializeConfig';
export * from './transferConfig';
