export * from './createI18n';
export * from './formatTime';
export * from './languages';
