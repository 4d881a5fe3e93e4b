import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome', 'chrome.exe'];

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!existsSync(configuredPath)) {
      throw new Error(`findChromium failed: no file at CHROMIUM_PATH=${configuredPath}`);
    }
    return configuredPath;
  }
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  ).find(candidatePath => existsSync(candidatePath));
  if (executablePath === undefined) {
    throw new Error(
      `findChromium failed: none of ${EXECUTABLE_NAMES.join(', ')} is on PATH. ` +
        'Install Chromium, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    // Hinting rounds glyph widths, which Android does not.
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  });
}
