import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '../../../components/ListGroup';
import { RowLayout } from '../../../components/RowLayout';

interface CountListProps {
  title?: string;
  rows: { title: string; description?: string; count?: number }[];
}

/** Lists the rows that have a positive count. */
export function CountList({ title, rows }: CountListProps): ReactElement | null {
  const { t } = useTranslation();
  const visibleRows = rows.filter(({ count = 0 }) => count > 0);
  if (visibleRows.length === 0) {
    return null;
  }
  return (
    <ListGroup title={title}>
      {visibleRows.map(({ count, ...row }) => {
        const value = t('transfer.counts.number', { value: count });
        return (
          <View
            key={row.title}
            accessible
            aria-label={`${row.title}: ${value}`}
            accessibilityHint={row.description}
          >
            <RowLayout {...row} value={value} />
          </View>
        );
      })}
    </ListGroup>
  );
}
