import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { deleteClass } from '@/api/classesApi';
import { Button } from '@/components/common/Button';

import { RequestDialog } from './RequestDialog';

interface DeleteClassButtonProps {
  schoolClass: { id: string; name: string };
  onDeleted: () => void;
}

export function DeleteClassButton({
  schoolClass,
  onDeleted,
}: DeleteClassButtonProps): ReactElement {
  const { t } = useTranslation(['teacher', 'common']);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <Button
        variant="destructiveGhost"
        icon="trash-outline"
        label={t('editor.delete')}
        onPress={() => setIsDialogVisible(true)}
        style={styles.button}
      />
      {isDialogVisible && (
        <RequestDialog
          isDestructive
          icon="trash-outline"
          title={t('editor.deleteTitle', { name: schoolClass.name })}
          message={t('editor.deleteMessage')}
          actionLabel={t('common:actions.delete')}
          request={(sendRequest) => deleteClass(sendRequest, schoolClass.id)}
          successMessage={t('editor.deleted')}
          onSuccess={onDeleted}
          onClose={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', marginTop: 'auto' },
});
