import type { TimeOfDay } from '@portico/core';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';

import { useDependencies } from '../hooks/useDependencies';
import { useFormatters } from '../i18n/useFormatters';
import { ListRow } from './ListRow';
import { SwitchRow } from './SwitchRow';

interface OptionalTimeRowsProps {
  title: string;
  timeTitle: string;
  description?: string;
  icon: LucideIcon;
  time: TimeOfDay | null;
  /** The time that is set when the switch is turned on. */
  defaultTime: TimeOfDay;
  onChange: (time: TimeOfDay | null) => void;
}

/** A switch row and, while it is on, a row that opens the time picker. */
export function OptionalTimeRows({
  title,
  timeTitle,
  description,
  icon,
  time,
  defaultTime,
  onChange,
}: OptionalTimeRowsProps): ReactElement {
  const { TimePicker } = useDependencies();
  const { formatTime } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(selectedTime: TimeOfDay): void {
    setIsPickerOpen(false);
    onChange(selectedTime);
  }

  return (
    <>
      <SwitchRow
        title={title}
        description={description}
        icon={icon}
        isOn={time !== null}
        onChange={(isOn) => onChange(isOn ? defaultTime : null)}
      />
      {time !== null && (
        <ListRow
          title={timeTitle}
          icon={Clock}
          value={formatTime(time)}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {time !== null && isPickerOpen && (
        <TimePicker
          title={timeTitle}
          initialTime={time}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
