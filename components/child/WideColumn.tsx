import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useWideGutter } from '@/hooks/useWideGutter';

export function WideColumn({ style, ...viewProps }: ViewProps): ReactElement {
  const paddingHorizontal = useWideGutter();
  return <View style={[{ paddingHorizontal }, style]} {...viewProps} />;
}
