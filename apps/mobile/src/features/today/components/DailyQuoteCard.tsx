import type { Quote } from '@portico/content';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { EqualColumns } from '../../../components/EqualColumns';
import { GradientCard } from '../../../components/GradientCard';
import { Icon } from '../../../components/Icon';
import { QuotationMark } from '../../../components/QuotationMark';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatSectionReference } from '../../../i18n/formatSectionReference';
import { useStackNavigation } from '../../../navigation/routes';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { SaveQuoteButton } from '../../explore/components/SaveQuoteButton';

export function DailyQuoteCard({ quote }: { quote: Quote }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const reference = formatSectionReference(t, quote.sectionRef);
  return (
    <GradientCard gradient="quote" hasCornerCircles style={styles.card}>
      <View style={styles.row}>
        <QuotationMark />
        <Text variant="overline" color="onAccentSecondary" role="heading" style={styles.rowLabel}>
          {t('today.dailyQuote')}
        </Text>
      </View>
      <Touchable
        role="button"
        label={`${quote.text} ${reference}`}
        accessibilityHint={t('today.openQuoteHint')}
        onPress={() => navigation.navigate('QuoteDetail', { quoteId: quote.id })}
        style={styles.quote}
      >
        <Text testID="daily-quote" variant="quote" color="onAccent">
          {quote.text}
        </Text>
        <View style={styles.row}>
          <Text variant="label" color="onAccent" style={styles.rowLabel}>
            {reference}
          </Text>
          <Icon icon={ChevronRight} size={16} color="onAccent" />
        </View>
      </Touchable>
      <Text variant="secondary" color="onAccentSecondary" style={styles.context}>
        {quote.context}
      </Text>
      <EqualColumns>
        <SaveQuoteButton quoteId={quote.id} />
        <Button
          variant="inverse"
          icon={PenLine}
          label={t('today.reflect')}
          onPress={() =>
            navigation.navigate('JournalEditor', { type: 'morning', quoteId: quote.id })
          }
        />
      </EqualColumns>
    </GradientCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rowLabel: { flexShrink: 1 },
  quote: { gap: spacing.sm },
  context: {
    padding: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.accentPanel,
  },
}));
