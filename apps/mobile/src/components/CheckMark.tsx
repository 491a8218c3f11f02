import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, iconSize, radius } from '../theme';
import { Icon } from './Icon';

interface CheckMarkProps {
  isChecked: boolean;
  isRound?: boolean;
}

/** The visual state of a checkbox or radio. The enclosing `Touchable` carries the role. */
export function CheckMark({ isChecked, isRound = false }: CheckMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isRound && styles.round, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} color="onAccent" size={iconSize.sm} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
  },
  round: { borderRadius: radius.full },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
