export * from './RecoveryCodePage';
