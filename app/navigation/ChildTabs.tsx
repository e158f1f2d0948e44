import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';

import { StarsScreen } from '../screens/child/StarsScreen';
import { SubjectsScreen } from '../screens/child/SubjectsScreen';
import { TodayScreen } from '../screens/child/TodayScreen';
import { ChildTabBar } from './ChildTabBar';
import type { ChildTabRoutes } from './routes';

const Tab = createBottomTabNavigator<ChildTabRoutes>();

export function ChildTabs(): ReactElement {
  const { colors } = useTheme();
  return (
    <Tab.Navigator
      tabBar={(props) => <ChildTabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Subjects" component={SubjectsScreen} />
      <Tab.Screen name="Stars" component={StarsScreen} />
    </Tab.Navigator>
  );
}
