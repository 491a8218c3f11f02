import { JOURNAL_ENTRY_TYPES, type JournalEntryType, type JournalFormValues } from '@portico/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { EntryTypeChips } from './EntryTypeChips';

interface EditorTypeChipsProps {
  hasPromptType: boolean;
  onChange: (type: JournalEntryType) => void;
}

export function EditorTypeChips({ hasPromptType, onChange }: EditorTypeChipsProps): ReactElement {
  const selectedType = useWatch<JournalFormValues, 'type'>({ name: 'type' });
  const types = JOURNAL_ENTRY_TYPES.filter((type) => type !== (hasPromptType ? 'free' : 'prompt'));
  return (
    <EntryTypeChips role="radio" types={types} selectedType={selectedType} onPress={onChange} />
  );
}
