import JSON5 from 'json5';
import * as v from 'valibot';
import { getAllowanceKey } from '../../entities/allowed-app';
import { removeDuplicates } from '../../shared/lib';
import {
  CONFIG_FORMAT,
  CONFIG_VERSION,
  configSchema,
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

function validateConfig(document: unknown): ConfigParseResult {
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
  const result = v.safeParse(configSchema, document, { abortEarly: true });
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
export function parseConfig(text: string): ConfigParseResult {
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
  let document: unknown;
  try {
    document = JSON5.parse(text);
  } catch (error) {
    const { lineNumber, columnNumber } = error as { lineNumber: number; columnNumber: number };
    return { error: { cause: 'syntax', details: { line: lineNumber, column: columnNumber } } };
  }
  return validateConfig(document);
}
