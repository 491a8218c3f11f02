import {
  hasUnsavedText,
  type JournalDraft,
  type JournalFormValues,
  MAX_JOURNAL_BODY_LENGTH,
} from '@portico/core';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import type { EditorConfirmation } from '../hooks/useJournalEditor';

const MIN_COUNTED_LENGTH = MAX_JOURNAL_BODY_LENGTH * 0.9;

interface EditorFooterProps {
  initialDraft: JournalDraft;
  onRequestConfirmation: (confirmation: EditorConfirmation) => void;
}

export function EditorFooter({
  initialDraft,
  onRequestConfirmation,
}: EditorFooterProps): ReactElement {
  const { t } = useTranslation();
  const [title, body] = useWatch<JournalFormValues, ['title', 'body']>({ name: ['title', 'body'] });
  const isNewEntry = initialDraft.baseText === null;
  const hasChanges = hasUnsavedText({
    ...initialDraft,
    values: { ...initialDraft.values, title, body },
  });
  return (
    <>
      {body.length >= MIN_COUNTED_LENGTH && (
        <Text variant="secondary" color="textSecondary" align="right">
          {t('journal.editor.characterCount', {
            length: [...body].length,
            maxLength: MAX_JOURNAL_BODY_LENGTH,
          })}
        </Text>
      )}
      {hasChanges && (
        <Button
          variant="text"
          label={t(isNewEntry ? 'journal.editor.discardDraft' : 'journal.editor.discardChanges')}
          onPress={() => onRequestConfirmation('discard')}
        />
      )}
      {!isNewEntry && (
        <Button
          variant="dangerText"
          icon={Trash}
          label={t('journal.editor.deleteEntry')}
          onPress={() => onRequestConfirmation('delete')}
        />
      )}
    </>
  );
}
