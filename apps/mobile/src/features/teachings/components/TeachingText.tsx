import { type Principle, splitParagraphs } from '@portico/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { LockedContentCard } from '../../subscription/components/LockedContentCard';
import { useContentAccess } from '../../subscription/hooks/useContentAccess';

const FREE_PARAGRAPH_COUNT = 1;

export function TeachingText({ principle }: { principle: Principle }): ReactElement {
  const { t } = useTranslation();
  const isLocked = !useContentAccess().canAccess(principle);
  const paragraphs = splitParagraphs(principle.body);
  const visibleParagraphs = isLocked ? paragraphs.slice(0, FREE_PARAGRAPH_COUNT) : paragraphs;
  return (
    <>
      <Card>
        {visibleParagraphs.map((paragraph) => (
          <Text key={paragraph} variant="input">
            {paragraph}
          </Text>
        ))}
      </Card>
      {isLocked && <LockedContentCard item={principle} message={t('teachings.lockedTeaching')} />}
    </>
  );
}
