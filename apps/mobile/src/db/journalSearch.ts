import { extractSearchSymbols, extractSearchWords } from '@portico/core';
import { sql } from 'drizzle-orm';

import { journalEntries } from './schema/journal';

const { rowId, body } = journalEntries;
const title = sql`coalesce(${journalEntries.title}, '')`;

// FTS5 refuses a term that it splits. Its Unicode 6.1 tables also split at a few newer letters.
const TOKEN_SEPARATOR_PATTERN = /['\u19b0-\u19c0\u19c8\u19c9\u1cf2\u1cf3]/;

/** Each condition has one placeholder, with the condition's name. */
export const SEARCH_CONDITIONS = {
  // The unary plus makes SQLite walk the date index and stop at the limit. Without it, SQLite
  // reads and sorts every matching row.
  words: sql`+${rowId} in (select rowid from journal_search where journal_search match ${sql.placeholder('words')})`,
  // The index holds "don't" as two tokens, without positions, so the text confirms their order.
  contractions: sql`not exists (
    select 1 from json_each(${sql.placeholder('contractions')})
    where ${body} not glob value and ${title} not glob value
  )`,
  // The index holds no punctuation or emoji, so those are matched as substrings.
  symbols: sql`not exists (
    select 1 from json_each(${sql.placeholder('symbols')})
    where ${body} not like value escape '!' and ${title} not like value escape '!'
  )`,
};

/** Matches `word` in either case, with or without accents, and with either apostrophe. */
function toGlobPattern(word: string): string {
  const characterSets = [...word].map((character) =>
    character === "'" ? "['’]" : `[${character}${character.toUpperCase()}À-ÿ]`,
  );
  return `*${characterSets.join('')}*`;
}

function toLikePattern(symbols: string): string {
  return `%${symbols.replace(/[%_!]/g, '!$&')}%`;
}

function serializePatterns(patterns: string[]): string | undefined {
  return patterns.length > 0 ? JSON.stringify(patterns) : undefined;
}

/** Returns each condition's placeholder value, or undefined if `query` does not need it. */
export function toSearchValues(
  query: string,
): Record<keyof typeof SEARCH_CONDITIONS, string | undefined> {
  const words = extractSearchWords(query);
  const tokens = words.flatMap((word) => word.split(TOKEN_SEPARATOR_PATTERN));
  return {
    // Quoting makes each token a literal prefix term, never an FTS5 operator.
    words: tokens.length > 0 ? tokens.map((token) => `"${token}"*`).join(' ') : undefined,
    contractions: serializePatterns(words.filter((word) => word.includes("'")).map(toGlobPattern)),
    symbols: serializePatterns(extractSearchSymbols(query).map(toLikePattern)),
  };
}
