import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { getMaxFontScale, SIZES, type Theme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends TextInputProps {
  label: string;
  icon?: IconName;
  /** Shown below the input while there is no error. */
  hint?: string;
  error?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  hint,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  const accentColor = hasError ? colors.danger : colors.primary;
  const outline = { borderColor: accentColor, boxShadow: `0 0 0 1px ${accentColor}` };
  useVoiceOverAnnouncement(error);

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="bodyBold">
        {label}
      </AppText>
      <View style={[styles.box, (isFocused || hasError) && outline]}>
        {icon && <Icon name={icon} size={22} color={accentColor} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={getMaxFontScale('body')}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...inputProps}
        />
        {trailing}
      </View>
      {hasError && (
        <AppText role="alert" accessibilityLiveRegion="polite" variant="detail" color="danger">
          {error}
        </AppText>
      )}
      {!hasError && hint !== undefined && (
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing, typography }: Theme) =>
  StyleSheet.create({
    field: { gap: spacing.xs },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingLeft: spacing.md,
      paddingRight: spacing.xs,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      backgroundColor: colors.card,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: SIZES.control - 2,
      paddingVertical: spacing.sm,
      marginRight: spacing.sm,
      // No lineHeight: iOS moves the text of a single-line input off centre with it.
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      color: colors.text,
      // The surrounding box shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
