export * from './ExitKioskPage';
