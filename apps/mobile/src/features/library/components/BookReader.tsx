import type { Book, Quote } from '@portico/content';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ProgressBar } from '../../../components/ProgressBar';
import { StackScreen } from '../../../components/StackScreen';
import { useContent } from '../../../hooks/useContent';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useReadingPosition } from '../hooks/useReadingPosition';
import { buildReaderRows, findRowIndex, type ReaderRow } from '../readerRows';
import { READER_TEXT_SIZE, TEXT_STYLES_BY_SIZE } from '../readerTextSize';
import { BookEnding } from './BookEnding';
import { BookOpening } from './BookOpening';
import { BookSection } from './BookSection';
import { ReaderToolbar } from './ReaderToolbar';
import { ReaderViewport } from './ReaderViewport';
import { SectionQuotesSheet } from './SectionQuotesSheet';
import { StartTrackingBar } from './StartTrackingBar';

interface BookReaderProps {
  book: Book;
  linkedSectionId?: string;
}

export function BookReader({ book, linkedSectionId }: BookReaderProps): ReactElement {
  const { t } = useTranslation();
  const content = useContent();
  const [textSize] = useDeviceValue(READER_TEXT_SIZE);
  const {
    rowKey,
    markerSectionId,
    isTracking,
    jumpCount,
    updatePosition,
    jumpToRow,
    startTracking,
  } = useReadingPosition(book, linkedSectionId);
  const [isQuoteSheetVisible, setIsQuoteSheetVisible] = useState(false);
  const [sheetQuotes, setSheetQuotes] = useState<Quote[]>([]);
  const { width, fontScale } = useWindowDimensions();
  const rows = useMemo(() => buildReaderRows(content, book), [book, content]);
  const topRowIndex = findRowIndex(rows, rowKey);
  const textStyle = TEXT_STYLES_BY_SIZE[textSize];

  const showQuotes = useCallback((quotes: Quote[]) => {
    setSheetQuotes(quotes);
    setIsQuoteSheetVisible(true);
  }, []);

  function renderRow(row: ReaderRow): ReactElement {
    switch (row.kind) {
      case 'opening':
        return (
          <BookOpening
            book={book}
            markerSectionId={markerSectionId}
            textStyle={textStyle}
            onSelectSection={jumpToRow}
          />
        );
      case 'section':
        return (
          <BookSection
            section={row.section}
            quotes={row.quotes}
            textStyle={textStyle}
            hasReadMarker={row.key === markerSectionId}
            isHighlighted={row.key === linkedSectionId}
            onShowQuotes={showQuotes}
          />
        );
      case 'ending':
        return <BookEnding book={book} />;
    }
  }

  return (
    <StackScreen
      title={t('common.book', { book: book.id })}
      actions={
        <ReaderToolbar
          book={book}
          currentRowKey={rowKey}
          markerSectionId={markerSectionId}
          onSelectRow={jumpToRow}
        />
      }
    >
      <ProgressBar
        label={t('library.progress')}
        fraction={topRowIndex / book.sectionIds.length}
        height={2}
      />
      <ReaderViewport
        // A jump or a new text layout mounts the list again, at the start of the top row.
        key={[jumpCount, content.manifest.language, textSize, width, fontScale].join()}
        rows={rows}
        initialRowIndex={topRowIndex}
        renderRow={renderRow}
        onTopRowChange={updatePosition}
      />
      {!isTracking && (
        <StartTrackingBar isDisabled={rowKey === 'opening'} onPress={startTracking} />
      )}
      <SectionQuotesSheet
        isVisible={isQuoteSheetVisible}
        quotes={sheetQuotes}
        onClose={() => setIsQuoteSheetVisible(false)}
      />
    </StackScreen>
  );
}
