import type { Principle } from '@portico/content';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { ListGroup } from '../../../components/ListGroup';
import { RowLayout } from '../../../components/RowLayout';
import { Touchable } from '../../../components/Touchable';
import { useStackNavigation } from '../../../navigation/routes';
import { LockedContentCard } from '../../subscription/components/LockedContentCard';
import { useContentAccess } from '../../subscription/hooks/useContentAccess';

export function ReflectionList({ principle }: { principle: Principle }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { canAccess } = useContentAccess();

  function openEditor(promptText: string): void {
    navigation.navigate('JournalEditor', {
      type: 'prompt',
      promptSource: { kind: 'principle', id: principle.id },
      promptText,
    });
  }

  if (!canAccess(principle)) {
    return <LockedContentCard item={principle} message={t('teachings.lockedReflections')} />;
  }
  return (
    <ListGroup title={t('teachings.reflections')}>
      {principle.prompts.map((prompt) => (
        <Touchable
          key={prompt}
          role="button"
          label={prompt}
          accessibilityHint={t('teachings.reflectionHint')}
          onPress={() => openEditor(prompt)}
        >
          <RowLayout title={prompt} accessory={<Icon icon={PenLine} />} />
        </Touchable>
      ))}
    </ListGroup>
  );
}
