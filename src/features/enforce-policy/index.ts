export * from './buildDevicePolicy';
export * from './buildEnforcementPolicy';
