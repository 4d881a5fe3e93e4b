export * from './BlockPage';
