import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from '../../../test/clock';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { openTab, pressButton } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { saveQuote } from '../../db/savedQuoteRepository';
import { updateSettings } from '../../db/settingsRepository';

function listReferences(): unknown[] {
  return screen
    .queryAllByText(/^(Book|Libro) \d+, /)
    .map((element): unknown => element.props.children);
}

describe('saving a quote', () => {
  it('acceptance: adds it to Saved', async () => {
    await renderApp(createTestDevice());
    await openTab('Explore');
    await pressButton(/^Book 1, section 1\./);

    await pressButton('Save');
    await pressButton('Back');
    await pressButton('Saved, 1 quote');

    expect(listReferences()).toEqual(['Book 1, section 1']);
  });
});

describe('Saved', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = createTestDevice();
    saveQuote(device.store, { quoteId: '2.1-a', savedAt: 1 });
    saveQuote(device.store, { quoteId: '6.54-a', savedAt: 2 });
    saveQuote(device.store, { quoteId: 'unknown-id', savedAt: 3 });
    await renderApp(device);
    await openTab('Explore');
    await pressButton(/^Saved,/);
  });

  it('lists the known quotes, newest first', () => {
    expect(listReferences()).toEqual(['Book 6, section 54', 'Book 2, section 1']);
  });

  it('acceptance: removes a quote that is swiped off', async () => {
    fireEvent(screen.getByText('Book 6, section 54'), 'swipeableOpen');
    await flushUpdates();

    expect(listReferences()).toEqual(['Book 2, section 1']);
  });

  it('restores a removed quote to its position on Undo', async () => {
    await pressButton('Remove 2.1 from Saved');

    await pressButton('Undo');

    expect(listReferences()).toEqual(['Book 6, section 54', 'Book 2, section 1']);
  });

  it('keeps the quotes after a language change', async () => {
    updateSettings(device.store, { language: 'es' });
    await restartApp(device);

    await openTab('Explorar');
    await pressButton(/^Guardadas,/);

    expect(listReferences()).toEqual(['Libro 6, sección 54', 'Libro 2, sección 1']);
  });
});
