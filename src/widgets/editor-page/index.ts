export * from './DiscardPrompt';
export * from './EditorPage';
