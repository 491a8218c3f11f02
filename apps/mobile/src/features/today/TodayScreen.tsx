import type { ReactElement } from 'react';

import { EqualColumns } from '../../components/EqualColumns';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useToday } from '../../hooks/useToday';
import { TodayHabitsCard } from '../habits/components/TodayHabitsCard';
import { ContinueReadingCard } from '../library/components/ContinueReadingCard';
import { ContinueListeningCard } from '../podcast/components/ContinueListeningCard';
import { OnThisDayCard } from '../review/components/OnThisDayCard';
import { SyncNotice } from '../sync/components/SyncNotice';
import { useSyncRefreshControl } from '../sync/hooks/useSyncRefreshControl';
import { DailyEntryTile } from './components/DailyEntryTile';
import { DailyQuoteCard } from './components/DailyQuoteCard';
import { useDailyQuote } from './hooks/useDailyQuote';

export function TodayScreen(): ReactElement {
  const today = useToday();
  const quote = useDailyQuote(today);
  const refreshControl = useSyncRefreshControl();
  return (
    <ScreenScrollView refreshControl={refreshControl}>
      <SyncNotice />
      {quote && <DailyQuoteCard quote={quote} />}
      <EqualColumns>
        <DailyEntryTile type="morning" date={today} />
        <DailyEntryTile type="evening" date={today} />
      </EqualColumns>
      <TodayHabitsCard />
      <ContinueReadingCard />
      <ContinueListeningCard />
      <OnThisDayCard />
    </ScreenScrollView>
  );
}
