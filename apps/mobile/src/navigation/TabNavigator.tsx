import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ExploreScreen } from '../features/explore/ExploreScreen';
import { JournalScreen } from '../features/journal/JournalScreen';
import { LibraryScreen } from '../features/library/LibraryScreen';
import { TodayScreen } from '../features/today/TodayScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { TabHeader } from './TabHeader';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <>
      <TabHeader />
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="Today" component={TodayScreen} />
        <Tabs.Screen name="Explore" component={ExploreScreen} />
        <Tabs.Screen name="Library" component={LibraryScreen} />
        <Tabs.Screen name="Journal" component={JournalScreen} />
      </Tabs.Navigator>
    </>
  );
}
