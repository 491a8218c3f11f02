import { type ImportRequest, suggestLoopWeekdays } from '@portico/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { hasImportWrites } from '../../../db/importRepository';
import type { FilePreview } from '../hooks/useFilePreviewMutation';
import { SOURCE_ICONS } from '../sourceIcons';
import { HabitDaysField } from './HabitDaysField';
import { ImportBanner } from './ImportBanner';
import { ImportReport } from './ImportReport';

interface ImportPreviewStepProps {
  preview: FilePreview;
  daysByHabitId: ImportRequest['daysByHabitId'];
  hasWriteFailed: boolean;
  onDaysChange: (daysByHabitId: ImportRequest['daysByHabitId']) => void;
  onConfirm: () => void;
  onSelectFile: () => void;
}

export function ImportPreviewStep({
  preview,
  daysByHabitId,
  hasWriteFailed,
  onDaysChange,
  onConfirm,
  onSelectFile,
}: ImportPreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { content, counts, fileName, unscheduledHabits } = preview;
  const hasWrites = hasImportWrites(counts);
  return (
    <ScreenScrollView>
      {hasWriteFailed && (
        <Notice
          tone="danger"
          title={t('transfer.errors.writeFailed.title')}
          message={t('transfer.errors.writeFailed.message')}
        />
      )}
      <ImportBanner
        icon={SOURCE_ICONS[content.source]}
        title={hasWrites ? t('transfer.preview.ready') : t('transfer.preview.nothingNew')}
        message={`${t(`transfer.sources.${content.source}.name`)}\n${fileName}`}
      />
      <ImportReport content={content} counts={counts} />
      {unscheduledHabits.length > 0 && (
        <Notice
          tone="info"
          icon={CalendarDays}
          title={t('transfer.schedule.title')}
          message={t('transfer.schedule.message')}
        />
      )}
      {unscheduledHabits.map((habit) => (
        <HabitDaysField
          key={habit.id}
          habit={habit}
          initialDays={daysByHabitId[habit.id] ?? suggestLoopWeekdays(habit)}
          onChange={(days) => onDaysChange({ ...daysByHabitId, [habit.id]: days })}
        />
      ))}
      {hasWrites && (
        <Button
          label={t('transfer.preview.confirm')}
          isDisabled={Object.values(daysByHabitId).some((days) => days.length === 0)}
          onPress={onConfirm}
        />
      )}
      <Button
        variant="outline"
        label={t('transfer.preview.chooseAnother')}
        onPress={onSelectFile}
      />
    </ScreenScrollView>
  );
}
