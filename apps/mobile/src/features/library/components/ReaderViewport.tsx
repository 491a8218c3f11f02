import { useIsFocused } from '@react-navigation/native';
import { type ComponentProps, type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ReaderList } from './ReaderList';

type ReaderViewportProps = Omit<ComponentProps<typeof ReaderList>, 'offsetInRowRef'>;

/** Unmounts the list under `display: none`, where it would lose its scroll offset. */
export function ReaderViewport(listProps: ReaderViewportProps): ReactElement {
  const [hasZeroHeight, setHasZeroHeight] = useState(false);
  const offsetInRowRef = useRef(0);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  // The stack hides a covered screen when animation is off, and no layout event reports it.
  const isHidden = hasZeroHeight || (isMotionReduced && !isFocused);
  return (
    <View
      style={styles.viewport}
      onLayout={(event) => setHasZeroHeight(event.nativeEvent.layout.height === 0)}
    >
      {!isHidden && <ReaderList {...listProps} offsetInRowRef={offsetInRowRef} />}
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
