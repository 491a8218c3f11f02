import { isDailyEntryType, type JournalFormValues } from '@portico/core';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useContent } from '../../../hooks/useContent';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { AttachedQuote } from './AttachedQuote';

/** The entry's conflict notice, quote and prompt. */
export function EditorAttachments({ isNewEntry }: { isNewEntry: boolean }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { quotesById, prompts } = useContent();
  const { control, setValue } = useFormContext<JournalFormValues>();
  const [type, quoteId, promptText, conflictOfId] = useWatch({
    control,
    name: ['type', 'quoteId', 'promptText', 'conflictOfId'],
  });
  const quote = quoteId ? quotesById.get(quoteId) : undefined;
  const rotatingPrompts = isNewEntry && isDailyEntryType(type) ? prompts[type] : [];
  const promptIndex = rotatingPrompts.indexOf(promptText ?? '');
  const nextPrompt = rotatingPrompts[(promptIndex + 1) % rotatingPrompts.length];
  return (
    <>
      {conflictOfId ? (
        <Notice
          tone="warning"
          icon={Copy}
          title={t('journal.conflictCopy')}
          message={t('journal.editor.conflictCopyMessage')}
        />
      ) : null}
      {quote && (
        <View style={styles.panel}>
          <AttachedQuote quote={quote} style={styles.content} />
          <IconButton
            icon={X}
            color="primaryText"
            label={t('journal.editor.removeQuote')}
            onPress={() => setValue('quoteId', null)}
          />
        </View>
      )}
      {promptText ? (
        <View style={styles.panel}>
          <Text variant="input" style={styles.content}>
            {promptText}
          </Text>
          {promptIndex !== -1 && (
            <IconButton
              icon={RefreshCw}
              color="primaryText"
              label={t('journal.editor.nextPrompt')}
              onPress={() => setValue('promptText', nextPrompt)}
            />
          )}
        </View>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radius.banner,
    backgroundColor: colors.primaryTint,
  },
  content: { flex: 1, gap: spacing.xs, padding: spacing.md },
}));
