import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackScreen } from '../../components/StackScreen';
import { useContent } from '../../hooks/useContent';
import type { RouteProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { QuoteListItem } from '../explore/components/QuoteListItem';
import { ExerciseList } from './components/ExerciseList';
import { type PrincipleSegment, PrincipleSegments } from './components/PrincipleSegments';
import { PrincipleSummary } from './components/PrincipleSummary';
import { ReflectionList } from './components/ReflectionList';
import { TeachingText } from './components/TeachingText';
import { TeachingsScreen } from './TeachingsScreen';

export function PrincipleScreen({ route }: RouteProps<'Principle'>): ReactElement {
  const { t } = useTranslation();
  const { principlesById, quotesById } = useContent();
  const [segment, setSegment] = useState<PrincipleSegment>('learn');
  const principle = principlesById.get(route.params.principleId);
  if (!principle) {
    return <TeachingsScreen />;
  }
  const quotes = principle.quoteIds.flatMap((quoteId) => quotesById.get(quoteId) ?? []);
  return (
    <StackScreen title={principle.title}>
      <View style={styles.segments}>
        <PrincipleSegments value={segment} onChange={setSegment} />
      </View>
      {/* The key resets the scroll offset when the segment changes. */}
      <ScreenScrollView key={segment}>
        {segment === 'learn' && (
          <>
            <PrincipleSummary principle={principle} />
            <TeachingText principle={principle} />
            <Button
              variant="outline"
              label={t('teachings.startPractice')}
              onPress={() => setSegment('practice')}
            />
          </>
        )}
        {segment === 'quotes' &&
          quotes.map((quote) => <QuoteListItem key={quote.id} quote={quote} />)}
        {segment === 'practice' && (
          <>
            <ExerciseList principle={principle} />
            <ReflectionList principle={principle} />
          </>
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
