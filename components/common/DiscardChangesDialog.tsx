import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

/** Asks before any back action leaves a screen with unsaved input. */
export function DiscardChangesDialog({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));

  function discardChanges(): void {
    setPendingAction(null);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  return (
    <Dialog
      isVisible={pendingAction !== null}
      icon="create-outline"
      title={t('discard.title')}
      message={t('discard.message')}
      closeLabel={t('discard.keepEditing')}
      onClose={() => setPendingAction(null)}
      action={{ label: t('actions.discard'), variant: 'destructive', onPress: discardChanges }}
    />
  );
}
