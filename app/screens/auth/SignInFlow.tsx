import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useStackOptions } from '../../navigation/useStackOptions';
import { CredentialsScreen } from './CredentialsScreen';
import { RequestResetCodeScreen } from './RequestResetCodeScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import type { SignInFlowProps, SignInRoutes } from './types';

const Stack = createNativeStackNavigator<SignInRoutes>();

/** Sign-in, registration and password reset for either role. It fills one route and stores nothing. */
export function SignInFlow(flowProps: SignInFlowProps): ReactElement {
  const screenOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Credentials">
        {(screenProps) => <CredentialsScreen {...flowProps} {...screenProps} />}
      </Stack.Screen>
      <Stack.Screen name="RequestResetCode">
        {(screenProps) => <RequestResetCodeScreen {...flowProps} {...screenProps} />}
      </Stack.Screen>
      <Stack.Screen name="ResetPassword">
        {(screenProps) => <ResetPasswordScreen {...flowProps} {...screenProps} />}
      </Stack.Screen>
    </Stack.Navigator>
  );
}
