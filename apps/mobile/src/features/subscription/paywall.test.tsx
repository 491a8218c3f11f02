import { FREE_ENTITLEMENT } from '@portico/core';
import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { openBook } from '../../../test/bookReader';
import { advanceTime, flushUpdates } from '../../../test/clock';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { silenceWarnings } from '../../../test/silenceWarnings';
import { TAB_ROLE } from '../../components/tabRole';
import { UnavailableBilling } from '../../platform/billing';
import type { AppDependencies } from '../../platform/dependencies';

const FAILURE_TITLE = 'The store couldn’t complete that';
const TIMEOUT_TITLE = 'The store is taking too long';

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

async function openLockedBook(dependencies: AppDependencies = device): Promise<void> {
  await renderApp(dependencies);
  await openBook(5);
}

async function startSuspendedPurchase(): Promise<void> {
  await openLockedBook();
  device.billing.setMode('hang');
  await pressButton('Buy');
}

async function completeSuspendedPurchase(): Promise<void> {
  device.billing.setMode('succeed');
  await flushUpdates();
}

describe('purchase', () => {
  it('acceptance: shows the paywall when a free user opens Book 5', async () => {
    await openLockedBook();

    expect(screen.getByRole('radio', { name: 'Yearly, $29.99 a year' })).toBeChecked();
    expect(screen.queryByTestId('book-reader', { includeHiddenElements: true })).toBeNull();
  });

  it('acceptance: replaces the paywall with Book 5 after a purchase', async () => {
    await openLockedBook();

    await pressButton('Buy');

    expect(screen.queryByTestId('paywall')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Book 5' })).toBeOnTheScreen();
    expect(screen.getByTestId('book-reader')).toBeOnTheScreen();
  });

  it('acceptance: unlocks Book 12 after a purchase', async () => {
    await openLockedBook();
    await pressButton('Buy');
    await pressButton('Back');

    await openBook(12);

    expect(screen.getByRole('heading', { name: 'Book 12' })).toBeOnTheScreen();
    expect(screen.getByTestId('book-reader')).toBeOnTheScreen();
  });

  it('purchases the selected plan', async () => {
    const purchaseSpy = jest.spyOn(device.billing, 'purchase');
    await openLockedBook();

    await pressControl('radio', /^Monthly/);
    await pressButton('Buy');

    expect(purchaseSpy.mock.calls).toEqual([['monthly']]);
  });

  it('shows no additional text after a cancellation', async () => {
    device.billing.setMode('cancel');
    await openLockedBook();
    const initialTextCount = screen.getAllByText(/./).length;

    await pressButton('Buy');

    expect(screen.getByRole('button', { name: 'Buy' })).toBeEnabled();
    expect(screen.getAllByText(/./)).toHaveLength(initialTextCount);
  });

  it('keeps the paywall open with an error after a failure', async () => {
    await openLockedBook();
    device.billing.setMode('fail');

    await pressButton('Buy');

    expect(screen.getByTestId('paywall')).toHaveTextContent(FAILURE_TITLE, { exact: false });
  });

  it('reports an error that is not a BillingError as a failure', async () => {
    silenceWarnings();
    jest.spyOn(device.billing, 'purchase').mockRejectedValue(new Error('E_SERVICE_ERROR'));
    await openLockedBook();

    await pressButton('Buy');

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  it('reports a purchase that grants no premium as pending', async () => {
    jest.spyOn(device.billing, 'purchase').mockResolvedValue(FREE_ENTITLEMENT);
    await openLockedBook();

    await pressButton('Buy');

    expect(screen.getByText('Your payment is pending')).toBeOnTheScreen();
  });
});

describe('purchase timeout', () => {
  it('keeps Buy busy and disabled after 14 s', async () => {
    await startSuspendedPurchase();

    await advanceTime(14_000);

    expect(screen.getByRole('button', { name: 'Buy', busy: true })).toBeDisabled();
  });

  it('keeps the paywall open with an error after 15 s', async () => {
    await startSuspendedPurchase();

    await advanceTime(15_000);

    expect(screen.getByTestId('paywall')).toHaveTextContent(TIMEOUT_TITLE, { exact: false });
  });

  it('opens the book when the purchase completes after the timeout', async () => {
    await startSuspendedPurchase();
    await advanceTime(20_000);

    await completeSuspendedPurchase();

    expect(screen.getByTestId('book-reader')).toBeOnTheScreen();
  });

  it('unlocks without navigating when the purchase completes after the paywall closed', async () => {
    await startSuspendedPurchase();
    await advanceTime(20_000);
    await pressButton('Close');

    await completeSuspendedPurchase();

    expect(screen.getByRole('button', { name: /^Book 5,/ })).not.toHaveAccessibleName(/Premium/);
  });
});

describe('restore', () => {
  it('opens the book when the billing service has a subscription', async () => {
    await openLockedBook();
    await device.billing.purchase('yearly');

    await pressButton('Restore purchases');

    expect(screen.getByTestId('book-reader')).toBeOnTheScreen();
  });

  it('shows a notice when the billing service has no subscription', async () => {
    await openLockedBook();

    await pressButton('Restore purchases');

    expect(screen.getByText('No subscription to restore')).toBeOnTheScreen();
  });

  it('shows a notice when the restored subscription has expired', async () => {
    jest
      .spyOn(device.billing, 'restore')
      .mockResolvedValue({ premium: true, expiresAt: Date.parse('2026-12-01T09:00Z') });
    await openLockedBook();

    await pressButton('Restore purchases');

    expect(screen.getByText('No subscription to restore')).toBeOnTheScreen();
  });
});

describe('plan loading', () => {
  it('loads the plans on Retry after a failure', async () => {
    device.billing.setMode('fail');
    await openLockedBook();
    device.billing.setMode('succeed');

    await pressButton('Retry');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  it('shows an error after 15 s without a response', async () => {
    device.billing.setMode('hang');
    await openLockedBook();

    await advanceTime(15_000);

    expect(screen.getByText(TIMEOUT_TITLE)).toBeOnTheScreen();
  });

  it('replaces the offline notice with the plans on reconnect', async () => {
    device.network.setOnline(false);
    await openLockedBook();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();

    act(() => device.network.setOnline(true));
    await flushUpdates();

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  it('offers no purchase with UnavailableBilling', async () => {
    await openLockedBook({ ...device, billing: new UnavailableBilling() });

    expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Buy' })).toBeNull();
  });
});

describe('paywall sheet', () => {
  it('hides the underlying screen from screen readers', async () => {
    await openLockedBook();

    expect(screen.queryByRole(TAB_ROLE, { name: 'Library' })).toBeNull();
  });

  it('closes on the hardware back button', async () => {
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await openLockedBook();
    const handleBackPress = addListenerSpy.mock.lastCall?.[1];

    act(() => void handleBackPress?.({ type: 'hardwareBackPress', timeStamp: Date.now() }));

    expect(screen.queryByTestId('paywall')).toBeNull();
  });
});
