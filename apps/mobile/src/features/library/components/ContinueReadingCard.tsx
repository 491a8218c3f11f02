import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { useResumableBookQuery } from '../hooks/useResumableBookQuery';
import { BookRow } from './BookRow';

export function ContinueReadingCard(): ReactElement | null {
  const { t } = useTranslation();
  const book = useResumableBookQuery();
  if (!book) {
    return null;
  }
  return (
    <Card icon={BookOpen} title={t('library.continueReading')}>
      <BookRow book={book} />
    </Card>
  );
}
