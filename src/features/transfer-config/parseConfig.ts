import JSON5 from 'json5';
import * as v from 'valibot';
import { getAllowanceKey } from '../../entities/allowed-app';
import { removeDuplicates } from '../../shared/lib';
import {
  CONFIG_FORMAT,
  CONFIG_VERSION,
  createConfigSchema,
  MAX_CONFIG_APPS,
  type KioskConfig,
} from './configSchema';

export interface ConfigError {
  cause:
    | 'unreadable'
    | 'tooLarge'
    | 'empty'
    | 'encoding'
    | 'syntax'
    | 'notConfig'
    | 'newerVersion'
    | 'tooManyApps'
    | 'missingField'
    | 'unknownField'
    | 'invalidValue'
    | 'invalidName'
    | 'protectedApp'
    | 'tooLong';
  /** The values that the cause's message refers to. */
  details?: Record<string, string | number>;
}

export type ConfigParseResult = { config: KioskConfig } | { error: ConfigError };

const MAX_QUOTED_LENGTH = 80;

/** A curly double quote where JSON opens a string, and where it closes one. */
const OPENING_CURLY_QUOTE = /([{[,:]\s*)[“”„]/g;
const CLOSING_CURLY_QUOTE = /[“”](?=\s*[:,}\]])/g;

const headerSchema = v.looseObject({ format: v.literal(CONFIG_FORMAT) });

function formatFieldPath(issue: v.BaseIssue<unknown>): string {
  const keys = (issue.path ?? []).map(({ key }) =>
    typeof key === 'number' ? `[${key}]` : `.${String(key)}`,
  );
  return keys.join('').slice(1, MAX_QUOTED_LENGTH);
}

function getIssueCause(issue: v.BaseIssue<unknown>): ConfigError['cause'] {
  if (issue.path?.at(-1)?.origin === 'key') {
    return issue.expected === 'never' ? 'unknownField' : 'missingField';
  }
  switch (issue.type) {
    case 'regex':
      return 'invalidName';
    case 'check':
      return 'protectedApp';
    case 'max_length':
      return 'tooLong';
    default:
      return 'invalidValue';
  }
}

function describeIssue(issue: v.BaseIssue<unknown>): ConfigError {
  return {
    cause: getIssueCause(issue),
    details: {
      field: formatFieldPath(issue),
      value: issue.received.slice(0, MAX_QUOTED_LENGTH),
      expected: issue.type === 'max_length' ? String(issue.requirement) : (issue.expected ?? ''),
    },
  };
}

function countEntries(list: unknown): number {
  return Array.isArray(list) ? list.length : 0;
}

function fillLabel<Entry extends { packageName: string; label: string }>(entry: Entry): Entry {
  return { ...entry, label: entry.label || entry.packageName };
}

function validateConfig(document: unknown, deviceSettingsPackages: string[]): ConfigParseResult {
  if (!v.is(headerSchema, document)) {
    return { error: { cause: 'notConfig' } };
  }
  if (typeof document.version === 'number' && document.version > CONFIG_VERSION) {
    return { error: { cause: 'newerVersion', details: { version: document.version } } };
  }
  const appCount = countEntries(document.apps) + countEntries(document.allowedWithoutTile);
  if (appCount > MAX_CONFIG_APPS) {
    return { error: { cause: 'tooManyApps', details: { appCount, limit: MAX_CONFIG_APPS } } };
  }
  const schema = createConfigSchema(deviceSettingsPackages);
  const result = v.safeParse(schema, document, { abortEarly: true });
  if (!result.success) {
    return { error: describeIssue(result.issues[0]) };
  }
  const { apps, allowedWithoutTile } = result.output;
  return {
    config: {
      ...result.output,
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
