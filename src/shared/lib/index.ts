export * from './createTaskQueue';
export * from './logError';
export * from './parseStoredJson';
export * from './removeDuplicates';
export * from './schemas';
export * from './useAsyncAction';
