export * from './editorStates';
export * from './homeStates';
export * from './openScreenState';
export * from './pinStates';
export * from './ScreenState';
export * from './setFontScale';
export * from './setupStates';
