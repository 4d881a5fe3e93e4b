export * from './unlockKiosk';
export * from './useUnlockEffect';
