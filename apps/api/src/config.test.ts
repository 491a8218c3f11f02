import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { parseConfig } from './config';

const requiredVariables = {
  PORT: '3000',
  DATABASE_PATH: '/data/portico.sqlite',
  SMTP_URL: 'smtps://user:password@smtp.example.com',
  MAIL_FROM: 'Portico <portico@example.com>',
  AUTH_SECRET: 'a'.repeat(32),
};

describe('parseConfig', () => {
  it('applies the defaults to unset and empty variables', () => {
    expect(parseConfig({ ...requiredVariables, HOST: '' })).toMatchObject({
      HOST: '127.0.0.1',
      TRUST_PROXY: false,
      AUDIO_DIRECTORY: path.join(__dirname, '../audio'),
    });
  });

  it.each(Object.keys(requiredVariables))('requires %s', (name) => {
    expect(() => parseConfig({ ...requiredVariables, [name]: undefined })).toThrow(`${name} must`);
  });

  it.each([
    ['PORT', '70000'],
    ['SMTP_URL', 'https://smtp.example.com'],
    ['MAIL_FROM', 'Portico'],
    ['AUTH_SECRET', 'short'],
    ['TRUST_PROXY', 'maybe'],
    ['MAX_HOURLY_CODES_PER_IP', '0'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => parseConfig({ ...requiredVariables, [name]: value })).toThrow(`${name} must`);
  });
});
