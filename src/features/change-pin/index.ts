export * from './changePin';
export * from './validatePinForm';
