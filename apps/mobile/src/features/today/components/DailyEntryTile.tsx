import type { CalendarDate, DailyEntryType } from '@portico/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientTile } from '../../../components/GradientTile';
import { useStackNavigation } from '../../../navigation/routes';
import { ENTRY_TYPE_ICONS } from '../../journal/entryTypeIcons';
import { useDailyEntryQuery } from '../hooks/useDailyEntryQuery';

interface DailyEntryTileProps {
  type: DailyEntryType;
  date: CalendarDate;
}

export function DailyEntryTile({ type, date }: DailyEntryTileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isWritten = useDailyEntryQuery(type, date) !== null;
  return (
    <GradientTile
      gradient={type}
      icon={ENTRY_TYPE_ICONS[type]}
      title={t(`journal.types.${type}`)}
      description={isWritten ? t('today.written') : t(`today.invitations.${type}`)}
      isDone={isWritten}
      onPress={() => navigation.navigate('JournalEditor', { type })}
    />
  );
}
