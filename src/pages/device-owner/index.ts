export * from './DeviceOwnerPage';
