import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { SIZES } from '@/theme';

interface TaskButtonsProps {
  isLocked: boolean;
  /** Null disables the button. */
  onHelp: (() => void) | null;
  onSubmit: (() => void) | null;
}

export function TaskButtons({ isLocked, onHelp, onSubmit }: TaskButtonsProps): ReactElement {
  const { t } = useTranslation('player');
  const isTextLarge = useIsTextLarge();
  const helpProps = {
    label: t('help'),
    icon: 'bulb-outline',
    isDisabled: onHelp === null,
    onPress: () => onHelp?.(),
    // The disabled look would make the button flicker on every step.
    style: isLocked && styles.locked,
  } as const;

  return (
    <>
      {isTextLarge ? (
        <IconButton
          {...helpProps}
          size={SIZES.control}
          style={[helpProps.style, styles.helpIcon]}
        />
      ) : (
        <Button {...helpProps} variant="outline" size="compact" />
      )}
      <Button
        label={t('submit')}
        icon="checkmark"
        size="compact"
        isDisabled={isLocked || onSubmit === null}
        onPress={() => onSubmit?.()}
        style={styles.submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
  helpIcon: { alignSelf: 'center' },
  submit: { flex: 1 },
});
