import BookA from 'lucide-react-native/icons/book-a';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useContent } from '../../../hooks/useContent';
import { useStackNavigation } from '../../../navigation/routes';
import { spacing } from '../../../theme';
import { BookRow } from './BookRow';

export function BookList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { books } = useContent();
  return (
    <>
      {books.map((book) => (
        <Card key={book.id} style={styles.card}>
          <BookRow book={book} />
        </Card>
      ))}
      <ListGroup>
        <ListRow
          icon={BookA}
          title={t('library.glossary.title')}
          description={t('library.glossary.summary')}
          onPress={() => navigation.navigate('Glossary')}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md } });
