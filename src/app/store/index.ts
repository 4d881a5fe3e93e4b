export * from './createAppStore';
export * from './enforcementSelectors';
export * from './rootReducer';
export * from './startKiosk';
export * from './stateFile';
