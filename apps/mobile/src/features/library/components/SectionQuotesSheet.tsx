import type { Quote } from '@portico/content';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useStackNavigation } from '../../../navigation/routes';
import { createThemedStyles, radius, spacing } from '../../../theme';

interface SectionQuotesSheetProps {
  isVisible: boolean;
  /** The quotes of one section. */
  quotes: readonly Quote[];
  onClose: () => void;
}

export function SectionQuotesSheet({
  isVisible,
  quotes,
  onClose,
}: SectionQuotesSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  function openQuote(quoteId: string): void {
    onClose();
    navigation.navigate('QuoteDetail', { quoteId });
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('library.reader.explanations', { reference: quotes[0]?.sectionRef })}
      onClose={onClose}
    >
      {quotes.map(({ id, text }) => (
        <Touchable
          key={id}
          role="button"
          label={text}
          onPress={() => openQuote(id)}
          style={styles.quote}
        >
          <Text variant="excerpt" numberOfLines={4} style={styles.quoteText}>
            {text}
          </Text>
          <Icon icon={ChevronRight} size={18} />
        </Touchable>
      ))}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.primaryTint,
  },
  quoteText: { flex: 1 },
}));
