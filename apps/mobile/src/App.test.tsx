import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { createTestDevice } from '../test/createTestDevice';
import { pressButton } from '../test/interactions';
import { renderApp } from '../test/renderApp';
import { silenceWarnings } from '../test/silenceWarnings';

describe('App', () => {
  it('shows a localized error when the database cannot be migrated', async () => {
    silenceWarnings();
    const device = createTestDevice({ language: 'pt' });
    device.store.database.run(sql`pragma user_version = 99`);

    await renderApp(device);

    expect(screen.getByText('Não foi possível abrir seu diário')).toBeVisible();
  });

  it('opens the database on Retry', async () => {
    silenceWarnings();
    const device = createTestDevice();
    jest.spyOn(device, 'openDatabase').mockImplementationOnce(() => {
      throw new Error('database is locked');
    });
    await renderApp(device);

    await pressButton('Retry');

    expect(screen.getByTestId('daily-quote')).toBeVisible();
  });

  it('recovers from a rendering error on Retry', async () => {
    silenceWarnings();
    jest.spyOn(console, 'error').mockImplementation();
    const device = createTestDevice();
    device.store.database.run(sql`alter table journal_entries rename to unavailable`);
    await renderApp(device);
    device.store.database.run(sql`alter table unavailable rename to journal_entries`);

    await pressButton('Retry');

    expect(screen.getByTestId('daily-quote')).toBeVisible();
  });
});
