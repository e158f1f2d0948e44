import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Owl } from '@/components/owl/Owl';
import { SpeechBubble } from '@/components/owl/SpeechBubble';
import { useWorldSkyColor, WorldScene } from '@/components/worlds/WorldScene';
import type { Subject } from '@/domain/subjects';
import { useIsWide } from '@/hooks/useIsWide';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { StatusBarBackdrop } from './StatusBarBackdrop';
import type { TopicRowData } from './TopicRow';
import { TOP_BAR_HEIGHT, WorldTopBar } from './WorldTopBar';

interface WorldLayoutProps {
  subject: Subject;
  /** Shown below the scene. */
  introduction: ReactNode;
  rows: TopicRowData[];
  renderRow: (row: TopicRowData) => ReactElement;
  onBack: () => void;
}

const SCENE_HEIGHT_RATIOS = { stacked: 0.26, split: 0.48 };
const OWL_HEIGHT_RATIO = 0.24;

/** The scene scrolls above the topics. On a tablet in landscape it stays beside them. */
export function WorldLayout({
  subject,
  introduction,
  rows,
  renderRow,
  onBack,
}: WorldLayoutProps): ReactElement {
  const { t } = useTranslation('child');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const skyColor = useWorldSkyColor(subject);
  const { width, height } = useWindowDimensions();
  const isSplit = useIsWide() && width > height;
  const sceneHeight = height * SCENE_HEIGHT_RATIOS[isSplit ? 'split' : 'stacked'];
  const [isScrolledPastScene, setIsScrolledPastScene] = useState(false);

  const header = (
    <>
      <WorldScene subject={subject} style={{ height: sceneHeight }} />
      <View style={styles.sheet}>{introduction}</View>
    </>
  );

  return (
    <View style={styles.panes}>
      <WorldTopBar subject={subject} isOpaque={isScrolledPastScene && !isSplit} onBack={onBack} />
      {isSplit && (
        <View style={[styles.pane, styles.scenePane]}>
          <StatusBarBackdrop color={skyColor} />
          {header}
          <View style={styles.owl}>
            <Owl pose="waving" size={Math.round(height * OWL_HEIGHT_RATIO)} />
            <SpeechBubble>
              <AppText variant="exerciseBold">{t('world.prompt')}</AppText>
            </SpeechBubble>
          </View>
        </View>
      )}
      <View style={styles.pane}>
        <StatusBarBackdrop color={isSplit ? undefined : skyColor} />
        <FlashList
          data={rows}
          bounces={false}
          maintainVisibleContentPosition={{ disabled: true }}
          keyExtractor={({ topic }) => topic.id}
          contentContainerStyle={{
            paddingTop: isSplit ? 16 : 0,
            paddingBottom: insets.bottom + 16,
          }}
          ListHeaderComponent={isSplit ? null : header}
          renderItem={({ item }) => renderRow(item)}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            setIsScrolledPastScene(nativeEvent.contentOffset.y > sceneHeight - TOP_BAR_HEIGHT / 2)
          }
        />
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    pane: { flex: 1 },
    scenePane: { borderRightWidth: 1, borderColor: colors.border },
    sheet: {
      marginTop: -radii.md,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.md,
      paddingBottom: spacing.sm,
      borderTopLeftRadius: radii.lg,
      borderTopRightRadius: radii.lg,
      backgroundColor: colors.background,
    },
    owl: {
      flex: 1,
      flexDirection: 'row',
      paddingHorizontal: spacing.gutter,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
