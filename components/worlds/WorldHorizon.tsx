import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G } from 'react-native-svg';

import type { Subject } from '@/domain/subjects';
import { useIllustrationPalette } from '@/hooks/useIllustrationPalette';

import { WaveBand } from './scenery/terrain';
import { WORLDS } from './worlds';

interface WorldHorizonProps {
  subject: Subject;
  style?: StyleProp<ViewStyle>;
}

const MOTIF_X_POSITIONS = [-330, -140, 34, 330, 520, 710];

/** A faint strip of a subject's world that does not compete with an exercise. */
export function WorldHorizon({ subject, style }: WorldHorizonProps): ReactElement {
  const { Motif, motifScale, horizonColor } = WORLDS[subject];
  const color = useIllustrationPalette('scenery')[horizonColor];
  return (
    <View aria-hidden style={[styles.strip, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 56" preserveAspectRatio="xMidYMax meet">
        <G opacity={0.28}>
          {MOTIF_X_POSITIONS.map((x) => (
            <G key={x}>
              <Motif x={x + 34} y={43} scale={motifScale * 0.7} color={color} />
              <Motif x={x} y={42} scale={motifScale} color={color} />
            </G>
          ))}
          <WaveBand color={color} y={42} amplitude={-8} halfWavelength={160} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: 56, pointerEvents: 'none' },
});
