import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';

import { fakeAdStore } from '../services/fakeAdSlot';

const TEXTS = {
  de: { title: 'Werbung', message: 'Platzhalter für eine kindgerechte Anzeige' },
  en: { title: 'Advertisement', message: 'Placeholder for a child-appropriate ad' },
};

function closeAd(): void {
  fakeAdStore.setState({ isVisible: false });
}

export function FakeAd(): ReactElement {
  const { t, i18n } = useTranslation();
  const { isVisible } = useStore(fakeAdStore);
  const texts = i18n.language === 'de' ? TEXTS.de : TEXTS.en;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={texts.title}
      visible={isVisible}
      onRequestClose={closeAd}
    >
      <Screen footer={<Button icon="close" label={t('actions.close')} onPress={closeAd} />}>
        <Card style={styles.frame}>
          <EmptyState icon="image-outline" tone="neutral" {...texts} />
        </Card>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
});
