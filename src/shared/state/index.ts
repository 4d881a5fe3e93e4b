export * from './hooks';
export * from './thunk';
