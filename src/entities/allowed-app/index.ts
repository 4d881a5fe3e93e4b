export * from './allowListSlice';
export * from './getAllowanceScope';
export * from './types';
