export * from './createI18n';
export * from './formatTime';
export * from './getOnOffLabel';
export * from './languages';
