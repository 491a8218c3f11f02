import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

/** The element that conceals the app while it is locked, or null. */
export const AppCoverContext = createContext<ReactElement | null>(null);

/** Draws the app's cover over `children` without unmounting them, so their state survives it. */
export function CoverableView({ children }: PropsWithChildren): ReactElement {
  const cover = useContext(AppCoverContext);
  return (
    <>
      <View aria-hidden={cover !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {cover}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
