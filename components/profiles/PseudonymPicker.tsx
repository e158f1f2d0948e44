import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { RowContent } from '@/components/common/RowContent';
import { Touchable } from '@/components/common/Touchable';
import { Avatar } from '@/components/pictures/Avatar';
import { ADJECTIVE_IDS, AVATAR_IDS, type Pseudonym, splitPseudonym } from '@/domain/pseudonyms';
import { useIsWide } from '@/hooks/useIsWide';
import { usePseudonymFormatter } from '@/hooks/usePseudonymFormatter';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

interface PseudonymPickerProps {
  value: Pseudonym;
  onChange: (pseudonym: Pseudonym) => void;
}

const OPTION_LAYOUTS = {
  phone: { size: 60, columnCount: 8 },
  tablet: { size: 84, columnCount: 4 },
};

export function PseudonymPicker({ value, onChange }: PseudonymPickerProps): ReactElement {
  const { t } = useTranslation('profiles');
  const styles = useStyles(createStyles);
  const { size, columnCount } = OPTION_LAYOUTS[useIsWide() ? 'tablet' : 'phone'];
  const formatPseudonym = usePseudonymFormatter();
  const { adjectiveId, animalId } = splitPseudonym(value);
  const nextAdjectiveId = ADJECTIVE_IDS[ADJECTIVE_IDS.indexOf(adjectiveId) + 1] ?? 'swift';
  const scrollViewRef = useRef<ScrollView>(null);

  function revealSelectedAnimal(): void {
    const columnIndex = AVATAR_IDS.indexOf(animalId) % columnCount;
    if (columnIndex >= columnCount / 2) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <Card style={styles.card}>
      <View aria-live="polite" style={styles.preview}>
        <RowContent
          leading={<Avatar avatarId={animalId} size={64} />}
          title={formatPseudonym(value)}
          description={t('pseudonym.hint')}
          trailing={
            <IconButton
              icon="shuffle"
              label={t('pseudonym.next')}
              onPress={() => onChange(`${nextAdjectiveId}-${animalId}`)}
            />
          }
        />
      </View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        onContentSizeChange={revealSelectedAnimal}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.scrollContent}
      >
        <View
          role="radiogroup"
          aria-label={t('pseudonym.animal')}
          style={[styles.options, { width: size * columnCount + 1 }]}
        >
          {AVATAR_IDS.map((avatarId) => (
            <Touchable
              key={avatarId}
              role="radio"
              aria-label={formatPseudonym(`${adjectiveId}-${avatarId}`)}
              aria-checked={avatarId === animalId}
              onPress={() => onChange(`${adjectiveId}-${avatarId}`)}
              style={[
                styles.option,
                { width: size, height: size },
                avatarId === animalId && styles.selectedOption,
              ]}
            >
              <Avatar avatarId={avatarId} size={size - 10} />
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.gap, paddingHorizontal: 0 },
    preview: { paddingHorizontal: spacing.md },
    scrollContent: { flexGrow: 1, justifyContent: 'center' },
    options: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      marginHorizontal: spacing.gap,
    },
    option: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      borderWidth: 3,
      borderColor: colors.card,
    },
    selectedOption: { borderColor: colors.primary },
  });
