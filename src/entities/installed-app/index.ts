export * from './AppIcon';
export * from './areAppListsEqual';
export * from './installedAppsSlice';
export * from './useAppDetails';
