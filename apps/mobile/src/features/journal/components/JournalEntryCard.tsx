import { createExcerpt } from '@portico/core';
import Copy from 'lucide-react-native/icons/copy';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradientCard } from '../../../components/GradientCard';
import { HighlightedText } from '../../../components/HighlightedText';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { JournalEntry } from '../../../db/journalRepository';
import { useContent } from '../../../hooks/useContent';
import { formatSectionReference } from '../../../i18n/formatSectionReference';
import { useStackNavigation } from '../../../navigation/routes';
import { createThemedStyles, iconSize, radius, spacing } from '../../../theme';
import { ENTRY_TYPE_ICONS } from '../entryTypeIcons';

const EXCERPT_LENGTH = 180;

interface JournalEntryCardProps {
  entry: JournalEntry;
  /** Folded search terms to highlight. */
  terms?: readonly string[];
}

export const JournalEntryCard = memo(function JournalEntryCard({
  entry,
  terms = [],
}: JournalEntryCardProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { quotesById } = useContent();
  const quote = entry.quoteId ? quotesById.get(entry.quoteId) : undefined;
  const typeName = entry.conflictOfId
    ? t('journal.conflictCopy')
    : t(`journal.types.${entry.type}`);
  const excerpt = createExcerpt(entry.body, terms, EXCERPT_LENGTH);
  return (
    <Touchable
      role="button"
      label={[typeName, entry.title, excerpt].filter(Boolean).join('. ')}
      onPress={() => navigation.navigate('JournalEditor', { entryId: entry.id })}
    >
      <GradientCard gradient={entry.type}>
        <View style={styles.typeRow}>
          <Icon
            icon={entry.conflictOfId ? Copy : ENTRY_TYPE_ICONS[entry.type]}
            size={iconSize.sm}
            color="onAccent"
          />
          <Text variant="overline" color="onAccentSecondary" style={styles.typeName}>
            {typeName}
          </Text>
        </View>
        {entry.title ? (
          <HighlightedText variant="cardTitle" color="onAccent" text={entry.title} terms={terms} />
        ) : null}
        <HighlightedText color="onAccent" text={excerpt} terms={terms} />
        {quote && (
          <View style={styles.attachment}>
            <Text variant="excerpt" color="onAccentSecondary" numberOfLines={2}>
              {quote.text}
            </Text>
            <Text variant="caption" color="onAccentSecondary">
              {formatSectionReference(t, quote.sectionRef)}
            </Text>
          </View>
        )}
        {!quote && entry.promptText ? (
          <View style={styles.attachment}>
            <Text variant="secondary" color="onAccentSecondary" numberOfLines={2}>
              {entry.promptText}
            </Text>
          </View>
        ) : null}
      </GradientCard>
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  typeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  typeName: { flex: 1 },
  attachment: {
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.accentPanel,
  },
}));
