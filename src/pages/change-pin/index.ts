export * from './ChangePinPage';
