import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useIsPortraitTablet } from '@/components/parent/useIsPortraitTablet';
import { SubjectIcon } from '@/components/pictures/SubjectIcon';
import { WorldBanner } from '@/components/worlds/WorldBanner';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { PackActions, type PackActionsProps } from './PackActions';
import { PackStatus } from './PackStatus';

/** As high as the name, the status and the progress bar, so that rows stay where they are. */
const MIN_ROW_HEIGHT = 58;

export function PackRow(props: PackActionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const isNarrow = useIsNarrow();
  const isPortraitTablet = useIsPortraitTablet();
  const { pack } = props;
  const hasTwoActions =
    pack.activePack && (pack.state === 'failed' || pack.state === 'updateAvailable');
  const isStacked = isTextLarge || (isNarrow && hasTwoActions);
  const texts = (
    <View>
      <AppText variant="bodyBold">{t(`subjects.${pack.subject}`)}</AppText>
      <PackStatus pack={pack} />
    </View>
  );

  return (
    <Card testID={`pack-${pack.subject}`} style={styles.card}>
      {isPortraitTablet && (
        <View style={styles.banner}>
          <WorldBanner subject={pack.subject} height={92} />
        </View>
      )}
      <View style={styles.row}>
        <SubjectIcon subject={pack.subject} size={44} />
        <View style={styles.texts}>{!isStacked && texts}</View>
        <PackActions {...props} />
      </View>
      {isStacked && texts}
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.gap,
      paddingVertical: spacing.sm,
    },
    banner: { marginVertical: spacing.xs },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.gap,
      minHeight: MIN_ROW_HEIGHT,
    },
    texts: { flex: 1 },
  });
