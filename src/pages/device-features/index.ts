export * from './DeviceFeaturesPage';
