import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AdultCheckHint } from '@/components/child/AdultCheckHint';
import { ChildProfileContext } from '@/context/ChildProfileContext';
import { useProfiles } from '@/hooks/useProfiles';

import { AccountScreen } from '../screens/parent/AccountScreen';
import { ClassLinksScreen } from '../screens/parent/ClassLinksScreen';
import { CreditsScreen } from '../screens/parent/CreditsScreen';
import { DownloadsScreen } from '../screens/parent/DownloadsScreen';
import { FamilySignInScreen } from '../screens/parent/FamilySignInScreen';
import { JoinClassScreen } from '../screens/parent/JoinClassScreen';
import { PrivacyScreen } from '../screens/parent/PrivacyScreen';
import { ProgressScreen } from '../screens/parent/ProgressScreen';
import { SubjectProgressScreen } from '../screens/parent/SubjectProgressScreen';
import { ParentHomeScreen } from '../screens/parent/ParentHomeScreen';
import { ProfileEditorScreen } from '../screens/parent/ProfileEditorScreen';
import { ProfilesScreen } from '../screens/parent/ProfilesScreen';
import { SubscriptionScreen } from '../screens/parent/SubscriptionScreen';
import { AdultGate } from './AdultGate';
import type { ParentRoutes, RootScreenProps } from './routes';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<ParentRoutes>();

export function ParentNavigator({ navigation, route }: RootScreenProps<'Parent'>): ReactElement {
  const screenOptions = useStackOptions();
  const origin = route.params?.origin;
  const profile = useProfiles().find(({ id }) => id === origin?.profileId);
  const childHint = origin && profile && (
    <ChildProfileContext value={profile}>
      <AdultCheckHint reason={origin.reason} onBack={navigation.goBack} />
    </ChildProfileContext>
  );

  return (
    <AdultGate onBack={navigation.goBack} childHint={childHint} isCalm={profile?.calmMode}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="ParentHome" component={ParentHomeScreen} />
        <Stack.Screen name="Profiles" component={ProfilesScreen} />
        <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
        <Stack.Screen name="Progress" component={ProgressScreen} />
        <Stack.Screen name="SubjectProgress" component={SubjectProgressScreen} />
        <Stack.Screen name="Downloads" component={DownloadsScreen} />
        <Stack.Screen name="Subscription" component={SubscriptionScreen} />
        <Stack.Screen name="ClassLinks" component={ClassLinksScreen} />
        <Stack.Screen name="JoinClass" component={JoinClassScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="FamilySignIn" component={FamilySignInScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
      </Stack.Navigator>
    </AdultGate>
  );
}
