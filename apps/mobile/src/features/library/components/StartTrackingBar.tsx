import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { createThemedStyles } from '../../../theme';

interface StartTrackingBarProps {
  isDisabled: boolean;
  onPress: () => void;
}

/** Shown while the read marker does not follow the scroll position. */
export function StartTrackingBar({ isDisabled, onPress }: StartTrackingBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <Button
        variant="text"
        icon={Bookmark}
        label={t('library.reader.moveMarker')}
        isDisabled={isDisabled}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
}));
