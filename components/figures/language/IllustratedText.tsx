import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { useFigureOptions } from '../FigureContext';
import { HeightReductionContext } from '../HeightReductionContext';
import { PackPicture } from '../PackPicture';

interface IllustratedTextProps {
  picture: string | undefined;
  /** Merges the children into one element for screen readers. */
  label?: string;
  children: ReactNode;
}

const MIN_PICTURE_SIZE = 52;
const MAX_PICTURE_SIZE = 88;

/** A text figure below its optional picture. */
export function IllustratedText({ picture, label, children }: IllustratedTextProps): ReactElement {
  const { isCompact } = useFigureOptions();
  const { scale } = useTheme();
  const heightReduction = useContext(HeightReductionContext);
  const reducedSize = Math.max(MIN_PICTURE_SIZE, MAX_PICTURE_SIZE - heightReduction / scale);
  const isLabeled = label !== undefined;
  return (
    <View
      accessible={isLabeled}
      role={isLabeled ? 'img' : undefined}
      aria-label={label}
      accessibilityLanguage="de"
      style={styles.container}
    >
      {picture && (
        <View style={styles.picture}>
          <PackPicture id={picture} size={(isCompact ? MIN_PICTURE_SIZE : reducedSize) * scale} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', gap: 8 },
  picture: { alignItems: 'center' },
});
