import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetHeaderProps {
  title: string;
  onClose: () => void;
}

export function SheetHeader({ title, onClose }: SheetHeaderProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.handle} />
      <View style={styles.heading}>
        <Text variant="sheetTitle" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </Text>
        <IconButton icon={X} label={t('common.close')} color="textSecondary" onPress={onClose} />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
}));
