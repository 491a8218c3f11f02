import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, MIN_TOUCH_TARGET, radius, spacing } from '../../../theme';
import { formatSectionLabel } from '../formatSectionLabel';

interface SectionGridCellProps {
  sectionId: string;
  sectionNumber: number;
  isCurrent: boolean;
  hasReadMarker: boolean;
  onPress: () => void;
}

export function SectionGridCell({
  sectionId,
  sectionNumber,
  isCurrent,
  hasReadMarker,
  onPress,
}: SectionGridCellProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Touchable
      role="button"
      label={formatSectionLabel(t, sectionId, hasReadMarker)}
      aria-selected={isCurrent}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.cell, isCurrent && styles.currentCell]}>
        <Text variant="excerpt" color={isCurrent ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.5}>
          {sectionNumber}
        </Text>
        {hasReadMarker && (
          <View style={styles.marker}>
            <Icon
              icon={Bookmark}
              size={12}
              color={isCurrent ? 'onAccent' : 'primaryText'}
              isFilled
            />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { width: '20%', padding: spacing.xs },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    height: MIN_TOUCH_TARGET,
    borderRadius: radius.input,
    backgroundColor: colors.background,
  },
  currentCell: { backgroundColor: colors.primary },
  marker: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
