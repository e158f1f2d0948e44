import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpeakerButton } from '../SpeakerButton';
import type { ItemContentProps } from './ItemContent';
import { useItemLabel } from './useItemLabel';

interface ItemFrameProps extends ItemContentProps {
  children: ReactNode;
}

/** Lays the speaker of `item` over its button. Screen readers cannot reach a nested button. */
export function ItemFrame({ item, itemIndex, layout, children }: ItemFrameProps): ReactElement {
  const { t } = useTranslation('player');
  const getItemLabel = useItemLabel();
  return (
    <View style={styles.frame}>
      {children}
      <View style={[styles.speaker, styles[layout.orientation]]}>
        <SpeakerButton
          cues={[item.audioFile]}
          label={t('audio.text', { text: getItemLabel(item, itemIndex) })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  speaker: { position: 'absolute', top: 0, pointerEvents: 'box-none' },
  tile: { left: 0 },
  row: { right: 0, bottom: 0, justifyContent: 'center' },
});
