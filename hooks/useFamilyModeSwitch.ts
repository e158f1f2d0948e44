import { CommonActions, useNavigation } from '@react-navigation/native';

import { showSaveError } from '@/components/common/showSaveError';

import { useStores } from './useStores';

/** Returns a function that leaves teacher mode for the profile picker, with no route back. */
export function useFamilyModeSwitch(): () => void {
  const navigation = useNavigation();
  const { settings } = useStores();
  return () => {
    settings.update((state) => ({ ...state, role: 'family' })).catch(showSaveError);
    navigation.dispatch(CommonActions.reset({ routes: [{ name: 'ProfilePicker' }] }));
  };
}
