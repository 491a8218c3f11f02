import type { ContentPackage } from '@portico/content';
import type { CitadelActivity } from '@portico/core';
import type { TFunction } from 'i18next';

import { formatSectionReference } from '../../i18n/formatSectionReference';

/** An id that is not in `content` has no `description`. */
export function describeActivity(
  t: TFunction,
  content: ContentPackage,
  activity: CitadelActivity,
): { title: string; description?: string } {
  switch (activity.kind) {
    case 'book':
      return {
        title: t('citadel.history.book', { book: activity.bookId }),
        description: content.booksById.get(activity.bookId)?.title,
      };
    case 'reading':
      return {
        title: t('citadel.history.reading'),
        description: formatSectionReference(t, activity.sectionId),
      };
    case 'episode':
    case 'listening':
      return {
        title: t(`citadel.history.${activity.kind}`),
        description: content.episodesById.get(activity.episodeId)?.title,
      };
    case 'exercise':
      return {
        title: t('citadel.history.exercise'),
        description: content.principlesById.get(activity.principleId)?.title,
      };
    case 'journalEntry':
    case 'checkIn':
      return { title: t(`citadel.history.${activity.kind}`, { count: activity.count }) };
  }
}
