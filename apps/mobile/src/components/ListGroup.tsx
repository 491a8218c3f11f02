import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Card } from './Card';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows. Each row draws a top divider, and the group clips the first one. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text variant="overline" color="textSecondary" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
  card: { paddingVertical: 0, overflow: 'hidden' },
  rows: { marginTop: -1 },
});
