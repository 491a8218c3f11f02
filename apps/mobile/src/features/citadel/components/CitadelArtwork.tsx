import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { GradientCard } from '../../../components/GradientCard';
import { ARTWORK_HEIGHT, ARTWORK_WIDTH } from '../artwork/layers';
import { buildScene } from '../artwork/scene';
import { getStructure } from '../artwork/structures';
import { ArtworkCanvas } from './ArtworkCanvas';

const STRUCTURE_ANIMATION = FadeIn.delay(400).duration(1200);

interface CitadelArtworkProps {
  level: number;
  borderRadius?: number;
  /** Starts from the previous level, and fades in the structure of `level`. */
  isAnimated?: boolean;
}

export const CitadelArtwork = memo(function CitadelArtwork({
  level,
  borderRadius = 0,
  isAnimated = false,
}: CitadelArtworkProps): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <GradientCard gradient="citadel" style={[StyleSheet.absoluteFill, { borderRadius }]}>
        <View style={StyleSheet.absoluteFill}>
          <ArtworkCanvas layers={buildScene(isAnimated ? level - 1 : level)} />
        </View>
        {isAnimated && (
          <Animated.View
            testID="animated-structure"
            entering={STRUCTURE_ANIMATION}
            style={StyleSheet.absoluteFill}
          >
            <ArtworkCanvas layers={getStructure(level).layers} />
          </Animated.View>
        )}
      </GradientCard>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: ARTWORK_WIDTH / ARTWORK_HEIGHT },
});
