import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../theme';
import { CheckMark } from './CheckMark';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioListProps<Value> {
  options: readonly {
    value: Value;
    label: string;
    description?: string;
    illustration?: ReactNode;
  }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioList<Value extends string | number | null>({
  options,
  value,
  onChange,
}: RadioListProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.list}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.description ? `${option.label}, ${option.description}` : option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            {option.illustration}
            <View style={styles.labels}>
              <Text variant="cardTitle" maxFontSizeMultiplier={1.8}>
                {option.label}
              </Text>
              {option.description !== undefined && (
                <Text variant="secondary">{option.description}</Text>
              )}
            </View>
            <CheckMark isChecked={isSelected} isRound />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primaryText, backgroundColor: colors.primaryTint },
  labels: { flex: 1 },
}));
