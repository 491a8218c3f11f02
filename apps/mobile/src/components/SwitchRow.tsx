import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { useAppTheme } from '../theme';
import { RowLayout, type RowLayoutProps } from './RowLayout';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<RowLayoutProps, 'title' | 'description' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, so the switch itself takes no touches. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      accessibilityHint={rowProps.description}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <RowLayout
        {...rowProps}
        accessory={
          <View aria-hidden style={{ pointerEvents: 'none' }}>
            <Switch
              value={isOn}
              thumbColor={colors.onAccent}
              trackColor={{ true: colors.primary, false: colors.textSecondary }}
            />
          </View>
        }
      />
    </Touchable>
  );
}
