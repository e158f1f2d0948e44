import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Card } from '@/components/common/Card';
import { RowContent } from '@/components/common/RowContent';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { showSaveError } from '@/components/common/showSaveError';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { LANGUAGES } from '@/locales/i18n';

const CHOICES = ['device', ...LANGUAGES] as const;

export function LanguageSetting(): ReactElement {
  const { t } = useTranslation('auth');
  const { spacing } = useTheme();
  const { settings } = useStores();
  const language = useStore(settings, (state) => state.language);

  function saveChoice(choice: (typeof CHOICES)[number]): void {
    settings
      .update((state) => ({ ...state, language: choice === 'device' ? null : choice }))
      .catch(showSaveError);
  }

  return (
    <Card style={{ gap: spacing.gap }}>
      <RowContent icon="language-outline" title={t('language.title')} />
      <SegmentedControl
        label={t('language.title')}
        options={CHOICES.map((choice) => ({ value: choice, label: t(`language.${choice}`) }))}
        value={language ?? 'device'}
        onChange={saveChoice}
      />
    </Card>
  );
}
