export * from './activeAppSlice';
export * from './selectTiles';
