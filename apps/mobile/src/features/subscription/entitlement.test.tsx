import { FREE_ENTITLEMENT, MS_PER_MINUTE } from '@portico/core';
import { act, screen } from '@testing-library/react-native';

import { resumeAppAt } from '../../../test/appState';
import { insertJournalEntry } from '../../../test/builders/journalEntry';
import { advanceTime, flushUpdates } from '../../../test/clock';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { grantPremium } from '../../../test/grantPremium';
import { enterText, openTab, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { getRecordData } from '../../db/recordRepository';
import { UnavailableBilling } from '../../platform/billing';

const AFTER_CACHE_EXPIRY = '2027-01-15T09:01Z';

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

async function openLibrary(): Promise<void> {
  await renderApp(device);
  await openTab('Library');
}

function isBookLocked(): boolean {
  const { accessibilityLabel } = screen.getByRole('button', { name: /^Book 5,/ }).props;
  return String(accessibilityLabel).includes('Premium');
}

describe('offline entitlement cache', () => {
  beforeEach(async () => {
    await grantPremium(device);
    device.network.setOnline(false);
  });

  it('grants access at a launch 6 days 23 hours after checkedAt', async () => {
    jest.setSystemTime(new Date('2027-01-15T08:00Z'));

    await openLibrary();

    expect(isBookLocked()).toBe(false);
  });

  it('locks on foreground 7 days after checkedAt', async () => {
    await openLibrary();

    await resumeAppAt(AFTER_CACHE_EXPIRY);

    expect(isBookLocked()).toBe(true);
  });

  it('locks while the app stays in the foreground', async () => {
    jest.setSystemTime(new Date('2027-01-15T08:59Z'));
    await openLibrary();

    await advanceTime(2 * MS_PER_MINUTE);

    expect(isBookLocked()).toBe(true);
  });

  it('locks when the clock is set before checkedAt', async () => {
    await openLibrary();

    await resumeAppAt('2027-01-01T09:00Z');

    expect(isBookLocked()).toBe(true);
  });

  it('unlocks after the check on reconnect', async () => {
    await openLibrary();
    await resumeAppAt(AFTER_CACHE_EXPIRY);

    act(() => device.network.setOnline(true));
    await flushUpdates();

    expect(isBookLocked()).toBe(false);
  });

  it('explains the expired cache on the paywall', async () => {
    await openLibrary();
    await resumeAppAt(AFTER_CACHE_EXPIRY);

    await pressButton(/^Book 5,/);

    expect(screen.getByText('Connect to confirm your subscription')).toBeOnTheScreen();
  });

  it('keeps an entry on a premium prompt editable after the cache expires', async () => {
    const entryId = insertJournalEntry(device.store, {
      type: 'prompt',
      promptSource: { kind: 'principle', id: 'control' },
      promptText: 'Premium prompt',
      body: 'Original body',
    });
    jest.setSystemTime(new Date(AFTER_CACHE_EXPIRY));
    await renderApp(device);
    await openTab('Journal');

    await pressButton(/Original body/);
    await enterText('Your entry', 'Edited body');
    await pressButton('Save');

    expect(getRecordData(device.store, 'journalEntry', entryId)?.body).toBe('Edited body');
  });
});

describe('entitlement check', () => {
  it('finds an uncached subscription at launch', async () => {
    await device.billing.purchase('yearly');

    await openLibrary();

    expect(isBookLocked()).toBe(false);
  });

  it('finds a revoked subscription on foreground', async () => {
    await grantPremium(device);
    await openLibrary();
    jest.spyOn(device.billing, 'getEntitlement').mockResolvedValue(FREE_ENTITLEMENT);

    await resumeAppAt('2027-01-08T10:00Z');

    expect(isBookLocked()).toBe(true);
  });

  it('finds a renewal when expiresAt passes in the foreground', async () => {
    await device.billing.purchase('yearly');
    jest
      .spyOn(device.billing, 'getEntitlement')
      .mockResolvedValueOnce({ premium: true, expiresAt: Date.now() + MS_PER_MINUTE });
    await openLibrary();

    await advanceTime(2 * MS_PER_MINUTE);
    await flushUpdates();

    expect(isBookLocked()).toBe(false);
  });

  it('keeps the cached entitlement when the check fails', async () => {
    await grantPremium(device);
    device.billing.setMode('fail');

    await openLibrary();

    expect(isBookLocked()).toBe(false);
  });

  it('unlocks an expired cache when the store answers a Retry on the paywall', async () => {
    await grantPremium(device);
    jest.setSystemTime(new Date(AFTER_CACHE_EXPIRY));
    device.billing.setMode('fail');
    await openLibrary();
    await pressButton(/^Book 5,/);
    device.billing.setMode('succeed');

    await pressButton('Retry');

    expect(screen.getByTestId('book-reader')).toBeOnTheScreen();
  });

  it('discards a response that was requested before a purchase', async () => {
    const responseDelayMs = 10_000;
    jest
      .spyOn(device.billing, 'getEntitlement')
      .mockReturnValue(
        new Promise((resolve) => setTimeout(() => resolve(FREE_ENTITLEMENT), responseDelayMs)),
      );
    await openLibrary();
    await pressButton(/^Book 5,/);
    await pressButton('Buy');

    await advanceTime(responseDelayMs);

    expect(screen.getByTestId('book-reader')).toBeOnTheScreen();
  });
});

describe('subscription settings', () => {
  it('shows the end of the paid period after a purchase', async () => {
    await renderApp(device);
    await pressButton('Settings');

    await pressButton('Portico Premium, Free plan');
    await pressButton('Buy');

    expect(screen.getByText('Paid through January 8, 2028')).toBeOnTheScreen();
  });

  it('restores a subscription', async () => {
    await renderApp(device);
    await pressButton('Settings');
    await device.billing.purchase('monthly');

    await pressButton('Restore purchases');

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('reports a restore with UnavailableBilling as unavailable', async () => {
    await renderApp({ ...device, billing: new UnavailableBilling() });
    await pressButton('Settings');

    await pressButton('Restore purchases');

    expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
  });
});
