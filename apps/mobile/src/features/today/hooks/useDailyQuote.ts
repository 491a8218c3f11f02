import type { Quote } from '@portico/content';
import { type CalendarDate, selectDailyQuoteId } from '@portico/core';
import { useEffect, useMemo } from 'react';

import { defineDeviceValue } from '../../../db/deviceValueRepository';
import { ACCOUNT } from '../../../db/identityRepository';
import { useContent } from '../../../hooks/useContent';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useInstallId } from '../../../hooks/useInstallId';

/** The seed first used on a date. Signing in or out changes the quote only from the next date. */
const PINNED_SEED = defineDeviceValue<{ date: CalendarDate; seedId: string } | null>(
  'dailyQuoteSeed',
  null,
);

export function useDailyQuote(date: CalendarDate): Quote | undefined {
  const { quotesById } = useContent();
  const installId = useInstallId();
  const [account] = useDeviceValue(ACCOUNT);
  const [pinnedSeed, setPinnedSeed] = useDeviceValue(PINNED_SEED);
  const isPinned = pinnedSeed?.date === date;
  const seedId = isPinned ? pinnedSeed.seedId : (account?.userId ?? installId);

  useEffect(() => {
    if (!isPinned) {
      setPinnedSeed({ date, seedId });
    }
  }, [date, isPinned, seedId, setPinnedSeed]);

  return useMemo(
    () => quotesById.get(selectDailyQuoteId({ date, seedId, quoteIds: [...quotesById.keys()] })),
    [date, quotesById, seedId],
  );
}
