export * from './adminSessionSlice';
export * from './getRelockLabel';
export * from './preferencesSlice';
export * from './settingsSlice';
export * from './useFormDraft';
