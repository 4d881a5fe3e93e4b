export * from './AutoRelock';
export * from './LockDialog';
export * from './lockKiosk';
export * from './RelockPicker';
