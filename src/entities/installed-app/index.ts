export * from './AppIcon';
export * from './installedAppsSlice';
export * from './useAppDetails';
