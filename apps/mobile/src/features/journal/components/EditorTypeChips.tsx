import { JOURNAL_ENTRY_TYPES, type JournalEntryType, type JournalFormValues } from '@portico/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { ENTRY_TYPE_ICONS } from '../entryTypeIcons';

interface EditorTypeChipsProps {
  hasPromptType: boolean;
  onChange: (type: JournalEntryType) => void;
}

export function EditorTypeChips({ hasPromptType, onChange }: EditorTypeChipsProps): ReactElement {
  const { t } = useTranslation();
  const selectedType = useWatch<JournalFormValues, 'type'>({ name: 'type' });
  const types = JOURNAL_ENTRY_TYPES.filter((type) => type !== (hasPromptType ? 'free' : 'prompt'));
  return (
    <ChipRow>
      {types.map((type) => (
        <Chip
          key={type}
          role="radio"
          icon={ENTRY_TYPE_ICONS[type]}
          label={t(`journal.shortTypes.${type}`)}
          isSelected={type === selectedType}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipRow>
  );
}
