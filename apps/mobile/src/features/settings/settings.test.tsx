import { screen } from '@testing-library/react-native';

import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { TIME_PICKER_LABEL } from '../../../test/fakes/FakeTimePicker';
import { enterText, pressButton, pressControl } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { getSettings } from '../../db/settingsRepository';
import { THEMES_BY_ID } from '../../theme';

let device: TestDevice;

beforeEach(async () => {
  device = createTestDevice();
  await renderApp(device);
  await pressButton('Settings');
});

describe('Settings', () => {
  it('keeps the selected theme across a restart', async () => {
    await pressButton(/^Theme/);
    await pressControl('radio', 'Aegean');

    await restartApp(device);

    expect(screen.getByText('Today')).toHaveStyle({ color: THEMES_BY_ID.blue.colors.primaryText });
  });

  it('keeps the selected language across a restart', async () => {
    await pressButton(/^Language/);
    await pressControl('radio', 'Español');

    await restartApp(device);

    expect(screen.getByText('Viernes, 8 de enero')).toBeVisible();
  });

  it('stores a reminder time', async () => {
    await pressControl('switch', 'Evening reflection');
    await pressButton(/^Evening time/);
    await enterText(TIME_PICKER_LABEL, '22:10');

    expect(getSettings(device.store).eveningTime).toBe('22:10');
  });

  it('credits the model-written translation and its source', async () => {
    await pressButton('About Portico');

    expect(screen.getByText(/model-written.*Perseus Digital Library/)).toBeVisible();
  });
});
