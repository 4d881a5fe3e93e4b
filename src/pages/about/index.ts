export * from './AboutPage';
