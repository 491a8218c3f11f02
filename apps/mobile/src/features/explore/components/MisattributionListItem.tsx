import type { Misattribution } from '@portico/content';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useContent } from '../../../hooks/useContent';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { QuoteListItem } from './QuoteListItem';

export function MisattributionListItem({
  misattribution,
}: {
  misattribution: Misattribution;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { quotesById } = useContent();
  const { saying, note, quoteIds } = misattribution;
  const quotes = quoteIds.flatMap((id) => quotesById.get(id) ?? []);
  return (
    <View style={styles.container}>
      <Notice
        tone="warning"
        icon={MessageSquareWarning}
        title={t('explore.misattribution.title')}
        message={t('explore.misattribution.saying', { saying })}
      />
      <View style={styles.content}>
        <Text>{note}</Text>
        <Text variant="overline" color="warning" role="heading">
          {t('explore.misattribution.realQuotes')}
        </Text>
        {quotes.map((quote) => (
          <QuoteListItem key={quote.id} quote={quote} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { borderRadius: radius.banner, backgroundColor: colors.warningTint },
  content: { gap: spacing.md, padding: spacing.md, paddingTop: 0 },
}));
