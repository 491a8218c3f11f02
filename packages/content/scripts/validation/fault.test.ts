import { describe, expect, it } from 'vitest';

import { formatFault } from './fault';

describe('formatFault', () => {
  it('names the file, id and field', () => {
    const fault = { file: 'es/books.json', id: 4, field: 'premium', message: 'is false' };
    expect(formatFault(fault)).toBe('es/books.json, id 4, field premium: is false');
  });

  it('omits the id and field of a file-level fault', () => {
    const fault = { file: 'es/books.json', message: 'file is missing' };
    expect(formatFault(fault)).toBe('es/books.json: file is missing');
  });
});
