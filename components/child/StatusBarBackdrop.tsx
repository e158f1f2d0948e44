import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Continues a scene's sky behind the status bar and keeps scrolled content out of that area. */
export function StatusBarBackdrop({ color }: { color?: string }): ReactElement {
  const { top } = useSafeAreaInsets();
  return <View style={{ height: top, backgroundColor: color }} />;
}
