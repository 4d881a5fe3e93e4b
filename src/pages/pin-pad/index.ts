export * from './PinPadPage';
