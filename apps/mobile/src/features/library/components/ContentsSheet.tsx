import type { Book } from '@portico/content';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { EqualColumns } from '../../../components/EqualColumns';
import { Sheet } from '../../../components/Sheet';
import { spacing } from '../../../theme';
import { SectionGridCell } from './SectionGridCell';

export interface ContentsProps {
  book: Book;
  currentRowKey: string;
  markerSectionId: string | null;
  onSelectRow: (rowKey: string) => void;
}

interface ContentsSheetProps extends ContentsProps {
  isVisible: boolean;
  onClose: () => void;
}

export function ContentsSheet({
  isVisible,
  book,
  currentRowKey,
  markerSectionId,
  onSelectRow,
  onClose,
}: ContentsSheetProps): ReactElement {
  const { t } = useTranslation();

  function selectRow(rowKey: string): void {
    onClose();
    onSelectRow(rowKey);
  }

  return (
    <Sheet isVisible={isVisible} title={t('library.contents.title')} onClose={onClose}>
      <EqualColumns>
        <Button
          variant="outline"
          label={t('library.reader.introduction')}
          onPress={() => selectRow('opening')}
        />
        <Button
          variant="outline"
          label={t('library.ending.title', { book: book.id })}
          onPress={() => selectRow('ending')}
        />
      </EqualColumns>
      <View style={styles.grid}>
        {book.sectionIds.map((sectionId, index) => (
          <SectionGridCell
            key={sectionId}
            sectionId={sectionId}
            sectionNumber={index + 1}
            isCurrent={sectionId === currentRowKey}
            hasReadMarker={sectionId === markerSectionId}
            onPress={() => selectRow(sectionId)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
});
