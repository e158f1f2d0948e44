import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { GradeSelector } from '@/components/profiles/GradeSelector';
import { useTheme } from '@/hooks/useTheme';

/** Has the spacing of a `TextField`, so that both align side by side. */
export function GradeField(props: ComponentProps<typeof GradeSelector>): ReactElement {
  const { t } = useTranslation('teacher');
  const { spacing } = useTheme();
  return (
    <View style={{ gap: spacing.xs }}>
      <AppText variant="bodyBold">{t('editor.grade')}</AppText>
      <GradeSelector {...props} />
      <AppText variant="detail" color="textSecondary">
        {t('editor.gradeHint')}
      </AppText>
    </View>
  );
}
