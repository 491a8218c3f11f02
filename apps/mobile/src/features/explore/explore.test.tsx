import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime } from '../../../test/clock';
import { createTestDevice } from '../../../test/createTestDevice';
import { grantPremium } from '../../../test/grantPremium';
import { enterText, openTab, pressButton, pressControl } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { createI18n } from '../../i18n/createI18n';

const SEARCH_LABEL = 'Search words or a reference';

async function searchExplore(query: string, device = createTestDevice()): Promise<void> {
  const { t } = createI18n(device.deviceLocale.language);
  await renderApp(device);
  await openTab(t('common.tabs.Explore'));
  await enterText(t('explore.search'), query);
  await advanceTime(300);
}

describe('Explore', () => {
  it.each([
    ['en', 'death', 'Book 2'],
    ['es', 'muerte', 'Libro 2'],
    ['pt', 'morte', 'Livro 2'],
  ] as const)(
    'acceptance: shows only Book 2 quotes on death in %s',
    async (language, query, bookLabel) => {
      await searchExplore(query, createTestDevice({ language }));

      await pressControl('checkbox', bookLabel);

      const themeLabels = screen.getAllByTestId('quote-themes');
      expect(screen.getAllByRole('button', { name: new RegExp(`^${bookLabel},`) })).toHaveLength(
        themeLabels.length,
      );
      themeLabels.forEach((label) => expect(label).toHaveTextContent(new RegExp(query, 'i')));
    },
  );

  it('acceptance: shows "No quotes match" for a nonsense query', async () => {
    await searchExplore('xqzzy');

    expect(screen.getByText('No quotes match')).toBeVisible();
  });

  it('lists quotes again after Clear filters', async () => {
    await searchExplore('xqzzy');

    await pressButton('Clear filters');

    expect(await screen.findByText('Book 1, section 1')).toBeVisible();
  });

  it('does not search before the 300 ms debounce', async () => {
    await searchExplore('');

    await enterText(SEARCH_LABEL, 'xqzzy');
    await advanceTime(250);

    expect(screen.queryByText('No quotes match')).toBeNull();
  });

  it.each([
    ['No quotes match', 'xqzzy'],
    ['2 results', '6.54'],
  ])('announces "%s" to screen readers for the query %s', async (expectedMessage, query) => {
    const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

    await searchExplore(query);

    expect(announceSpy).toHaveBeenLastCalledWith(expectedMessage);
  });

  it('highlights the matched word', async () => {
    await searchExplore('EMERALD');

    expect(screen.getAllByTestId('search-match')[0]).toHaveTextContent('emerald');
  });

  it('shows what Marcus wrote for a misattributed saying', async () => {
    await searchExplore('you have power over your mind');

    expect(screen.getByText('Not Marcus’ words')).toBeVisible();
    expect(screen.getAllByText('Book 8, section 47')[0]).toBeVisible();
  });

  it('omits the excerpt of a premium section from a free user', async () => {
    await searchExplore('Herculaneum');

    await openTab('Full text');

    expect(screen.getByText('Unlock Premium to read this passage.')).toBeVisible();
    expect(screen.queryByText(/Pompeii/)).toBeNull();
  });

  it('omits the excerpt of a premium section that is found by reference', async () => {
    await searchExplore('4.48');

    expect(screen.getByText('Unlock Premium to read this passage.')).toBeVisible();
  });

  it('opens the selected premium section after a purchase', async () => {
    await searchExplore('4.48');

    await pressButton(/^Book 4, section 48\. Unlock Premium/);
    await pressButton('Buy');

    expect(await screen.findByTestId('highlighted-section')).toHaveTextContent(/^4\.48/);
  });

  it('shows the excerpt of a premium section to a subscriber', async () => {
    const device = createTestDevice();
    await grantPremium(device);
    await searchExplore('Herculaneum', device);

    await openTab('Full text');

    expect(screen.getByText(/Pompeii/)).toBeVisible();
  });
});
