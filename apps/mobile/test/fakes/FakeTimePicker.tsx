import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { TimePickerProps } from '../../src/platform/NativeTimePicker';

export const TIME_PICKER_LABEL = 'Time picker';

/** Confirms the `HH:mm` text that a test enters. */
export function FakeTimePicker({ initialTime, onConfirm }: TimePickerProps): ReactElement {
  return <TextInput aria-label={TIME_PICKER_LABEL} value={initialTime} onChangeText={onConfirm} />;
}
