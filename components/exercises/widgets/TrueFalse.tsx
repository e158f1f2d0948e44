import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Grid } from '@/components/common/Grid';
import { Icon } from '@/components/common/Icon';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { useIsDense } from '../DensityContext';
import { AnswerButton } from '../items/AnswerButton';
import type { WidgetProps } from '../types';

/** Both answers have one colour, so that neither looks like the better one. */
export function TrueFalse({ response, onChange }: WidgetProps<'trueFalse'>): ReactElement {
  const { t } = useTranslation('player');
  const { colors, scale } = useTheme();
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const isDense = useIsDense();

  return (
    <View style={isDense ? styles.denseWidget : styles.widget}>
      <AppText variant="prompt" align="center" color="primary">
        {t('trueFalse.cue')}
      </AppText>
      <Grid columnCount={isTextLarge ? 1 : 2} role="radiogroup">
        {[true, false].map((value) => (
          <AnswerButton
            key={String(value)}
            testID={`option-${value}`}
            role="radio"
            aria-label={t(`trueFalse.${value}`)}
            aria-checked={response === value}
            isSelected={response === value}
            onPress={() => onChange(value)}
            style={isDense ? styles.denseButton : styles.button}
          >
            <Icon
              name={value ? 'thumbs-up-outline' : 'thumbs-down-outline'}
              size={(isDense ? 32 : 40) * scale}
              color={colors.primary}
            />
            <AppText variant="exerciseBold" align="center">
              {t(`trueFalse.${value}`)}
            </AppText>
          </AnswerButton>
        ))}
      </Grid>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    widget: { gap: spacing.gap, paddingTop: spacing.xs },
    denseWidget: { gap: spacing.xs },
    denseButton: { flexGrow: 1, paddingVertical: spacing.xs },
    button: { flexGrow: 1, gap: spacing.xs, paddingVertical: spacing.md },
  });
