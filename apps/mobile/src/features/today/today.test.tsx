import { loadContent } from '@portico/content';
import type { Language } from '@portico/core';
import { screen } from '@testing-library/react-native';

import { resumeAppAt } from '../../../test/appState';
import { advanceTime } from '../../../test/clock';
import { createTestDevice } from '../../../test/createTestDevice';
import { enterText, pressButton, pressControl } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { setDeviceValue } from '../../db/deviceValueRepository';
import { ACCOUNT, INSTALL_ID } from '../../db/identityRepository';

function getDailyQuoteId(language: Language = 'en'): string {
  const text = screen.getByTestId('daily-quote').props.children as string;
  const quote = loadContent(language).quotes.find((candidate) => candidate.text === text);
  if (!quote) {
    throw new Error(`The daily quote is not in language ${language}: ${text}`);
  }
  return quote.id;
}

describe('daily quote', () => {
  it('acceptance: changes when the device date advances by one day', async () => {
    await renderApp(createTestDevice());
    const initialQuoteId = getDailyQuoteId();

    await resumeAppAt('2027-01-09T09:00Z');

    expect(getDailyQuoteId()).not.toBe(initialQuoteId);
  });

  it('acceptance: is restored when the device date moves back', async () => {
    await renderApp(createTestDevice());
    const initialQuoteId = getDailyQuoteId();
    await resumeAppAt('2027-01-09T09:00Z');

    await resumeAppAt('2027-01-08T09:00Z');

    expect(getDailyQuoteId()).toBe(initialQuoteId);
  });

  it('changes at local midnight while the app is open', async () => {
    setTimeZone('America/Sao_Paulo');
    jest.setSystemTime(new Date('2027-01-08T23:59:50-03:00'));
    await renderApp(createTestDevice());
    const initialQuoteId = getDailyQuoteId();

    await advanceTime(10_000);

    expect(getDailyQuoteId()).not.toBe(initialQuoteId);
  });

  it('stays the same on the date of a sign-in', async () => {
    const device = createTestDevice();
    device.network.setOnline(false);
    setDeviceValue(device.store, INSTALL_ID, 'install-1');
    await renderApp(device);
    const initialQuoteId = getDailyQuoteId();

    setDeviceValue(device.store, ACCOUNT, { userId: 'user-1', email: 'reader@example.com' });
    await restartApp(device);

    expect(getDailyQuoteId()).toBe(initialQuoteId);
  });

  it('keeps its id after a language change', async () => {
    await renderApp(createTestDevice());
    const initialQuoteId = getDailyQuoteId();

    await pressButton('Settings');
    await pressButton(/^Language/);
    await pressControl('radio', 'Português');
    await pressButton('Fechar');
    await pressButton('Voltar');

    expect(getDailyQuoteId('pt')).toBe(initialQuoteId);
  });
});

describe('daily entry tile', () => {
  it('shows the done state after a save while offline', async () => {
    const device = createTestDevice();
    device.network.setOnline(false);
    await renderApp(device);

    await pressButton(/^Evening reflection/);
    await enterText('Your entry', 'Review');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Evening reflection, Written today' })).toBeVisible();
  });
});
