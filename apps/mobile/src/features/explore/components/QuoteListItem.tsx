import type { Quote } from '@portico/content';
import { createExcerpt, findMatchRanges } from '@portico/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { HighlightedText } from '../../../components/HighlightedText';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useContent } from '../../../hooks/useContent';
import { formatSectionReference } from '../../../i18n/formatSectionReference';
import { useStackNavigation } from '../../../navigation/routes';
import { createThemedStyles, spacing } from '../../../theme';

const EXPLANATION_EXCERPT_LENGTH = 120;

interface QuoteListItemProps {
  quote: Quote;
  /** Folded search terms to highlight. */
  terms?: readonly string[];
  /** A separate control in the card's top corner. */
  cornerAction?: ReactNode;
}

export function QuoteListItem({
  quote,
  terms = [],
  cornerAction,
}: QuoteListItemProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { themesById } = useContent();
  const reference = formatSectionReference(t, quote.sectionRef);
  const explanationTerms = terms.filter(
    (term) =>
      findMatchRanges(quote.text, [term]).length === 0 &&
      findMatchRanges(quote.explanation, [term]).length > 0,
  );
  return (
    <View>
      <Touchable
        role="button"
        label={`${reference}. ${quote.text}`}
        onPress={() => navigation.navigate('QuoteDetail', { quoteId: quote.id })}
      >
        <Card style={styles.card}>
          <Text variant="overline" color="primaryText" style={styles.reference}>
            {reference}
          </Text>
          <HighlightedText variant="excerpt" text={quote.text} terms={terms} />
          {explanationTerms.length > 0 && (
            <HighlightedText
              variant="secondary"
              color="textSecondary"
              text={createExcerpt(quote.explanation, explanationTerms, EXPLANATION_EXCERPT_LENGTH)}
              terms={terms}
              style={styles.explanation}
            />
          )}
          <HighlightedText
            testID="quote-themes"
            variant="caption"
            color="textSecondary"
            text={quote.themeIds.map((id) => themesById.get(id)?.name).join(' · ')}
            terms={terms}
          />
        </Card>
      </Touchable>
      <View style={styles.corner}>{cornerAction}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm },
  reference: { marginRight: spacing.xxl },
  explanation: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
  corner: { position: 'absolute', top: 2, right: 2 },
}));
