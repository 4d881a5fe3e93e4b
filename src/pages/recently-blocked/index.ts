export * from './RecentlyBlockedPage';
