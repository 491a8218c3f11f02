import type { Book } from '@portico/content';
import { useTranslation } from 'react-i18next';

import { useContent } from '../../../hooks/useContent';
import { estimateReadingMinutes, listBookSections } from '../bookText';
import { useBookProgressQuery } from './useBookProgressQuery';

interface BookSummary {
  /** Localized phrases for the length of the book, or for the position in it. */
  details: string[];
  /** Null unless the book is started and not finished. */
  readFraction: number | null;
  isFinished: boolean;
}

export function useBookSummary(book: Book): BookSummary {
  const { t } = useTranslation();
  const sections = listBookSections(useContent(), book);
  const { lastSectionId, isFinished } = useBookProgressQuery(book.id);
  const markerIndex = sections.findIndex(({ id }) => id === lastSectionId);

  if (isFinished || markerIndex === -1) {
    return {
      details: [
        isFinished ? t('library.finished') : t('library.sectionCount', { count: sections.length }),
        t('library.readingTime', { minutes: estimateReadingMinutes(sections) }),
      ],
      readFraction: null,
      isFinished,
    };
  }
  return {
    details: [
      t('library.position', { section: markerIndex + 1, total: sections.length }),
      t('library.remainingTime', { count: estimateReadingMinutes(sections.slice(markerIndex)) }),
    ],
    readFraction: (markerIndex + 1) / sections.length,
    isFinished,
  };
}
