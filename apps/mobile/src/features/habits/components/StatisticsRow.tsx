import type { Habit } from '@portico/core';
import Flame from 'lucide-react-native/icons/flame';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EqualColumns } from '../../../components/EqualColumns';
import { StatisticTile } from '../../../components/StatisticTile';
import { useHabitStatisticsQuery } from '../hooks/useHabitStatisticsQuery';

export function StatisticsRow({ habit }: { habit: Habit }): ReactElement {
  const { t } = useTranslation();
  const { currentStreak, bestStreak, completionPercent } = useHabitStatisticsQuery(habit);
  return (
    <EqualColumns>
      <StatisticTile
        icon={Flame}
        label={t('habits.detail.currentStreak')}
        value={String(currentStreak)}
      />
      <StatisticTile
        icon={Trophy}
        label={t('habits.detail.bestStreak')}
        value={String(bestStreak)}
      />
      <StatisticTile
        icon={Target}
        label={t('habits.detail.completionRate')}
        value={
          completionPercent === null
            ? '–'
            : t('habits.detail.percent', { percent: completionPercent })
        }
      />
    </EqualColumns>
  );
}
