import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { useContent } from '../../hooks/useContent';
import { PrincipleCard } from './components/PrincipleCard';

export function TeachingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { principles } = useContent();
  return (
    <StackScreen title={t('teachings.title')}>
      <ScreenScrollView>
        <Text color="textSecondary">{t('teachings.introduction')}</Text>
        {principles.map((principle) => (
          <PrincipleCard key={principle.id} principle={principle} />
        ))}
      </ScreenScrollView>
    </StackScreen>
  );
}
