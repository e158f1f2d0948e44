import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import type { Subject } from '@/domain/subjects';
import { useIllustrationPalette } from '@/hooks/useIllustrationPalette';

import { SceneBackground } from './SceneBackground';
import { WORLDS } from './worlds';

interface WorldSceneProps {
  subject: Subject;
  /** Defaults to filling the parent. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function useWorldSkyColor(subject: Subject): string {
  const [topColor] = WORLDS[subject].skyColors;
  return useIllustrationPalette('sky')[topColor];
}

/** A subject's world. A wide container shows more terrain, and a tall one more sky. */
export function WorldScene({ subject, style, children }: WorldSceneProps): ReactElement {
  const {
    Landscape,
    skyColors: [topColor, bottomColor],
  } = WORLDS[subject];
  const palette = useIllustrationPalette('sky');
  return (
    <View style={style ?? styles.fill}>
      <SceneBackground colors={[palette[topColor], palette[bottomColor]]}>
        <Svg width="100%" height="100%" viewBox="0 0 320 200" preserveAspectRatio="xMidYMax meet">
          <Landscape />
        </Svg>
      </SceneBackground>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
