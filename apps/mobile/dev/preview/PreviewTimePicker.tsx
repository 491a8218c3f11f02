import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import type { TimePickerProps } from '../../src/platform/NativeTimePicker';
import { spacing, typography, useAppTheme } from '../../src/theme';

export function PreviewTimePicker({
  title,
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const colorScheme = useAppTheme().isDark ? 'dark' : 'light';
  const [time, setTime] = useState(initialTime);
  return (
    <Sheet isVisible title={title} onClose={onCancel}>
      <input
        type="time"
        aria-label={title}
        value={time}
        onChange={(event) => setTime(event.target.value)}
        style={{ colorScheme, padding: spacing.md, fontSize: typography.statistic.fontSize }}
      />
      <Button label={t('common.done')} isDisabled={time === ''} onPress={() => onConfirm(time)} />
    </Sheet>
  );
}
