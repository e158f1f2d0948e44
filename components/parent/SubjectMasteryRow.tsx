import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Touchable } from '@/components/common/Touchable';
import { SubjectIcon } from '@/components/pictures/SubjectIcon';
import type { Subject } from '@/domain/subjects';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { SIZES, type Theme } from '@/theme';

/** Keeps the subject and its value on one line with large text. */
const MAX_FONT_SCALE = 1.4;

interface SubjectMasteryRowProps {
  subject: Subject;
  mastery: number | null;
  onPress: () => void;
}

export function SubjectMasteryRow({
  subject,
  mastery,
  onPress,
}: SubjectMasteryRowProps): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const { colors, subjectColors } = useTheme();
  const styles = useStyles(createStyles);
  const name = t(`common:subjectsShort.${subject}`);
  const value = mastery === null ? t('notPracticed') : t('common:percent', { value: mastery });

  return (
    <Touchable aria-label={`${name}, ${value}`} onPress={onPress} style={styles.row}>
      <SubjectIcon subject={subject} size={42} />
      <View aria-hidden style={styles.body}>
        <View style={styles.labels}>
          <AppText variant="bodyBold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {name}
          </AppText>
          <AppText
            variant={mastery === null ? 'caption' : 'body'}
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {value}
          </AppText>
        </View>
        <ProgressBar
          label={name}
          progress={(mastery ?? 0) / 100}
          color={subjectColors[subject].color}
        />
      </View>
      <Icon name="chevron-forward" size={20} color={colors.textSecondary} />
    </Touchable>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: SIZES.touchTarget },
    body: { flex: 1, gap: 2 },
    labels: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
  });
