import { type CalendarDate, JOURNAL_ENTRY_TYPES, type JournalEntryType } from '@portico/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyMessage } from '../../components/EmptyMessage';
import { FloatingActionButton } from '../../components/FloatingActionButton';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { SEARCH_DEBOUNCE_MS, useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useToday } from '../../hooks/useToday';
import { useFormatters } from '../../i18n/useFormatters';
import { useStackNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';
import { DraftList } from './components/DraftList';
import { EntryTypeChips } from './components/EntryTypeChips';
import { JournalCalendar } from './components/JournalCalendar';
import { Timeline } from './components/Timeline';

export function JournalScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useStackNavigation();
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const [type, setType] = useState<JournalEntryType>();
  const [maxDate, setMaxDate] = useState<CalendarDate>();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const query = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const isFiltered = query !== '' || type !== undefined || maxDate !== undefined;

  function clearFilters(): void {
    setSearchText('');
    setType(undefined);
    setMaxDate(undefined);
  }

  function jumpToDate(date: CalendarDate): void {
    clearFilters();
    setMaxDate(date < today ? date : undefined);
    setIsCalendarOpen(false);
  }

  function createEntry(): void {
    clearFilters();
    navigation.navigate('JournalEditor', {});
  }

  const header = (
    <View style={styles.header}>
      <EntryTypeChips
        role="checkbox"
        types={JOURNAL_ENTRY_TYPES}
        selectedType={type}
        onPress={(pressedType) => setType(pressedType === type ? undefined : pressedType)}
      />
      {maxDate !== undefined && (
        <Notice
          tone="info"
          icon={CalendarDays}
          title={t('timeline.jumpedTo', { date: formatDate(maxDate, 'long') })}
          action={{ label: t('timeline.backToLatest'), onPress: () => setMaxDate(undefined) }}
        />
      )}
      {!isFiltered && <DraftList />}
    </View>
  );
  const emptyMessage = isFiltered ? (
    <EmptyMessage
      icon={SearchX}
      title={t('timeline.noMatches.title')}
      message={t('timeline.noMatches.message')}
      action={{ label: t('common.clearFilters'), onPress: clearFilters }}
    />
  ) : (
    <EmptyMessage
      icon={NotebookPen}
      title={t('timeline.empty.title')}
      message={t('timeline.empty.message')}
      action={{ label: t('timeline.empty.action'), onPress: createEntry }}
    />
  );

  return (
    <View style={styles.fill}>
      <View style={styles.toolbar}>
        <View style={[styles.fill, styles.search]}>
          <SearchField label={t('timeline.search')} value={searchText} onChange={setSearchText} />
        </View>
        <IconButton
          icon={CalendarDays}
          label={t('timeline.calendar')}
          onPress={() => setIsCalendarOpen(true)}
        />
        <IconButton
          icon={ChartNoAxesColumn}
          label={t('review.title')}
          onPress={() => navigation.navigate('WeeklyReview')}
        />
      </View>
      <Timeline filter={{ query, type, maxDate }} header={header} emptyMessage={emptyMessage} />
      <FloatingActionButton label={t('journal.newEntry')} onPress={createEntry} />
      <Sheet
        isVisible={isCalendarOpen}
        title={t('timeline.calendar')}
        onClose={() => setIsCalendarOpen(false)}
      >
        <JournalCalendar initialDate={maxDate ?? today} onSelectDate={jumpToDate} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  search: { marginRight: spacing.xs },
  header: { gap: spacing.sm },
});
