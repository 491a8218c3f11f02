import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import LibraryBig from 'lucide-react-native/icons/library-big';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TAB_ROLE } from '../components/tabRole';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { DockedPlayer } from '../features/podcast/components/DockedPlayer';
import { createThemedStyles, spacing, useAppTheme } from '../theme';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Today: Sun,
  Explore: Compass,
  Library: LibraryBig,
  Journal: NotebookPen,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { t } = useTranslation();

  function selectTab(key: string, name: string): void {
    // Lists listen for tabPress, and scroll to the top when their tab is already active.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View>
      <DockedPlayer />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const TabIcon = TAB_ICONS[name];
          const label = t(`common.tabs.${name}`);
          const isSelected = index === state.index;
          const color = isSelected ? colors.primaryText : colors.textSecondary;
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              label={label}
              aria-selected={isSelected}
              onPress={() => selectTab(route.key, name)}
              style={styles.tab}
            >
              <TabIcon size={22} color={color} strokeWidth={isSelected ? 2.2 : 1.5} />
              <Text
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={1.25}
                style={{ color }}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
}));
