import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsWide } from '@/hooks/useIsWide';

import { Grid } from './Grid';

/** A list of similar cards, in one column on phones and two on tablets. */
export function CardGrid({ children }: { children: ReactNode }): ReactElement {
  const columnCount = useIsWide() ? 2 : 1;
  return (
    <Grid columnCount={columnCount} style={styles.grid}>
      {children}
    </Grid>
  );
}

const styles = StyleSheet.create({
  grid: { justifyContent: 'flex-start' },
});
