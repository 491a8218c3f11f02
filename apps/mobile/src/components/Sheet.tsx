import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, spacing } from '../theme';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ isVisible, title, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer isVisible={isVisible} alignment="flex-end" onClose={onClose}>
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.handle} />
        <View style={styles.heading}>
          <Text variant="sheetTitle" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label={t('common.close')} color="textSecondary" onPress={onClose} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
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
    paddingTop: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
}));
