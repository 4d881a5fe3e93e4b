export type * from './routes';
export * from './useClosePage';
