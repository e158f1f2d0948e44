import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type PlanCardStatus, PlanCardView } from '@/components/child/PlanCardView';
import { SpeechDownloadRow } from '@/components/child/SpeechDownloadRow';
import { StatusBarBackdrop } from '@/components/child/StatusBarBackdrop';
import { TodayHeader } from '@/components/child/TodayHeader';
import { WideColumn } from '@/components/child/WideColumn';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useMeadowSkyColor } from '@/components/worlds/MeadowScene';
import { getCardKey } from '@/domain/plan/planCard';
import { getTopicProgress } from '@/domain/progress/progress';
import { useChildProfile } from '@/hooks/useChildProfile';
import { useColumnCount } from '@/hooks/useColumnCount';
import { type PlanEntry, useDailyPlan } from '@/hooks/useDailyPlan';
import { useProgress } from '@/hooks/useProgress';
import { usePseudonymFormatter } from '@/hooks/usePseudonymFormatter';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { useWideGutter } from '@/hooks/useWideGutter';
import type { Theme } from '@/theme';

import type { ChildTabScreenProps } from '../../navigation/routes';

function getDayStatus(entries: PlanEntry[]): 'fresh' | 'started' | 'finished' | 'empty' {
  if (entries.length === 0) return 'empty';
  if (entries.every(({ isFinished }) => isFinished)) return 'finished';
  return entries.some(({ isFinished }) => isFinished) ? 'started' : 'fresh';
}

export function TodayScreen({ navigation }: ChildTabScreenProps<'Today'>): ReactElement {
  const { t } = useTranslation('child');
  const styles = useStyles(createStyles);
  const formatPseudonym = usePseudonymFormatter();
  const skyColor = useMeadowSkyColor();
  const listPadding = useWideGutter() - useTheme().spacing.gap / 2;
  const profile = useChildProfile();
  const progress = useProgress(profile.id);
  const { entries, suggestion } = useDailyPlan(profile);
  // Three columns would leave the fourth of four cards alone in its row.
  const columnCount = useColumnCount(350, entries.length === 4 ? [1, 2] : [1, 2, 3]);
  const nextEntry = entries.find(({ isFinished }) => !isFinished);
  const dayStatus = getDayStatus(entries);
  const listRef = useRef<FlashListRef<PlanEntry>>(null);

  useEffect(() => {
    // After the last card, the owl and her suggestion would be above the visible area.
    if (dayStatus !== 'started') listRef.current?.scrollToTop({ animated: false });
  }, [dayStatus]);

  function openEntry({ card, isFinished }: PlanEntry): void {
    const { topicId } = card;
    if (card.source === 'assignment' && !isFinished) {
      navigation.navigate('Player', {
        topicId,
        difficulty: card.difficulty,
        assignmentId: card.assignmentId,
      });
    } else {
      navigation.navigate('Player', { topicId });
    }
  }

  function openDownloads(): void {
    navigation.navigate('Parent', {
      screen: 'Downloads',
      params: { grade: profile.grade },
      origin: { profileId: profile.id, reason: 'downloadNeeded' },
    });
  }

  function getMessage(): string {
    if (nextEntry || suggestion?.source === 'new') return t(`today.${dayStatus}.message`);
    return t(suggestion ? `today.suggestions.${suggestion.source}` : 'today.chooseFreely');
  }

  function getCardStatus(entry: PlanEntry): PlanCardStatus {
    if (entry.isFinished) return 'finished';
    return entry === nextEntry ? 'next' : 'open';
  }

  const header = (
    <View style={{ marginHorizontal: -listPadding }}>
      <TodayHeader
        pose={dayStatus === 'finished' ? 'happy' : 'waving'}
        title={t(`today.${dayStatus}.title`, { name: formatPseudonym(profile.pseudonym) })}
        message={getMessage()}
        onSwitchProfile={() => navigation.popTo('ProfilePicker')}
      />
      <WideColumn style={styles.sections}>
        {suggestion && (
          <>
            <AppText role="heading" variant="title">
              {t('today.suggestion')}
            </AppText>
            <PlanCardView
              topic={suggestion.topic}
              source={suggestion.source}
              difficulty={suggestion.difficulty}
              stars={getTopicProgress(progress, suggestion.topic.id).stars}
              status="next"
              isFeatured
              onPress={() =>
                navigation.navigate('Player', {
                  topicId: suggestion.topic.id,
                  difficulty: suggestion.difficulty,
                })
              }
            />
          </>
        )}
        {!nextEntry && (
          <Button
            variant={suggestion ? 'outline' : 'primary'}
            icon="map"
            label={t('today.openWorlds')}
            onPress={() => navigation.navigate('Subjects')}
            style={styles.worldsButton}
          />
        )}
        {entries.length > 0 && (
          <AppText role="heading" variant="title">
            {t('today.plan')}
          </AppText>
        )}
      </WideColumn>
    </View>
  );

  return (
    <>
      <StatusBarBackdrop color={skyColor} />
      <FlashList
        // FlashList keeps its row heights when `numColumns` changes.
        key={columnCount}
        ref={listRef}
        data={entries}
        numColumns={columnCount}
        bounces={false}
        maintainVisibleContentPosition={{ disabled: true }}
        keyExtractor={({ card }) => getCardKey(card)}
        contentContainerStyle={{ ...styles.list, paddingHorizontal: listPadding }}
        ListHeaderComponent={header}
        ListFooterComponent={<SpeechDownloadRow onPress={openDownloads} />}
        ListFooterComponentStyle={styles.footer}
        renderItem={({ item: entry }) => (
          <View style={styles.cell}>
            <PlanCardView
              topic={entry.topic}
              source={entry.card.source}
              assignmentId={
                entry.card.source === 'assignment' ? entry.card.assignmentId : undefined
              }
              stars={entry.stars}
              status={getCardStatus(entry)}
              isDisabled={!entry.isPlayable}
              onPress={() => openEntry(entry)}
            />
          </View>
        )}
      />
    </>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    list: { paddingBottom: spacing.md },
    sections: { gap: spacing.gap, paddingVertical: spacing.gap / 2 },
    worldsButton: { alignSelf: 'center', marginVertical: spacing.sm },
    footer: { padding: spacing.gap / 2 },
    cell: { flexGrow: 1, padding: spacing.gap / 2 },
  });
