import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Unmounts the list in `children` under `display: none`, where it would lose its scroll offset. */
export function ReaderViewport({ children }: PropsWithChildren): ReactElement {
  const [hasZeroHeight, setHasZeroHeight] = useState(false);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  // The stack hides a covered screen when animation is off, and no layout event reports it.
  const isHidden = hasZeroHeight || (isMotionReduced && !isFocused);
  return (
    <View
      style={styles.viewport}
      onLayout={(event) => setHasZeroHeight(event.nativeEvent.layout.height === 0)}
    >
      {!isHidden && children}
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1 } });
