export * from './deviceStatusSlice';
export * from './protection';
