import { loadContent } from '@portico/content';
import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../../test/clock';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { enterText, openTab, pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { silenceWarnings } from '../../../test/silenceWarnings';

const { quotesById } = loadContent('en');

let device: TestDevice;

async function openQuote(bookId: number, sectionNumber: number): Promise<void> {
  device = createTestDevice();
  await renderApp(device);
  await openTab('Explore');
  await enterText('Search words or a reference', `${bookId}.${sectionNumber}`);
  await advanceTime(300);
  await pressButton(
    `Book ${bookId}, section ${sectionNumber}. ${quotesById.get(`${bookId}.${sectionNumber}-a`)?.text}`,
  );
}

describe('quote detail', () => {
  it('shares the text with its reference', async () => {
    await openQuote(6, 54);

    await pressButton('Share');
    await pressButton('Share as text');

    expect(device.sharing.sharedTexts).toEqual([
      `${quotesById.get('6.54-a')?.text}\n\n— Marcus Aurelius, Meditations 6.54`,
    ]);
  });

  it('shares an image', async () => {
    await openQuote(6, 54);

    await pressButton('Share');
    await pressButton('Share as image');

    expect(device.sharing.sharedImageCount).toBe(1);
  });

  it('shows an error when sharing fails', async () => {
    silenceWarnings();
    await openQuote(6, 54);
    jest.spyOn(device.sharing, 'shareViewImage').mockRejectedValue(new Error('Capture failed'));

    await pressButton('Share');
    await pressButton('Share as image');

    expect(screen.getByText(/couldn’t be shared/)).toBeVisible();
  });

  it('lists an entry written on the quote', async () => {
    await openQuote(6, 54);

    await pressButton('Write in your journal');
    await enterText('Your entry', 'About the hive');
    await pressButton('Save');

    expect(screen.getByText('What you wrote')).toBeVisible();
    expect(screen.getByText('About the hive')).toBeVisible();
  });

  it('opens a free book at the section with Read in context', async () => {
    await openQuote(2, 11);

    await pressButton('Read in context');

    expect(await screen.findByTestId('highlighted-section')).toHaveTextContent(/^2\.11/);
  });

  it('shows the paywall for Read in context in a premium book', async () => {
    await openQuote(6, 54);

    await pressButton('Read in context with Premium');

    expect(await screen.findByRole('button', { name: /^Restore/ })).toBeVisible();
  });
});
