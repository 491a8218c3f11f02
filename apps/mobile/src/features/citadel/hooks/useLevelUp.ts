import debounce from 'lodash/debounce';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { AppCoverContext } from '../../../components/CoverableView';
import { useDeferredModalVisibility } from '../../../components/openModalStore';
import { CITADEL_TOPICS, getCitadel } from '../../../db/citadelRepository';
import { defineDeviceValue } from '../../../db/deviceValueRepository';
import { ACCOUNT } from '../../../db/identityRepository';
import { IS_ONBOARDED } from '../../../db/settingsRepository';
import { LAST_SYNCED_AT } from '../../../db/syncRepository';
import { useAppStateListener } from '../../../hooks/useAppStateListener';
import { useDeviceValue } from '../../../hooks/useDeviceValue';
import { useLocalStore } from '../../../hooks/useLocalStore';
import { usePaywallStore } from '../../subscription/paywallStore';
import { useCurrentRouteName } from './useCurrentRouteName';

/** Makes a burst of commits cost one query, after the frame that shows the change. */
export const LEVEL_CHECK_DEBOUNCE_MS = 500;

// `level` never decreases, so a level that is lost and regained is not announced again.
const HIGHEST_LEVEL = defineDeviceValue('highestCitadelLevel', {
  level: 1,
  isNoticePending: false,
});

interface LevelUp {
  level: number;
  isNoticeVisible: boolean;
  dismissNotice: () => void;
}

/**
 * Tracks the highest level. One that is found at launch or reached by restored records has no
 * notice. Any other has one, which waits until it interrupts nothing.
 */
export function useLevelUp(): LevelUp {
  const store = useLocalStore();
  const routeName = useCurrentRouteName();
  const isRestoringRecords = useIsRestoringRecords(routeName);
  const canShowNotice = useCanShowNotice(routeName);
  const [{ level, isNoticePending }, setHighestLevel] = useDeviceValue(HIGHEST_LEVEL);

  const updateHighestLevel = useEffectEvent((notice: { isNoticePending: boolean }) => {
    const currentLevel = getCitadel(store).level;
    if (currentLevel > level) {
      setHighestLevel({ level: currentLevel, ...notice });
    }
  });

  useEffect(() => {
    if (isRestoringRecords) {
      return undefined;
    }
    updateHighestLevel({ isNoticePending: false });
    const scheduleUpdate = debounce(
      () => updateHighestLevel({ isNoticePending: true }),
      LEVEL_CHECK_DEBOUNCE_MS,
    );
    const unsubscribe = store.subscribeToChanges(CITADEL_TOPICS, scheduleUpdate);
    return () => {
      unsubscribe();
      scheduleUpdate.cancel();
    };
  }, [isRestoringRecords, store]);

  const isNoticeVisible = useDeferredModalVisibility(
    isNoticePending && canShowNotice && !isRestoringRecords,
  );
  return {
    level,
    isNoticeVisible,
    dismissNotice: () => setHighestLevel({ level, isNoticePending: false }),
  };
}

function useIsRestoringRecords(routeName: string | undefined): boolean {
  const [isOnboarded] = useDeviceValue(IS_ONBOARDED);
  const [account] = useDeviceValue(ACCOUNT);
  const [lastSyncedAt] = useDeviceValue(LAST_SYNCED_AT);
  const isFirstSync = account !== null && lastSyncedAt === null;
  return !isOnboarded || isFirstSync || routeName === 'Import';
}

function useCanShowNotice(routeName: string | undefined): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useAppStateListener(setAppState);
  const isAppLocked = useContext(AppCoverContext) !== null;
  const isPaywallOpen = usePaywallStore((state) => state.isOpen);
  const isEditorOpen = routeName === 'JournalEditor' || routeName === 'HabitEditor';
  return appState === 'active' && !isAppLocked && !isPaywallOpen && !isEditorOpen;
}
