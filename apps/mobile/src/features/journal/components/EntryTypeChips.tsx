import type { JournalEntryType } from '@portico/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { ENTRY_TYPE_ICONS } from '../entryTypeIcons';

interface EntryTypeChipsProps {
  role: 'checkbox' | 'radio';
  types: readonly JournalEntryType[];
  selectedType: JournalEntryType | undefined;
  onPress: (type: JournalEntryType) => void;
}

export function EntryTypeChips({
  role,
  types,
  selectedType,
  onPress,
}: EntryTypeChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {types.map((type) => (
        <Chip
          key={type}
          role={role}
          icon={ENTRY_TYPE_ICONS[type]}
          label={t(`journal.shortTypes.${type}`)}
          isSelected={type === selectedType}
          onPress={() => onPress(type)}
        />
      ))}
    </ChipRow>
  );
}
