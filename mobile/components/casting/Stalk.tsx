import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, type SharedValue } from 'react-native-reanimated';
import { Svg } from 'react-native-svg';
import { DIVISION_DURATION_MS, interpolatePose, STALK_LENGTH, STALK_WIDTH, type StalkKeyframe } from './stalkKeyframes';
import { StalkShape } from './StalkShape';

const VIEW_BOX = `${-STALK_WIDTH / 2} ${-STALK_LENGTH / 2} ${STALK_WIDTH} ${STALK_LENGTH}`;

interface StalkProps {
  index: number;
  keyframes: StalkKeyframe[];
  /** Runs from `divisionCount - 1` to `divisionCount` while `keyframes` play. */
  progress: SharedValue<number>;
  divisionCount: number;
  /** Points per canvas unit. */
  scale: number;
}

export function Stalk({ index, keyframes, progress, divisionCount, scale }: StalkProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const poseStyle = useAnimatedStyle(() => {
    const fraction = progress.get() - (divisionCount - 1);
    const { x, y, degrees } = interpolatePose(keyframes, (isMotionReduced ? 1 : fraction) * DIVISION_DURATION_MS);
    return {
      opacity: isMotionReduced ? fraction : 1,
      transform: [
        { translateX: (x - STALK_WIDTH / 2) * scale },
        { translateY: (y - STALK_LENGTH / 2) * scale },
        { rotate: `${degrees}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.stalk, poseStyle]}>
      <Svg width={STALK_WIDTH * scale} height={STALK_LENGTH * scale} viewBox={VIEW_BOX}>
        <StalkShape index={index} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ stalk: { position: 'absolute', top: 0, left: '50%' } });
