import type { Language } from '@portico/core';
import { QueryClientProvider, type QueryClientProviderProps } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { setAppState } from '../../../test/appState';
import {
  getRequestedOffset,
  getTopRow,
  layOutRows,
  openBook,
  ROW_HEIGHT,
  scrollByRows,
  selectContentsEntry,
} from '../../../test/bookReader';
import { advanceTime, flushUpdates } from '../../../test/clock';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { enterText, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { getBookProgress, saveReadMarker } from '../../db/bookProgressRepository';
import { updateSettings } from '../../db/settingsRepository';
import { MARKER_DEBOUNCE_MS } from './hooks/useReadMarkerWriter';

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

function getMarkerSectionId(bookId: number): string | null {
  return getBookProgress(device.store, bookId).lastSectionId;
}

/** Changes the language without leaving the screen, as a sync from another device does. */
async function changeStoredLanguage(language: Language): Promise<void> {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props as QueryClientProviderProps;
  updateSettings(device.store, { language });
  await act(() => client.invalidateQueries({ queryKey: ['settings'] }));
  await flushUpdates();
}

describe('a book without a read marker', () => {
  beforeEach(async () => {
    await renderApp(device);
    await openBook(2);
  });

  it('opens at the introduction', () => {
    expect(getTopRow()).toHaveTextContent(/While There Is Time.*Among the Quadi/);
  });

  it('stores no marker when only the introduction is read', async () => {
    await pressButton('Back');

    expect(getMarkerSectionId(2)).toBeNull();
  });

  it('skips the introduction', async () => {
    await pressButton('Skip to the text');
    await layOutRows();

    expect(getTopRow()).toHaveTextContent(/^2\.1\D/);
  });

  it('jumps to a section from the table of contents', async () => {
    await selectContentsEntry('Book 2, section 14');

    expect(getTopRow()).toHaveTextContent(/^2\.14/);
  });
});

describe('a book with the read marker at 2.11', () => {
  beforeEach(async () => {
    saveReadMarker(device.store, { bookId: 2, lastSectionId: '2.11' });
    await renderApp(device);
    await openBook(2);
  });

  it('opens at the marked section', () => {
    expect(getTopRow()).toHaveTextContent(/^2\.11Your place/);
  });

  it('shows 11 of 17 sections on the progress line', () => {
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 65 });
  });

  it('stays at 2.11 when the text size changes', async () => {
    await pressButton('Text size');

    await pressControl('radio', 'Largest');
    await pressButton('Close');
    await layOutRows(1400);

    expect(getTopRow(1400)).toHaveTextContent(/^2\.11/);
  });

  it('stays at 2.11 when the language changes while it is open', async () => {
    await changeStoredLanguage('pt');
    await layOutRows(1100);

    expect(getTopRow(1100)).toHaveTextContent(/^2\.11.*deuses/);
  });

  it('reopens at 2.11 after a language change in Settings', async () => {
    await pressButton('Back');
    await pressButton('Settings');
    await pressButton(/^Language/);
    await pressControl('radio', 'Español');
    await pressButton('Volver');

    await pressButton(/^Libro 2,/);
    await layOutRows();

    expect(getTopRow()).toHaveTextContent(/^2\.11Vas por aquí.*dioses/);
  });

  it('keeps the offset inside the section after another screen covered it', async () => {
    await scrollByRows(0.5);

    await pressButton('Glossary');
    await pressButton('Back');
    await layOutRows();

    expect(getRequestedOffset()).toBe(11.5 * ROW_HEIGHT);
  });

  it('does not apply a restored offset to the next jump', async () => {
    await scrollByRows(0.5);
    await pressButton('Glossary');
    await pressButton('Back');
    await layOutRows();

    await selectContentsEntry('Book 2, section 14');

    expect(getRequestedOffset()).toBe(14 * ROW_HEIGHT);
  });

  it('moves the marker after scrolling pauses', async () => {
    await scrollByRows(1);
    await advanceTime(MARKER_DEBOUNCE_MS);

    expect(getMarkerSectionId(2)).toBe('2.12');
  });

  it('writes nothing while scrolling continues', async () => {
    for (const rowCount of [1, 2, 3]) {
      await scrollByRows(rowCount);
      await advanceTime(MARKER_DEBOUNCE_MS / 2);
    }

    expect(getMarkerSectionId(2)).toBe('2.11');
  });

  it('writes a pending marker on leaving the screen', async () => {
    await scrollByRows(1);

    await pressButton('Back');

    expect(getMarkerSectionId(2)).toBe('2.12');
  });

  it('writes a pending marker when the app enters the background', async () => {
    await scrollByRows(1);

    await setAppState('background');

    expect(getMarkerSectionId(2)).toBe('2.12');
  });

  it('keeps the marker after scrolling away and back', async () => {
    await scrollByRows(1);
    await scrollByRows(0.5);

    await pressButton('Back');

    expect(getMarkerSectionId(2)).toBe('2.11');
  });

  it('keeps the marker on a return to the introduction', async () => {
    await scrollByRows(-1);

    await selectContentsEntry('Introduction');
    await advanceTime(MARKER_DEBOUNCE_MS);

    expect(getMarkerSectionId(2)).toBe('2.11');
  });

  it('returns to the marker from the introduction', async () => {
    await selectContentsEntry('Introduction');

    await pressButton('Continue at section 11');
    await layOutRows();

    expect(getTopRow()).toHaveTextContent(/^2\.11/);
  });

  it('moves the marker to the last section at the ending', async () => {
    await selectContentsEntry('End of Book 2');
    await pressButton('Back');

    expect(getMarkerSectionId(2)).toBe('2.17');
  });

  it('does not overwrite a newer marker when it closes without scrolling', async () => {
    saveReadMarker(device.store, { bookId: 2, lastSectionId: '2.15' });

    await pressButton('Back');

    expect(getMarkerSectionId(2)).toBe('2.15');
  });
});

describe('a book with an unknown marker section id', () => {
  it('opens at the introduction', async () => {
    saveReadMarker(device.store, { bookId: 2, lastSectionId: '2.99' });
    await renderApp(device);

    await openBook(2);

    expect(getTopRow()).toHaveTextContent(/Introduction/);
  });
});

describe('a book opened by a link to 1.11', () => {
  beforeEach(async () => {
    saveReadMarker(device.store, { bookId: 1, lastSectionId: '1.3' });
    await renderApp(device);
    await openBook(1);
    await pressButton('Glossary');
    await enterText('Search the glossary', 'Fronto rhetoric');
    await pressButton('Book 1, section 11');
    await layOutRows();
  });

  it('opens at the linked section', () => {
    expect(getTopRow()).toHaveTextContent(/^1\.11/);
  });

  it('highlights the linked section', () => {
    expect(screen.getByTestId('highlighted-section')).toHaveTextContent(/^1\.11/);
  });

  it('does not move the marker on scrolling', async () => {
    await scrollByRows(1);
    await pressButton('Back');

    expect(getMarkerSectionId(1)).toBe('1.3');
  });

  it('moves the marker when tracking starts', async () => {
    await pressButton('Keep my place here');

    expect(getMarkerSectionId(1)).toBe('1.11');
  });

  it('does not offer to move the marker to the introduction', async () => {
    await selectContentsEntry('Introduction');

    expect(screen.getByRole('button', { name: 'Keep my place here' })).toBeDisabled();
  });

  it('moves the marker on scrolling after a return to the marker', async () => {
    await selectContentsEntry('Introduction');
    await pressButton('Continue at section 3');
    await layOutRows();

    await scrollByRows(1);
    await pressButton('Back');

    expect(getMarkerSectionId(1)).toBe('1.4');
  });

  it('moves the marker on scrolling after tracking starts', async () => {
    await pressButton('Keep my place here');

    await scrollByRows(1);
    await pressButton('Back');

    expect(getMarkerSectionId(1)).toBe('1.12');
  });

  it('tracks the position in the next book', async () => {
    await selectContentsEntry('End of Book 1');
    await pressButton(/^Book 2,/);
    await layOutRows();

    await pressButton('Skip to the text');
    await pressButton('Back');

    expect(getMarkerSectionId(2)).toBe('2.1');
  });

  it('leaves the position of the reader lower in the stack unchanged', async () => {
    await pressButton('Back');
    await pressButton('Back');
    await layOutRows();

    expect(getTopRow()).toHaveTextContent(/^1\.3/);
  });
});
