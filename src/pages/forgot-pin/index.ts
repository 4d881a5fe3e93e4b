export * from './ForgotPinPage';
