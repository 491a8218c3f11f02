import { loadContent } from '@portico/content';
import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../test/createTestDevice';
import { TIME_PICKER_LABEL } from '../../../test/fakes/FakeTimePicker';
import { enterText, pressButton, pressControl } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { TAB_ROLE } from '../../components/tabRole';
import { getSettings } from '../../db/settingsRepository';

describe('onboarding', () => {
  it('acceptance: shows a Spanish daily quote with its reference after selecting Spanish', async () => {
    await renderApp(createTestDevice({ isOnboarded: false }));

    await pressControl('radio', 'Español');
    await pressButton('Continuar');
    await pressButton('Continuar');
    await pressButton('Permitir notificaciones');
    await pressButton('Continuar sin cuenta');

    const quoteText: unknown = screen.getByTestId('daily-quote').props.children;
    const quote = loadContent('es').quotes.find(({ text }) => text === quoteText);
    expect(screen.getByText(`Libro ${quote?.sectionRef.replace('.', ', sección ')}`)).toBeVisible();
  });

  it('preselects the device language', async () => {
    await renderApp(createTestDevice({ isOnboarded: false, language: 'pt' }));

    expect(screen.getByRole('radio', { name: 'Português' })).toBeChecked();
  });

  it('stores the selected reminder times', async () => {
    const device = createTestDevice({ isOnboarded: false });
    await renderApp(device);

    await pressButton('Continue');
    await pressButton(/^Morning time/);
    await enterText(TIME_PICKER_LABEL, '06:15');
    await pressControl('switch', 'Evening reflection');
    await pressButton('Continue');

    expect(getSettings(device.store)).toMatchObject({ morningTime: '06:15', eveningTime: null });
  });

  it('stores no reminder time when the step is skipped', async () => {
    const device = createTestDevice({ isOnboarded: false });
    await renderApp(device);

    await pressButton('Continue');
    await pressButton('Skip');

    expect(getSettings(device.store)).toMatchObject({ morningTime: null, eveningTime: null });
  });

  it('is not shown again after a restart', async () => {
    const device = createTestDevice({ isOnboarded: false });
    await renderApp(device);
    for (const label of ['Continue', 'Skip', 'Not now', 'Continue as a guest']) {
      await pressButton(label);
    }

    await restartApp(device);

    expect(screen.getByRole(TAB_ROLE, { name: 'Today' })).toBeSelected();
  });
});
