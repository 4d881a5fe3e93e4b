export * from './EmergencyCallButton';
