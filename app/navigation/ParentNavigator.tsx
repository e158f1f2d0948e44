import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ParentHomeScreen } from '../screens/parent/ParentHomeScreen';
import { ProfileEditorScreen } from '../screens/parent/ProfileEditorScreen';
import { ProfilesScreen } from '../screens/parent/ProfilesScreen';
import { AdultGate } from './AdultGate';
import type { ParentRoutes, RootScreenProps } from './routes';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<ParentRoutes>();

export function ParentNavigator({ navigation }: RootScreenProps<'Parent'>): ReactElement {
  const screenOptions = useStackOptions();
  return (
    <AdultGate onBack={navigation.goBack}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="ParentHome" component={ParentHomeScreen} />
        <Stack.Screen name="Profiles" component={ProfilesScreen} />
        <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
      </Stack.Navigator>
    </AdultGate>
  );
}
