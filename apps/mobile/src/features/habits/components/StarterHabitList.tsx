import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useStackNavigation } from '../../../navigation/routes';
import { STARTER_HABITS } from '../starterHabits';

export function StarterHabitList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <ListGroup title={t('habits.starters.title')}>
      {STARTER_HABITS.map(({ id, icon }) => (
        <ListRow
          key={id}
          icon={icon}
          title={t(`habits.starters.${id}.name`)}
          description={t(`habits.starters.${id}.description`)}
          onPress={() => navigation.navigate('HabitEditor', { starterId: id })}
        />
      ))}
    </ListGroup>
  );
}
