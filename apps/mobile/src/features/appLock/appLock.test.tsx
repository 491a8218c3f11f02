import { screen, within } from '@testing-library/react-native';

import { resumeAppAt, setAppState } from '../../../test/appState';
import { advanceTime } from '../../../test/clock';
import { createTestDevice, type TestDevice } from '../../../test/createTestDevice';
import { enterText, pressButton, pressControl } from '../../../test/interactions';
import { renderApp, restartApp } from '../../../test/renderApp';
import { silenceWarnings } from '../../../test/silenceWarnings';

let device: TestDevice;

beforeEach(async () => {
  device = createTestDevice();
  await renderApp(device);
  await pressButton('Settings');
});

describe('disabled app lock', () => {
  it('is the default', () => {
    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
  });

  it('cannot be enabled without a device passcode', async () => {
    device.deviceSecurity.outcome = 'unavailable';

    await pressControl('switch', 'App lock');

    expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/needs a passcode/);
  });
});

describe('enabled app lock', () => {
  beforeEach(async () => {
    await pressControl('switch', 'App lock');
    await pressButton('Back');
    device.deviceSecurity.outcome = 'failed';
  });

  it('locks at launch', async () => {
    await restartApp(device);

    expect(screen.getByText('Portico is locked')).toBeVisible();
    expect(screen.queryByTestId('daily-quote')).toBeNull();
  });

  it.each([
    ['after the background timeout', '2027-01-08T09:02Z'],
    ['when the clock moved back in the background', '2027-01-08T08:00Z'],
  ])('locks %s', async (_description, resumeTime) => {
    await resumeAppAt(resumeTime);

    expect(screen.getByText('Portico is locked')).toBeVisible();
  });

  it('stays unlocked within the background timeout', async () => {
    await resumeAppAt('2027-01-08T09:00:30Z');

    expect(screen.getByTestId('daily-quote')).toBeVisible();
  });

  it('covers the app in the app switcher', async () => {
    await setAppState('inactive');

    expect(screen.queryByTestId('daily-quote')).toBeNull();
  });

  it('enables the switcher protection of the system', () => {
    expect(device.deviceSecurity.isSwitcherProtected).toBe(true);
  });

  it('stays locked when the authentication call rejects', async () => {
    silenceWarnings();
    jest.spyOn(device.deviceSecurity, 'authenticateUser').mockRejectedValue(new Error('Busy'));

    await restartApp(device);

    expect(screen.getByText('Portico is locked')).toBeVisible();
  });

  it('cannot be disabled without authentication', async () => {
    await pressButton('Settings');

    await pressControl('switch', 'App lock');

    expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
  });

  it('does not lock again when the prompt itself backgrounds the app', async () => {
    await restartApp(device);
    await setAppState('background');
    jest.setSystemTime(new Date('2027-01-08T09:05Z'));
    device.deviceSecurity.outcome = 'succeeded';

    await pressButton('Unlock');
    device.deviceSecurity.outcome = 'failed';
    await setAppState('active');

    expect(screen.getByTestId('daily-quote')).toBeVisible();
  });

  it('keeps typed text through a lock and unlock', async () => {
    await pressButton('Reflect');
    await enterText('Your entry', 'Unfinished');
    await resumeAppAt('2027-01-08T10:00Z');
    device.deviceSecurity.outcome = 'succeeded';

    await pressButton('Unlock');

    expect(screen.getByLabelText('Your entry')).toHaveDisplayValue('Unfinished');
  });

  it('covers an open sheet inside its native modal', async () => {
    await pressButton('Settings');
    await pressButton(/^Theme/);

    await resumeAppAt('2027-01-08T10:00Z');

    const modal = within(screen.getByTestId('modal-layer', { includeHiddenElements: true }));
    expect(modal.getByText('Portico is locked', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('does not lock the user out after the device passcode is removed', async () => {
    device.deviceSecurity.outcome = 'unavailable';

    await restartApp(device);

    expect(screen.getByTestId('daily-quote')).toBeVisible();
  });
});

describe('app lock with a timeout of 0', () => {
  beforeEach(async () => {
    await pressControl('switch', 'App lock');
    await pressButton('Lock, After 1 min');
    await pressControl('radio', 'Immediately');
  });

  it('locks on any return from the background', async () => {
    device.deviceSecurity.outcome = 'failed';

    await setAppState('background');
    await setAppState('active');

    expect(screen.getByText('Portico is locked')).toBeVisible();
  });

  it('does not lock after the passcode prompt that disables it backgrounds the app', async () => {
    const promptDurationMs = 3000;
    device.deviceSecurity.outcome = 'failed';
    jest
      .spyOn(device.deviceSecurity, 'authenticateUser')
      .mockReturnValueOnce(
        new Promise((resolve) => setTimeout(() => resolve('succeeded'), promptDurationMs)),
      );
    await pressControl('switch', 'App lock');

    await setAppState('background');
    await advanceTime(promptDurationMs);
    await setAppState('active');

    expect(screen.queryByText('Portico is locked')).toBeNull();
  });
});
