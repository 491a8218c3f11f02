import { type BaseProps, DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform } from 'react-native';

import { flushUpdates } from '../../test/clock';
import { createTestDevice } from '../../test/createTestDevice';
import { pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { DependenciesContext } from '../hooks/useDependencies';
import { NativeTimePicker } from './NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openAndroidDialog = jest.mocked(DateTimePickerAndroid.open);

beforeEach(() => jest.clearAllMocks());

async function selectTime(hour: number, minute: number): Promise<void> {
  const { value, onValueChange } = (
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByProps({ mode: 'time' }).props
      : openAndroidDialog.mock.lastCall?.[0]
  ) as BaseProps;
  const date = new Date(value);
  const timestamp = date.setHours(hour, minute);
  act(() => onValueChange?.({ nativeEvent: { timestamp, utcOffset: 0 } }, date));
  await (Platform.OS === 'ios' ? pressButton('Done') : flushUpdates());
}

describe('NativeTimePicker', () => {
  it('confirms a time that a daylight saving transition skips today', async () => {
    setTimeZone('Europe/Madrid');
    jest.setSystemTime(new Date('2027-03-28T10:00Z'));
    await renderApp({ ...createTestDevice({ isOnboarded: false }), TimePicker: NativeTimePicker });
    await pressButton('Continue');
    await pressButton(/^Morning time/);

    await selectTime(2, 30);

    expect(screen.getByRole('button', { name: 'Morning time, 02:30' })).toBeVisible();
  });
});

if (Platform.OS === 'android') {
  describe('NativeTimePicker on Android', () => {
    function Wrapper({ children }: PropsWithChildren): ReactElement {
      return <DependenciesContext value={createTestDevice()}>{children}</DependenciesContext>;
    }

    function buildPicker(onConfirm = jest.fn()): ReactElement {
      return (
        <NativeTimePicker
          title="Time"
          initialTime="07:00"
          onConfirm={onConfirm}
          onCancel={jest.fn()}
        />
      );
    }

    it('does not reset the open dialog when its parent renders again', () => {
      render(buildPicker(), { wrapper: Wrapper });

      screen.rerender(buildPicker());

      expect(openAndroidDialog).toHaveBeenCalledTimes(1);
    });

    it('calls the onConfirm of the latest render', async () => {
      const onConfirm = jest.fn();
      render(buildPicker(), { wrapper: Wrapper });
      screen.rerender(buildPicker(onConfirm));

      await selectTime(8, 15);

      expect(onConfirm).toHaveBeenCalledWith('08:15');
    });

    it('dismisses the dialog when it unmounts', () => {
      render(buildPicker(), { wrapper: Wrapper });

      screen.unmount();

      expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
    });
  });
}
