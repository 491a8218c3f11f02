import type { Quote, Section } from '@portico/content';
import { createExcerpt } from '@portico/core';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { formatSectionReference } from '../../../i18n/formatSectionReference';
import { useStackNavigation } from '../../../navigation/routes';

// Short enough to leave the editor's text field on screen under the prompt.
const MAX_PROMPT_EXCERPT_LENGTH = 280;
const ICON_SIZE = 18;

interface SectionActionsProps {
  section: Section;
  quotes: Quote[];
  /** Called instead of opening a quote when the section has more than one. */
  onShowQuotes: (quotes: Quote[]) => void;
}

export function SectionActions({
  section,
  quotes,
  onShowQuotes,
}: SectionActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  function openExplanation(): void {
    const [firstQuote] = quotes;
    if (firstQuote && quotes.length === 1) {
      navigation.navigate('QuoteDetail', { quoteId: firstQuote.id });
    } else {
      onShowQuotes(quotes);
    }
  }

  function openJournalEditor(): void {
    const promptText = t('library.reader.prompt', {
      reference: formatSectionReference(t, section.id),
      excerpt: createExcerpt(section.text, [], MAX_PROMPT_EXCERPT_LENGTH),
    });
    navigation.navigate('JournalEditor', { type: 'prompt', promptText });
  }

  return (
    <>
      {quotes.length > 0 && (
        <Touchable
          role="button"
          label={t('library.reader.explain', { reference: section.id })}
          onPress={openExplanation}
          style={styles.action}
        >
          <Icon icon={Lightbulb} size={ICON_SIZE} color="textSecondary" />
        </Touchable>
      )}
      <Touchable
        role="button"
        label={t('library.reader.write', { reference: section.id })}
        onPress={openJournalEditor}
        style={styles.action}
      >
        <Icon icon={PenLine} size={ICON_SIZE} color="textSecondary" />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({ action: { alignItems: 'center', justifyContent: 'center' } });
