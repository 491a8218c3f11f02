import type { JournalDraft } from '@portico/core';
import upperFirst from 'lodash/upperFirst';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { StackScreen } from '../../../components/StackScreen';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import { useJournalEditor } from '../hooks/useJournalEditor';
import { EditorAttachments } from './EditorAttachments';
import { EditorErrorBar } from './EditorErrorBar';
import { EditorFooter } from './EditorFooter';
import { EditorTextFields } from './EditorTextFields';
import { EditorTypeChips } from './EditorTypeChips';

interface JournalEditorFormProps {
  initialDraft: JournalDraft;
  onDraftReplaced: (draft: JournalDraft) => void;
}

export function JournalEditorForm({
  initialDraft,
  onDraftReplaced,
}: JournalEditorFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { form, saveEntry, changeType, confirmation, setConfirmation, acceptConfirmation } =
    useJournalEditor(initialDraft, onDraftReplaced);
  const { date, type, promptSource } = initialDraft.values;
  const isNewEntry = initialDraft.baseText === null;
  return (
    <StackScreen
      title={isNewEntry ? t('journal.newEntry') : t(`journal.shortTypes.${type}`)}
      actions={<Button isPill label={t('common.save')} onPress={saveEntry} />}
    >
      <FormProvider {...form}>
        <EditorErrorBar />
        <ScreenScrollView keyboardDismissMode="interactive">
          <Text variant="label" color="textSecondary">
            {upperFirst(formatDate(date, 'full'))}
          </Text>
          {isNewEntry && (
            <EditorTypeChips
              hasPromptType={type === 'prompt' || promptSource !== null}
              onChange={changeType}
            />
          )}
          <EditorAttachments isNewEntry={isNewEntry} />
          <EditorTextFields />
          <EditorFooter initialDraft={initialDraft} onRequestConfirmation={setConfirmation} />
        </ScreenScrollView>
      </FormProvider>
      {confirmation && (
        <ConfirmDialog
          isVisible
          isDestructive
          icon={Trash}
          title={t(`journal.confirmations.${confirmation}.title`)}
          message={t(`journal.confirmations.${confirmation}.message`)}
          confirmLabel={t(confirmation === 'delete' ? 'common.delete' : 'common.discard')}
          onConfirm={acceptConfirmation}
          onCancel={() => setConfirmation(null)}
        />
      )}
    </StackScreen>
  );
}
