export * from './AllowedAppsPage';
