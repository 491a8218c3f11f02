import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { getTopRow, layOutRows } from '../../../test/bookReader';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { enterText, openTab, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { saveReadMarker } from '../../db/bookProgressRepository';
import { markItemFinished } from '../../db/completionRepository';

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

async function openLibrary(): Promise<void> {
  await renderApp(device);
  await openTab('Library');
}

describe('Library', () => {
  it('shows the length of an unread book', async () => {
    await openLibrary();

    expect(
      screen.getByRole('button', { name: /^Book 2, While There Is Time, 17 sections, \d+\smin$/ }),
    ).toBeVisible();
  });

  it('locks the nine premium books for a free user', async () => {
    await openLibrary();

    expect(screen.getAllByRole('button', { name: /^Book \d+,.*Premium$/ })).toHaveLength(9);
  });

  it('replaces the books with the episodes in the Podcast segment', async () => {
    await openLibrary();

    await openTab('Podcast');

    expect(screen.getByRole('button', { name: /^Episode 1,/ })).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Book 1,/ })).toBeNull();
  });

  it('keeps reading progress across a language change', async () => {
    markItemFinished(device.store, { kind: 'book', id: 1 });
    saveReadMarker(device.store, { bookId: 2, lastSectionId: '2.11' });
    await openLibrary();

    await pressButton('Settings');
    await pressButton(/^Language/);
    await pressControl('radio', 'Português');
    await pressButton('Voltar');

    expect(screen.getByRole('button', { name: /^Livro 1,.*Concluído/ })).toBeVisible();
    expect(screen.getByRole('button', { name: /^Livro 2,.*Seção 11 de 17/ })).toBeVisible();
  });
});

describe('Continue reading', () => {
  it('is absent before a book is started', async () => {
    await renderApp(device);

    expect(screen.queryByText('Continue reading')).toBeNull();
  });

  it('opens the book at the read marker', async () => {
    saveReadMarker(device.store, { bookId: 2, lastSectionId: '2.5' });
    await renderApp(device);

    await pressButton(/^Book 2,.*Section 5 of 17/);
    await layOutRows();

    expect(getTopRow()).toHaveTextContent(/^2\.5/);
  });

  it('shows the paywall for a locked book', async () => {
    saveReadMarker(device.store, { bookId: 5, lastSectionId: '5.9' });
    await renderApp(device);

    await pressButton(/^Book 5,.*Premium$/);

    expect(screen.getByRole('button', { name: 'Buy' })).toBeVisible();
  });
});

describe('glossary', () => {
  beforeEach(async () => {
    await openLibrary();
    await pressButton('Glossary');
  });

  it('filters the entries by query', async () => {
    await enterText('Search the glossary', 'socrates');

    expect(screen.getByRole('heading', { name: 'Socrates' })).toBeVisible();
    expect(screen.queryByRole('heading', { name: 'Assent' })).toBeNull();
  });

  it('returns to the top without animation when the query changes', async () => {
    const scrollSpy = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

    await enterText('Search the glossary', 'socrates');

    expect(scrollSpy).toHaveBeenLastCalledWith({ x: 0, y: 0, animated: false });
  });

  it('filters the entries by kind', async () => {
    await pressControl('checkbox', 'People');

    expect(screen.getByRole('heading', { name: 'Epictetus' })).toBeVisible();
    expect(screen.queryByRole('heading', { name: 'Assent' })).toBeNull();
  });

  it('clears a query without matches', async () => {
    await enterText('Search the glossary', 'xyzzy');

    await pressButton('Clear filters');

    expect(screen.getByRole('heading', { name: 'Assent' })).toBeVisible();
  });

  it('opens a locked reference after a purchase', async () => {
    await enterText('Search the glossary', 'assent uninvited');

    await pressButton('Book 5, section 10, Premium');
    await pressButton('Buy');
    await layOutRows();

    expect(getTopRow()).toHaveTextContent(/^5\.10/);
  });
});
