import { describe, expect, it } from 'vitest';

import { emailSchema, signInCodeSchema } from './authMessages';

describe('emailSchema', () => {
  it('trims and lower-cases an email', () => {
    expect(emailSchema.parse(' Marcus@Example.COM\n')).toBe('marcus@example.com');
  });

  it.each([
    ['no domain', 'marcus'],
    ['two addresses', 'a@example.com, b@example.com'],
    ['a line break', 'a@example.com\r\nBcc: b@example.com'],
    ['255 characters', `${'a'.repeat(243)}@example.com`],
  ])('rejects an email with %s', (_description, email) => {
    expect(emailSchema.safeParse(email).success).toBe(false);
  });
});

describe('signInCodeSchema', () => {
  it('keeps leading zeros', () => {
    expect(signInCodeSchema.parse('001234')).toBe('001234');
  });

  it.each(['12345', '1234567', '12345a'])('rejects %s', (code) => {
    expect(signInCodeSchema.safeParse(code).success).toBe(false);
  });
});
