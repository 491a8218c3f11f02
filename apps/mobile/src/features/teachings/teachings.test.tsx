import { loadContent, principleSchema, splitParagraphs } from '@portico/content';
import { screen } from '@testing-library/react-native';

import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { failInsertsInto } from '../../../test/database';
import { grantPremium } from '../../../test/grantPremium';
import { enterText, openTab, pressButton, pressControl } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { silenceWarnings } from '../../../test/silenceWarnings';
import { openPrinciple } from '../../../test/teachings';
import { listJournalEntries } from '../../db/journalRepository';
import { updateSettings } from '../../db/settingsRepository';

const PRINCIPLE = principleSchema.parse(loadContent('en').principlesById.get('control'));
const PARAGRAPHS = splitParagraphs(PRINCIPLE.body);
const EXERCISE_TEXTS = PRINCIPLE.exercises.map(({ text }) => text);
const FIRST_EXERCISE_NAME = /^Exercise 1,/;

let device: TestDevice;

beforeEach(() => {
  device = createTestDevice();
});

function filterRenderedTexts(texts: string[]): string[] {
  return texts.filter((text) => screen.queryByText(text) !== null);
}

describe('principle without premium', () => {
  beforeEach(() => renderApp(device));

  it('renders only the first paragraph', async () => {
    await openPrinciple('Learn');

    expect(filterRenderedTexts(PARAGRAPHS)).toEqual(PARAGRAPHS.slice(0, 1));
  });

  it('renders every quote', async () => {
    await openPrinciple('Quotes');

    expect(screen.getAllByRole('button', { name: /^Book \d+, section/ })).toHaveLength(
      PRINCIPLE.quoteIds.length,
    );
  });

  it('renders only the first exercise', async () => {
    await openPrinciple('Practice');

    expect(filterRenderedTexts(EXERCISE_TEXTS)).toEqual(EXERCISE_TEXTS.slice(0, 1));
  });

  it('renders no reflection prompt', async () => {
    await openPrinciple('Practice');

    expect(filterRenderedTexts(PRINCIPLE.prompts)).toEqual([]);
  });

  it('renders every paragraph after a purchase from the locked card', async () => {
    await openPrinciple('Learn');

    await pressButton('Unlock with Premium');
    await pressButton('Buy');

    expect(filterRenderedTexts(PARAGRAPHS)).toEqual(PARAGRAPHS);
  });

  it('renders every exercise after a purchase from a locked exercise', async () => {
    await openPrinciple('Practice');

    await pressButton('Exercise 2, Premium');
    await pressButton('Buy');

    expect(filterRenderedTexts(EXERCISE_TEXTS)).toEqual(EXERCISE_TEXTS);
  });
});

describe('exercise checklist', () => {
  beforeEach(async () => {
    await renderApp(device);
    await openPrinciple('Practice');
  });

  it('counts a checked exercise on the card of its principle only', async () => {
    await pressControl('checkbox', FIRST_EXERCISE_NAME);
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /1 of 7 exercises done/ })).toHaveTextContent(
      /Control/,
    );
  });

  it('unchecks an exercise on the second press', async () => {
    await pressControl('checkbox', FIRST_EXERCISE_NAME);
    await pressControl('checkbox', FIRST_EXERCISE_NAME);

    expect(screen.getByRole('checkbox', { name: FIRST_EXERCISE_NAME })).not.toBeChecked();
  });

  it('keeps progress after a restart in another language', async () => {
    await pressControl('checkbox', FIRST_EXERCISE_NAME);
    updateSettings(device.store, { language: 'es' });

    await restartApp(device);
    await openTab('Explorar');
    await pressButton(/^Enseñanzas/);

    expect(screen.getByRole('button', { name: /1 de 7 ejercicios hechos/ })).toBeOnTheScreen();
  });

  it('shows an error when the write fails', async () => {
    silenceWarnings();
    failInsertsInto(device.store, 'exercises_done');

    await pressControl('checkbox', FIRST_EXERCISE_NAME);

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
  });
});

describe('guided reflection', () => {
  it('saves a prompt entry with its source and text', async () => {
    const [promptText = ''] = PRINCIPLE.prompts;
    await grantPremium(device);
    await renderApp(device);
    await openPrinciple('Practice');

    await pressButton(promptText);
    await enterText('Your entry', 'Reflection body');
    await pressButton('Save');

    expect(listJournalEntries(device.store, {}).entries).toMatchObject([
      { type: 'prompt', promptSource: { kind: 'principle', id: 'control' }, promptText },
    ]);
  });
});
