import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Grid } from '@/components/common/Grid';
import { IconButton } from '@/components/common/IconButton';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { OwlMessage } from '@/components/owl/OwlMessage';
import { ClassCard } from '@/components/teacher/ClassCard';
import { OwlBanner } from '@/components/owl/OwlBanner';
import { useClassListQuery } from '@/hooks/useClassQueries';
import { useFamilyModeSwitch } from '@/hooks/useFamilyModeSwitch';
import { useIsWide } from '@/hooks/useIsWide';
import { useProfiles } from '@/hooks/useProfiles';

import type { TeacherScreenProps } from '../../navigation/routes';

export function ClassesScreen({ navigation }: TeacherScreenProps<'Classes'>): ReactElement {
  const { t } = useTranslation('teacher');
  const isWide = useIsWide();
  const query = useClassListQuery();
  const hasChildProfiles = useProfiles().length > 0;
  const switchToFamilyMode = useFamilyModeSwitch();

  const accountButton = (
    <IconButton
      icon="person-outline"
      label={t('account.title')}
      onPress={() => navigation.navigate('TeacherAccount')}
    />
  );
  const createButton = (
    <Button
      icon="add"
      label={t('classes.create')}
      onPress={() => navigation.navigate('ClassEditor')}
    />
  );

  return (
    <Screen
      isWide
      title={t('classes.title')}
      onBack={hasChildProfiles ? switchToFamilyMode : undefined}
      headerRight={accountButton}
      footer={query.data && createButton}
    >
      <QueryView query={query}>
        {({ classes }) =>
          classes.length === 0 ? (
            <OwlMessage
              pose="waving"
              title={t('classes.emptyTitle')}
              description={t('classes.emptyMessage')}
            />
          ) : (
            <>
              <Grid columnCount={isWide && classes.length > 1 ? 2 : 1} style={styles.grid}>
                {classes.map((schoolClass) => (
                  <ClassCard
                    key={schoolClass.id}
                    schoolClass={schoolClass}
                    onPress={() => navigation.navigate('ClassDetail', { classId: schoolClass.id })}
                  />
                ))}
              </Grid>
              <OwlBanner title={t('classes.privacyTitle')} message={t('classes.privacyMessage')} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { justifyContent: 'flex-start' },
});
