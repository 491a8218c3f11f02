import type { Section } from '@portico/content';
import { createExcerpt } from '@portico/core';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { HighlightedText } from '../../../components/HighlightedText';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatSectionReference } from '../../../i18n/formatSectionReference';
import { useSectionLink } from '../../library/hooks/useSectionLink';

const EXCERPT_LENGTH = 220;

interface SectionListItemProps {
  section: Section;
  terms: readonly string[];
}

export function SectionListItem({ section, terms }: SectionListItemProps): ReactElement {
  const { t } = useTranslation();
  const { isLocked, openSection } = useSectionLink(section.id);
  const reference = formatSectionReference(t, section.id);
  const text = isLocked
    ? t('explore.lockedSection')
    : createExcerpt(section.text, terms, EXCERPT_LENGTH);
  return (
    <Touchable role="button" label={`${reference}. ${text}`} onPress={openSection}>
      <Card icon={isLocked ? Lock : BookOpen} title={reference}>
        {isLocked ? (
          <Text color="textSecondary">{text}</Text>
        ) : (
          <HighlightedText variant="excerpt" text={text} terms={terms} />
        )}
      </Card>
    </Touchable>
  );
}
