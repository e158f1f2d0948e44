import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { OutfitContext } from '@/context/OutfitContext';
import { useClassRefresh } from '@/hooks/useClassQueries';
import { useFamilyModeSwitch } from '@/hooks/useFamilyModeSwitch';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useProfiles } from '@/hooks/useProfiles';
import { useStores } from '@/hooks/useStores';

import { QueryProvider } from '../QueryProvider';
import { AssignmentDetailScreen } from '../screens/teacher/AssignmentDetailScreen';
import { ClassDetailScreen } from '../screens/teacher/ClassDetailScreen';
import { ClassEditorScreen } from '../screens/teacher/ClassEditorScreen';
import { ClassesScreen } from '../screens/teacher/ClassesScreen';
import { NewAssignmentScreen } from '../screens/teacher/NewAssignmentScreen';
import { TeacherAccountScreen } from '../screens/teacher/TeacherAccountScreen';
import { TeacherSignInScreen } from '../screens/teacher/TeacherSignInScreen';
import { TopicPickerScreen } from '../screens/teacher/TopicPickerScreen';
import { TopicPreviewScreen } from '../screens/teacher/TopicPreviewScreen';
import { AdultGate } from './AdultGate';
import type { TeacherRoutes } from './routes';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<TeacherRoutes>();

export function TeacherNavigator(): ReactElement {
  const { status, account } = useStore(useStores().teacherSession);
  const hasChildProfiles = useProfiles().length > 0;
  const switchToFamilyMode = useFamilyModeSwitch();

  const content =
    status === 'active' ? (
      // Each session has its own query cache, which is cleared when the session ends.
      <QueryProvider key={account?.id}>
        <SignedInStack />
      </QueryProvider>
    ) : (
      <TeacherSignInScreen />
    );
  return hasChildProfiles ? <AdultGate onBack={switchToFamilyMode}>{content}</AdultGate> : content;
}

function SignedInStack(): ReactElement {
  const screenOptions = useStackOptions();
  useLiveUpdates(useStores().teacherSession, useClassRefresh());

  return (
    <OutfitContext value="graduate">
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Classes" component={ClassesScreen} />
        <Stack.Screen name="ClassEditor" component={ClassEditorScreen} />
        <Stack.Screen name="ClassDetail" component={ClassDetailScreen} />
        <Stack.Screen name="TopicPicker" component={TopicPickerScreen} />
        <Stack.Screen name="NewAssignment" component={NewAssignmentScreen} />
        <Stack.Screen name="AssignmentDetail" component={AssignmentDetailScreen} />
        <Stack.Screen
          name="TopicPreview"
          component={TopicPreviewScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="TeacherAccount" component={TeacherAccountScreen} />
      </Stack.Navigator>
    </OutfitContext>
  );
}
