import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFigureOptions } from '../FigureContext';
import { PackPicture } from '../PackPicture';

interface IllustratedTextProps {
  picture: string | undefined;
  /** Merges the children into one element for screen readers. */
  label?: string;
  children: ReactNode;
}

/** A text figure below its optional picture. */
export function IllustratedText({ picture, label, children }: IllustratedTextProps): ReactElement {
  const { isCompact } = useFigureOptions();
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
          <PackPicture id={picture} size={isCompact ? 52 : 88} />
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 520, alignSelf: 'center', gap: 8 },
  picture: { alignItems: 'center' },
});
