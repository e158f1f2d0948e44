import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/common/Button';

export function ContinueButton(props: Pick<ButtonProps, 'isDisabled' | 'onPress'>): ReactElement {
  const { t } = useTranslation('player');
  return (
    <Button
      label={t('continue')}
      icon="arrow-forward"
      size="compact"
      iconPosition="end"
      style={styles.button}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
