import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Column, Columns } from '@/components/common/Columns';
import { Notice } from '@/components/common/Notice';
import { SwitchRow } from '@/components/common/SwitchRow';
import type { ProfileSettings } from '@/domain/profile';
import { splitPseudonym } from '@/domain/pseudonyms';

import { DifficultySelector } from './DifficultySelector';
import { GradeSelector } from './GradeSelector';
import { PseudonymPicker } from './PseudonymPicker';

interface ProfileFormProps {
  settings: ProfileSettings;
  isPseudonymTaken: boolean;
  onChange: (changes: Partial<ProfileSettings>) => void;
}

export function ProfileForm({
  settings,
  isPseudonymTaken,
  onChange,
}: ProfileFormProps): ReactElement {
  const { t } = useTranslation('profiles');
  return (
    <Columns>
      <Column>
        <PseudonymPicker
          value={settings.pseudonym}
          onChange={(pseudonym) =>
            onChange({ pseudonym, avatarId: splitPseudonym(pseudonym).animalId })
          }
        />
        {isPseudonymTaken && <Notice variant="error" message={t('pseudonym.taken')} />}
      </Column>
      <Column>
        <AppText variant="subtitle">{t('grade')}</AppText>
        <GradeSelector value={settings.grade} onChange={(grade) => onChange({ grade })} />
        <AppText variant="subtitle">{t('defaultDifficulty')}</AppText>
        <DifficultySelector
          value={settings.defaultDifficulty}
          onChange={(defaultDifficulty) => onChange({ defaultDifficulty })}
        />
        <SwitchRow
          icon="volume-high-outline"
          title={t('readAloud.title')}
          description={t('readAloud.description')}
          value={settings.readAloud}
          onChange={(readAloud) => onChange({ readAloud })}
        />
        <SwitchRow
          icon="leaf-outline"
          title={t('calmMode.title')}
          description={t('calmMode.description')}
          value={settings.calmMode}
          onChange={(calmMode) => onChange({ calmMode })}
        />
      </Column>
    </Columns>
  );
}
