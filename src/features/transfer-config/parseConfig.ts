import * as v from '@badrap/valita';
import JSON5 from 'json5';
import { getAllowanceKey } from '../../entities/allowed-app';
import { removeDuplicates } from '../../shared/lib';
import { describeIssues, type ConfigError } from './configError';
import {
  CONFIG_FORMAT,
  CONFIG_VERSION,
  createConfigSchema,
  MAX_CONFIG_APPS,
  type KioskConfig,
} from './configSchema';

export type ConfigParseResult = { config: KioskConfig } | { error: ConfigError };

/** A curly double quote where JSON opens a string, and where it closes one. */
const OPENING_CURLY_QUOTE = /([{[,:]\s*)[“”„]/g;
const CLOSING_CURLY_QUOTE = /[“”](?=\s*[:,}\]])/g;

const headerSchema = v.object({ format: v.literal(CONFIG_FORMAT) }).rest(v.unknown());

function countEntries(list: unknown): number {
  return Array.isArray(list) ? list.length : 0;
}

function fillLabel<Entry extends { packageName: string; label: string }>(entry: Entry): Entry {
  return { ...entry, label: entry.label || entry.packageName };
}

function validateConfig(document: unknown, deviceSettingsPackages: string[]): ConfigParseResult {
  const header = headerSchema.try(document);
  if (!header.ok) {
    return { error: { cause: 'notConfig' } };
  }
  const fields = header.value;
  if (typeof fields.version === 'number' && fields.version > CONFIG_VERSION) {
    return { error: { cause: 'newerVersion', details: { version: fields.version } } };
  }
  const appCount = countEntries(fields.apps) + countEntries(fields.allowedWithoutTile);
  if (appCount > MAX_CONFIG_APPS) {
    return { error: { cause: 'tooManyApps', details: { appCount, limit: MAX_CONFIG_APPS } } };
  }
  // Strict mode reports a misspelled field, which would otherwise be skipped.
  const result = createConfigSchema(deviceSettingsPackages).try(document, { mode: 'strict' });
  if (!result.ok) {
    return { error: describeIssues(result.issues, document) };
  }
  const { apps, allowedWithoutTile } = result.value;
  return {
    config: {
      ...result.value,
      apps: removeDuplicates(apps, app => app.packageName).map(fillLabel),
      allowedWithoutTile: removeDuplicates(allowedWithoutTile, getAllowanceKey).map(fillLabel),
    },
  };
}

/** JSON5 accepts what editors leave behind: a byte order mark, no-break spaces, trailing commas. */
function parseDocument(text: string): { document: unknown } | { error: ConfigError } {
  try {
    return { document: JSON5.parse<unknown>(text) };
  } catch (error) {
    const { lineNumber, columnNumber } = error as { lineNumber: number; columnNumber: number };
    return { error: { cause: 'syntax', details: { line: lineNumber, column: columnNumber } } };
  }
}

/** Restores the quotes that a chat app or a keyboard has curled. Keeps every line and column. */
function straightenQuotes(text: string): string {
  return text.replace(OPENING_CURLY_QUOTE, '$1"').replace(CLOSING_CURLY_QUOTE, '"');
}

/** `deviceSettingsPackages` provide this device's settings feature, so the file cannot list them. */
export function parseConfig(text: string, deviceSettingsPackages: string[]): ConfigParseResult {
  if (text.trim() === '') {
    return { error: { cause: 'empty' } };
  }
  // Bytes that are not UTF-8 decode to U+FFFD, and UTF-16 decodes to NUL characters.
  if (text.includes('\uFFFD') || text.includes('\0')) {
    return { error: { cause: 'encoding' } };
  }
  if (!text.includes('{')) {
    return { error: { cause: 'notConfig' } };
  }
  const parsed = parseDocument(text);
  // The text as written goes first, because a label may contain curly quotes.
  const repaired = 'error' in parsed ? parseDocument(straightenQuotes(text)) : parsed;
  return 'error' in repaired ? repaired : validateConfig(repaired.document, deviceSettingsPackages);
}
