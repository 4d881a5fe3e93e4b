export * from './ArrangeAppsPage';
