import type { ReactElement } from 'react';

import type { ParentScreenProps } from '../../navigation/routes';
import { FamilySignIn } from './FamilySignIn';

export function FamilySignInScreen({
  navigation,
}: ParentScreenProps<'FamilySignIn'>): ReactElement {
  return <FamilySignIn onBack={navigation.goBack} onSignedIn={navigation.goBack} />;
}
