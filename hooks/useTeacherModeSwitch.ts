import { StackActions, useNavigation } from '@react-navigation/native';

import { showSaveError } from '@/components/common/showSaveError';

import { useStores } from './useStores';

/** Returns a function that replaces the parent area with teacher mode. */
export function useTeacherModeSwitch(): () => void {
  const navigation = useNavigation();
  const { settings } = useStores();
  return () => {
    settings.update((state) => ({ ...state, role: 'teacher' })).catch(showSaveError);
    navigation.dispatch(StackActions.replace('Teacher'));
  };
}
