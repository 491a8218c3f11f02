import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckMark } from '../../../components/CheckMark';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, spacing } from '../../../theme';

interface ExerciseRowProps {
  title: string;
  text: string;
  isDone: boolean;
  onToggle: () => void;
}

export function ExerciseRow({ title, text, isDone, onToggle }: ExerciseRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={`${title}, ${text}`}
      aria-checked={isDone}
      onPress={onToggle}
      style={styles.row}
    >
      <View style={styles.heading}>
        <Text variant="cardTitle" style={styles.title}>
          {title}
        </Text>
        <CheckMark isChecked={isDone} />
      </View>
      <Text color={isDone ? 'textSecondary' : 'text'}>{text}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
