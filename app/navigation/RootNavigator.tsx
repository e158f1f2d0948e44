import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { renderWithTabletTheme } from '@/components/child/TabletThemeProvider';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import type { Stores } from '@/stores/stores';

import { ProfilePickerScreen } from '../screens/onboarding/ProfilePickerScreen';
import { RoleChoiceScreen } from '../screens/onboarding/RoleChoiceScreen';
import { ChildNavigator } from './ChildNavigator';
import { ParentNavigator } from './ParentNavigator';
import type { RootRoutes } from './routes';
import { TeacherNavigator } from './TeacherNavigator';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<RootRoutes>();

function getInitialRouteName({ profiles, settings }: Stores): keyof RootRoutes {
  const { role } = settings.getState();
  if (profiles.getState().profiles.length > 0 || role === 'family') return 'ProfilePicker';
  return role === 'teacher' ? 'Teacher' : 'RoleChoice';
}

export function RootNavigator(): ReactElement {
  const stores = useStores();
  const { isDark } = useTheme();
  const screenOptions = useStackOptions();
  return (
    <NavigationContainer
      theme={isDark ? DarkTheme : DefaultTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator initialRouteName={getInitialRouteName(stores)} screenOptions={screenOptions}>
        <Stack.Group screenLayout={renderWithTabletTheme}>
          <Stack.Screen name="RoleChoice" component={RoleChoiceScreen} />
          <Stack.Screen name="ProfilePicker" component={ProfilePickerScreen} />
        </Stack.Group>
        <Stack.Screen
          name="Child"
          component={ChildNavigator}
          options={{ animation: 'none', gestureEnabled: false }}
        />
        <Stack.Screen name="Parent" component={ParentNavigator} />
        {/* Dragging a card in the topic preview must not close teacher mode. */}
        <Stack.Screen
          name="Teacher"
          component={TeacherNavigator}
          options={{ gestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
