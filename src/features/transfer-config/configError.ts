import type { Err } from '@badrap/valita';
import { MAX_HOME_TITLE_LENGTH } from '../../entities/kiosk-settings';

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

type Issue = Err['issues'][number];
type FieldPath = Issue['path'];

const MAX_QUOTED_LENGTH = 80;

/** Types in JSON's own notation, which reads the same in every language. */
const TYPE_NOTATIONS: Record<string, string> = {
  array: '[…]',
  boolean: 'true / false',
  object: '{…}',
  string: '"…"',
};

function formatFieldPath(path: FieldPath): string {
  const keys = path.map(key => (typeof key === 'number' ? `[${key}]` : `.${key}`));
  return keys.join('').slice(1, MAX_QUOTED_LENGTH);
}

function quoteFieldValue(document: unknown, path: FieldPath): string {
  const value = path.reduce((parent, key) => (parent as Record<string, unknown>)[key], document);
  return JSON.stringify(value).slice(0, MAX_QUOTED_LENGTH);
}

function formatExpectedValues(issue: Issue): string {
  if (issue.code === 'invalid_literal') {
    return issue.expected.map(literal => JSON.stringify(literal)).join(' / ');
  }
  const typeNames = issue.code === 'invalid_type' ? issue.expected : [];
  return typeNames.map(typeName => TYPE_NOTATIONS[typeName] ?? typeName).join(' / ');
}

/** Describes one issue. An unknown field goes first, as a misspelling also causes a missing one. */
export function describeIssues(issues: readonly Issue[], document: unknown): ConfigError {
  const issue = issues.find(({ code }) => code === 'unrecognized_keys') ?? issues[0];
  if (issue === undefined) {
    throw new Error('describeIssues failed: issues is empty');
  }
  if (issue.code === 'unrecognized_keys') {
    const field = formatFieldPath([...issue.path, ...issue.keys.slice(0, 1)]);
    return { cause: 'unknownField', details: { field } };
  }
  const field = formatFieldPath(issue.path);
  if (issue.code === 'missing_value') {
    return { cause: 'missingField', details: { field } };
  }
  const value = quoteFieldValue(document, issue.path);
  if (issue.code === 'custom_error') {
    const cause = issue.message as ConfigError['cause'];
    return { cause, details: { field, value, limit: MAX_HOME_TITLE_LENGTH } };
  }
  return {
    cause: 'invalidValue',
    details: { field, value, expected: formatExpectedValues(issue) },
  };
}
