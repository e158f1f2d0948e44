import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ClassOverview } from '@/api/types';
import { useIsWide } from '@/hooks/useIsWide';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { ClassBanner } from './ClassBanner';
import { InviteCodeCard } from './InviteCodeCard';

/** The invitation code, beside the class's banner on tablets. */
export function ClassHeader({ schoolClass }: { schoolClass: ClassOverview }): ReactElement {
  const styles = useStyles(createStyles);
  const isWide = useIsWide();
  return (
    <View style={styles.row}>
      {isWide && (
        <View style={styles.column}>
          <ClassBanner grade={schoolClass.grade} height={200} />
        </View>
      )}
      <View style={styles.column}>
        <InviteCodeCard schoolClass={schoolClass} />
      </View>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.gap },
    column: { flex: 1 },
  });
