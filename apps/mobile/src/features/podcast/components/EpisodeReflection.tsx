import type { Episode } from '@portico/content';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { GradientCard } from '../../../components/GradientCard';
import { Text } from '../../../components/Text';
import { useContent } from '../../../hooks/useContent';
import { useStackNavigation } from '../../../navigation/routes';
import { spacing } from '../../../theme';
import { useContentAccess } from '../../subscription/hooks/useContentAccess';

export function EpisodeReflection({ episode }: { episode: Episode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { requestAccess } = useContentAccess();
  const book = useContent().booksById.get(episode.bookId);

  function openEditor(): void {
    navigation.navigate('JournalEditor', {
      type: 'prompt',
      promptSource: { kind: 'episode', id: episode.id },
      promptText: episode.question,
    });
  }

  return (
    <>
      <Card icon={Lightbulb} title={t('podcast.lesson')}>
        <Text variant="input">{episode.lesson}</Text>
        {book && (
          <Button
            variant="outline"
            icon={BookOpen}
            label={t('podcast.readBook', { book: book.id })}
            onPress={() =>
              requestAccess(book, () => navigation.navigate('Book', { bookId: book.id }))
            }
          />
        )}
      </Card>
      <GradientCard gradient="prompt" hasCornerCircles style={styles.question}>
        <Text variant="overline" color="onAccentSecondary" role="heading">
          {t('podcast.question')}
        </Text>
        <Text variant="quote" color="onAccent">
          {episode.question}
        </Text>
        <Button variant="inverse" icon={PenLine} label={t('podcast.write')} onPress={openEditor} />
      </GradientCard>
    </>
  );
}

const styles = StyleSheet.create({ question: { gap: spacing.md } });
