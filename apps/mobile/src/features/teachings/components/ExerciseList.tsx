import type { Exercise, Principle } from '@portico/content';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { toggleExerciseDone } from '../../../db/exerciseRepository';
import { useDependencies } from '../../../hooks/useDependencies';
import { useStoreMutation } from '../../../hooks/useStoreMutation';
import { spacing } from '../../../theme';
import { useContentAccess } from '../../subscription/hooks/useContentAccess';
import { useDoneExerciseIdsQuery } from '../hooks/useDoneExerciseIdsQuery';
import { useExerciseProgress } from '../hooks/useExerciseProgress';
import { ExerciseRow } from './ExerciseRow';

export function ExerciseList({ principle }: { principle: Principle }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const { canAccess, requestAccess } = useContentAccess();
  const doneIds = useDoneExerciseIdsQuery();
  const progress = useExerciseProgress(principle);
  const { mutate } = useStoreMutation(toggleExerciseDone);

  function handleToggle(exerciseId: string): void {
    mutate(
      { principleId: principle.id, exerciseId },
      { onSuccess: (isDone) => (isDone ? haptics.playSuccess() : haptics.playSelection()) },
    );
  }

  function renderExercise({ id, text }: Exercise, exerciseIndex: number): ReactElement {
    const item = { premium: principle.premium, exerciseIndex };
    const title = t('teachings.exercise', { number: exerciseIndex + 1 });
    return canAccess(item) ? (
      <ExerciseRow
        key={id}
        title={title}
        text={text}
        isDone={doneIds.includes(id)}
        onToggle={() => handleToggle(id)}
      />
    ) : (
      <ListRow
        key={id}
        icon={Lock}
        title={title}
        value={t('subscription.premium')}
        onPress={() => requestAccess(item)}
      />
    );
  }

  return (
    <ListGroup title={t('teachings.exercises')}>
      <View style={styles.progress}>
        <Text aria-hidden variant="label" color="textSecondary">
          {progress.label}
        </Text>
        <ProgressBar {...progress} />
      </View>
      {principle.exercises.map(renderExercise)}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.sm, paddingVertical: spacing.lg } });
