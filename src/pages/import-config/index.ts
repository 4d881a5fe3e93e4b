export * from './ImportConfigPage';
