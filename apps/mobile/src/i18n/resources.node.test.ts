import { describe, expect, it } from 'vitest';

import { RESOURCES } from './options';

/** Returns one line per message: its key and the names of its interpolated values. */
function listSignatures(resource: unknown, keyPath = ''): string[] {
  if (typeof resource === 'string') {
    return [`${keyPath} ${[...new Set(resource.match(/(?<={{)\w+/g))].sort().join()}`];
  }
  return Object.entries(resource as object)
    .flatMap(([key, child]) => listSignatures(child, `${keyPath}.${key}`))
    .sort();
}

describe('translation resources', () => {
  it.each(['es', 'pt'] as const)('has the English keys and interpolations in %s', (language) => {
    expect(listSignatures(RESOURCES[language])).toEqual(listSignatures(RESOURCES.en));
  });
});
