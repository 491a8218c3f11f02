import { useFocusEffect } from '@react-navigation/native';
import type { DebouncedFunc } from 'lodash';
import debounce from 'lodash/debounce';
import { useCallback, useMemo } from 'react';

import { type ReadMarker, saveReadMarker } from '../../../db/bookProgressRepository';
import { useAppStateListener } from '../../../hooks/useAppStateListener';
import { useStoreMutation } from '../../../hooks/useStoreMutation';

export const MARKER_DEBOUNCE_MS = 2000;

/** Returns a debounced write, which is flushed when the screen or the app loses focus. */
export function useReadMarkerWriter(): DebouncedFunc<(marker: ReadMarker) => void> {
  const { mutate } = useStoreMutation(saveReadMarker);
  const writeMarker = useMemo(() => debounce(mutate, MARKER_DEBOUNCE_MS), [mutate]);
  useFocusEffect(useCallback(() => () => writeMarker.flush(), [writeMarker]));
  useAppStateListener(() => writeMarker.flush());
  return writeMarker;
}
