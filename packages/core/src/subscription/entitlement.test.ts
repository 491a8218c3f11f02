import { describe, expect, it } from 'vitest';

import { type Entitlement, getPremiumStatus } from './entitlement';

const ENTITLEMENT: Entitlement = {
  premium: true,
  expiresAt: null,
  checkedAt: Date.parse('2027-01-08T09:00Z'),
};

describe('getPremiumStatus', () => {
  it.each([
    ['active', 'at checkedAt', '2027-01-08T09:00Z'],
    ['active', '6 days 23 hours after checkedAt', '2027-01-15T08:00Z'],
    ['active', 'exactly 7 days after checkedAt', '2027-01-15T09:00Z'],
    ['unverified', '7 days 1 ms after checkedAt', '2027-01-15T09:00:00.001Z'],
    ['unverified', 'before checkedAt', '2027-01-08T08:59Z'],
  ])('returns %s %s', (expectedStatus, _description, isoTime) => {
    expect(getPremiumStatus(ENTITLEMENT, Date.parse(isoTime))).toBe(expectedStatus);
  });

  it('returns expired at expiresAt while the cache is valid', () => {
    const expiresAt = Date.parse('2027-01-09T09:00Z');

    expect(getPremiumStatus({ ...ENTITLEMENT, expiresAt }, expiresAt)).toBe('expired');
  });

  it('returns free when premium is false', () => {
    expect(getPremiumStatus({ ...ENTITLEMENT, premium: false }, ENTITLEMENT.checkedAt)).toBe(
      'free',
    );
  });
});
