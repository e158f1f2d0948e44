import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { CardGrid } from '@/components/common/CardGrid';
import { Screen } from '@/components/common/Screen';
import { OwlMessage } from '@/components/owl/OwlMessage';
import { ClassLinkCard } from '@/components/parent/ClassLinkCard';
import { ClassPrivacyBanner } from '@/components/parent/ClassPrivacyBanner';
import { useClassLinks } from '@/hooks/useClassLinks';
import { useFamilySessionStatus } from '@/hooks/useFamilySessionStatus';

import type { ParentScreenProps } from '../../navigation/routes';

export function ClassLinksScreen({ navigation }: ParentScreenProps<'ClassLinks'>): ReactElement {
  const { t } = useTranslation('classLinks');
  const links = useClassLinks();
  const isSignedIn = useFamilySessionStatus() === 'active';
  const footer = (
    <Button
      icon="keypad-outline"
      label={t(isSignedIn ? 'enterCode' : 'signInFirst')}
      onPress={() => navigation.navigate('JoinClass')}
    />
  );

  return (
    <Screen isWide={links.length > 0} title={t('title')} onBack={navigation.goBack} footer={footer}>
      {links.length === 0 ? (
        <>
          <OwlMessage pose="waving" title={t('empty.title')} description={t('empty.description')} />
          <ClassPrivacyBanner />
        </>
      ) : (
        <CardGrid>
          {links.map((link) => (
            <ClassLinkCard key={link.membershipId} link={link} />
          ))}
          <ClassPrivacyBanner />
        </CardGrid>
      )}
    </Screen>
  );
}
