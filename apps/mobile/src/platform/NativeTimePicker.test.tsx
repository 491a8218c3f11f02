import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { flushUpdates } from '../../test/clock';
import { createTestDevice } from '../../test/createTestDevice';
import { pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { NativeTimePicker } from './NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

describe('NativeTimePicker', () => {
  it('confirms a time that a daylight saving transition skips today', async () => {
    setTimeZone('Europe/Madrid');
    jest.setSystemTime(new Date('2027-03-28T10:00Z'));
    await renderApp({ ...createTestDevice({ isOnboarded: false }), TimePicker: NativeTimePicker });
    await pressButton('Continue');
    await pressButton(/^Morning time/);
    const picker = screen.UNSAFE_getByProps({ mode: 'time' });
    const selectedDate = new Date(picker.props.value as Date);
    selectedDate.setHours(2, 30);

    fireEvent(picker, 'valueChange', {}, selectedDate);
    await (Platform.OS === 'ios' ? pressButton('Done') : flushUpdates());

    expect(screen.getByRole('button', { name: 'Morning time, 02:30' })).toBeVisible();
  });
});
