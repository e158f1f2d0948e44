import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { Schemas } from '@/api/types';
import type { SessionState } from '@/stores/account/sessionStore';

export type SignInRoutes = {
  Credentials: undefined;
  RequestResetCode: { email: string };
  ResetPassword: { email: string };
};

export interface SignInFlowProps {
  role: Schemas['Role'];
  /** Tells the user what the account is for. */
  description: string;
  /** `expired` and `deleted` are explained above the form. */
  sessionStatus: SessionState['status'];
  /** The form stays busy until the promise settles, and shows a rejection. */
  onAuthenticated: (session: Schemas['Session']) => Promise<void>;
  onBack?: () => void;
  /** Rendered below the first form. */
  children?: ReactNode;
}

export type SignInScreenProps<Name extends keyof SignInRoutes> = SignInFlowProps &
  NativeStackScreenProps<SignInRoutes, Name>;
