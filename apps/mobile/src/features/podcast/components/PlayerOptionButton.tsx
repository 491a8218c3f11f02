import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, radius } from '../../../theme';

interface PlayerOptionButtonProps {
  label: string;
  /** An icon, or at most four characters. */
  content: LucideIcon | string;
  isHighlighted: boolean;
  onPress: () => void;
}

/** Has a fixed width, so that the play button stays centered between two of them. */
export function PlayerOptionButton({
  label,
  content,
  isHighlighted,
  onPress,
}: PlayerOptionButtonProps): ReactElement {
  const styles = useStyles();
  const color = isHighlighted ? 'primaryText' : 'text';
  return (
    <Touchable
      role="button"
      label={label}
      onPress={onPress}
      style={[styles.button, isHighlighted && styles.highlighted]}
    >
      {typeof content === 'string' ? (
        <Text variant="button" color={color} maxFontSizeMultiplier={1.3}>
          {content}
        </Text>
      ) : (
        <Icon icon={content} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.primaryText, backgroundColor: colors.primaryTint },
}));
