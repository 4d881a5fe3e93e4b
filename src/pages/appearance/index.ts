export * from './AppearancePage';
