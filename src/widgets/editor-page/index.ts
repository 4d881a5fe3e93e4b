export * from './DiscardDialog';
export * from './DiscardPrompt';
export * from './EditorPage';
