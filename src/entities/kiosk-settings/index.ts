export * from './adminSessionSlice';
export * from './preferencesSlice';
export * from './settingsSlice';
export * from './useFormDraft';
