export * from './ColorsContext';
export * from './createColors';
export * from './metrics';
export * from './palettes';
export * from './textStyles';
