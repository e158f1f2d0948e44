import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useEffect } from 'react';

import { renderWithTabletTheme } from '@/components/child/TabletThemeProvider';
import { ToastHost } from '@/components/common/Toast';
import { ChildProfileContext } from '@/context/ChildProfileContext';
import { OutfitContext } from '@/context/OutfitContext';
import { ThemeProvider } from '@/context/ThemeContext';
import { useProfiles } from '@/hooks/useProfiles';
import { useStores } from '@/hooks/useStores';

import { PlayerScreen } from '../screens/child/PlayerScreen';
import { WorldScreen } from '../screens/child/WorldScreen';
import { ChildTabs } from './ChildTabs';
import type { ChildRoutes, RootScreenProps } from './routes';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<ChildRoutes>();

function ChildStack(): ReactElement {
  const screenOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Group screenLayout={renderWithTabletTheme}>
        <Stack.Screen name="Tabs" component={ChildTabs} />
        <Stack.Screen name="World" component={WorldScreen} />
      </Stack.Group>
      {/* Dragging a card from the left edge must not close the player. */}
      <Stack.Screen name="Player" component={PlayerScreen} options={{ gestureEnabled: false }} />
    </Stack.Navigator>
  );
}

export function ChildNavigator({
  navigation,
  route,
}: RootScreenProps<'Child'>): ReactElement | null {
  const { adultGate } = useStores();
  const profile = useProfiles().find(({ id }) => id === route.params.profileId);
  const isFocused = useIsFocused();
  const isProfileDeleted = profile === undefined;

  useEffect(() => {
    if (!isFocused) return;
    // The device has changed hands.
    adultGate.closeGate();
    if (isProfileDeleted) navigation.popTo('ProfilePicker');
  }, [adultGate, isFocused, isProfileDeleted, navigation]);

  if (!profile) return null;
  return (
    <ChildProfileContext value={profile}>
      <OutfitContext value={profile.outfitId}>
        <ThemeProvider isCalm={profile.calmMode}>
          <ChildStack />
          {/* The host mounted last shows the toasts, here in the child's theme. */}
          {isFocused && <ToastHost />}
        </ThemeProvider>
      </OutfitContext>
    </ChildProfileContext>
  );
}
