export type * from './Dependencies';
export * from './DependenciesContext';
export type * from './KioskNative';
export * from './kioskNativeTypes';
export * from './useKioskEvent';
