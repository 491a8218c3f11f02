import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { spacing } from '../theme';

/** Lays its children out in equal columns, or stacks them when text is enlarged. */
export function EqualColumns({ children }: PropsWithChildren): ReactElement {
  if (useIsCompactLayout()) {
    return <View style={styles.stack}>{children}</View>;
  }
  return (
    <View style={styles.row}>
      {Children.map(children, (child) =>
        child ? <View style={styles.column}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
