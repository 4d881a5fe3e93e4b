export * from './browserTabs';
export * from './namePatterns';
export * from './systemPackages';
