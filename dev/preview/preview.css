/* Element selectors are scoped to the preview's own parts, so that none reaches the app. */
:root {
  --background: #e9ebee;
  --surface: #ffffff;
  --text: #1c2126;
  --secondary-text: #59626c;
  --border: #c5cad1;
  --bezel: #15181c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1d2126;
    --surface: #292e35;
    --text: #eef1f4;
    --secondary-text: #a9b1bb;
    --border: #4a525c;
    --bezel: #000000;
  }
}

html,
body,
#root,
.app {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

.app {
  display: flex;
  flex-direction: column;
}

.preview,
.stand-in {
  box-sizing: border-box;
  display: flex;
  background: var(--background);
  color: var(--text);
  font:
    13px/1.5 'JetBrainsMono-Regular',
    monospace;

  h1 {
    margin: 0;
    font:
      18px/1.5 'JetBrainsMono-Bold',
      monospace;
  }

  p {
    margin: 0;
    color: var(--secondary-text);
  }

  button,
  select {
    min-height: 34px;
    padding: 0 10px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: var(--surface);
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  button:hover:enabled {
    border-color: var(--text);
  }

  button:disabled {
    opacity: 0.4;
    cursor: default;
  }

  button.primary,
  button[aria-pressed='true'] {
    border-color: var(--text);
    background: var(--text);
    color: var(--surface);
  }
}

.preview {
  align-items: safe center;
  justify-content: safe center;
  gap: 40px;
  height: 100%;
  padding: 16px;
  overflow: auto;

  iframe {
    flex: none;
    max-height: calc(100% - 20px);
    border: 10px solid var(--bezel);
    border-radius: 34px;
    box-shadow: 0 16px 48px rgb(0 0 0 / 25%);
  }
}

.panel {
  box-sizing: border-box;
  display: grid;
  flex: none;
  gap: 18px;
  width: 400px;
  max-height: 100%;
  padding: 24px;
  overflow-y: auto;
  color-scheme: light dark;
  border-radius: 16px;
  background: var(--surface);

  h2 {
    margin: 0 0 8px;
    color: var(--secondary-text);
    font:
      11px/1.5 'JetBrainsMono-Bold',
      monospace;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }

  .controls {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }

  button {
    flex: 1;
    white-space: nowrap;
  }

  select {
    width: 100%;
  }

  label {
    display: flex;
    align-items: center;
    gap: 6px;
    width: calc(50% - 3px);
    font-size: 12px;
    cursor: pointer;
  }

  input {
    width: 16px;
    height: 16px;
    margin: 0;
    accent-color: var(--text);
  }
}

.stand-in {
  position: fixed;
  inset: 0;
  /* Above react-native-web's Modal, which uses 9999. */
  z-index: 10000;
  flex-direction: column;

  .stand-in-content {
    display: flex;
    flex: 1;
    flex-direction: column;
    align-items: center;
    justify-content: safe center;
    gap: 12px;
    padding: 20px;
    overflow-y: auto;
    text-align: center;
    overflow-wrap: anywhere;
  }

  img {
    width: 72px;
    height: 72px;
  }

  button {
    min-height: 48px;
    font-size: 15px;
  }

  .primary {
    width: 220px;
  }

  nav {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 12px;
    padding: 20px;
  }
}
