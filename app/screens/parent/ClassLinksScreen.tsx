import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Grid } from '@/components/common/Grid';
import { Screen } from '@/components/common/Screen';
import { OwlMessage } from '@/components/owl/OwlMessage';
import { ClassGuide } from '@/components/parent/ClassGuide';
import { ClassLinkCard } from '@/components/parent/ClassLinkCard';
import { ClassPrivacyBanner } from '@/components/parent/ClassPrivacyBanner';
import { useIsPortraitTablet } from '@/components/parent/useIsPortraitTablet';
import { useClassLinks } from '@/hooks/useClassLinks';
import { useFamilySessionStatus } from '@/hooks/useFamilySessionStatus';
import { useIsWide } from '@/hooks/useIsWide';
import { SIZES } from '@/theme';

import type { ParentScreenProps } from '../../navigation/routes';

export function ClassLinksScreen({ navigation }: ParentScreenProps<'ClassLinks'>): ReactElement {
  const { t } = useTranslation('classLinks');
  const links = useClassLinks();
  const isSignedIn = useFamilySessionStatus() === 'active';
  const isWide = useIsWide();
  const isPortraitTablet = useIsPortraitTablet();
  const footer = (
    <Button
      icon="keypad-outline"
      label={t(isSignedIn ? 'enterCode' : 'signInFirst')}
      onPress={() => navigation.navigate('JoinClass')}
    />
  );

  return (
    <Screen
      isWide
      title={t('title')}
      onBack={navigation.goBack}
      footer={footer}
      contentStyle={links.length === 0 && styles.emptyContent}
    >
      {links.length === 0 ? (
        <>
          <OwlMessage pose="waving" title={t('empty.title')} description={t('empty.description')} />
          <ClassPrivacyBanner />
        </>
      ) : (
        <Grid columnCount={isWide && !isPortraitTablet ? 2 : 1} style={styles.grid}>
          {links.map((link) => (
            <ClassLinkCard key={link.membershipId} link={link} />
          ))}
          <ClassGuide />
        </Grid>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyContent: { maxWidth: SIZES.contentMaxWidth },
  grid: { justifyContent: 'flex-start' },
});
