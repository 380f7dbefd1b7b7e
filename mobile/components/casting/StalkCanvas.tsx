import { useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { divideStalks, STALK_COUNT, type StalkDivision } from '@/domain/yarrow';
import { useServices } from '@/state/services';
import { spacing } from '@/theme';
import type { CastAnimationProps } from './castPresentations';
import { ResultLabel } from './ResultLabel';
import { Stalk } from './Stalk';
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  createStalkKeyframes,
  DIVISION_DURATION_MS,
  getLandingTime,
} from './stalkKeyframes';

const MAX_CANVAS_WIDTH = 346;
/** The three groups of removed stalks land at the left, in the middle and at the right. */
const HAPTIC_TIMES = [0.2, 0.55, 0.9].map(getLandingTime);

function describeDivision(division: StalkDivision | undefined): string {
  if (!division) return `${STALK_COUNT} stalks`;
  return `${division.removedCounts.join(' + ')} set aside · ${division.lineValue} fours remain`;
}

export function StalkCanvas({ randomBytes, isAnimating, scale }: CastAnimationProps): ReactElement {
  const { haptics } = useServices();
  const { width } = useWindowDimensions();
  const canvasScale = Math.min(MAX_CANVAS_WIDTH * scale, width - 2 * spacing.lg) / CANVAS_WIDTH;
  // Stable keyframes keep the stalks' worklets from being rebuilt on every render.
  const divisions = useMemo(() => randomBytes.map(divideStalks), [randomBytes]);
  const keyframesByStalk = useMemo(() => createStalkKeyframes(divisions), [divisions]);
  const divisionCount = divisions.length;
  // Counting up, with no reset between divisions, means that no frame pairs new keyframes with an old time.
  const progress = useSharedValue(0);

  useEffect(() => {
    if (divisionCount === 0) return;
    // With Reduce Motion the same progress drives a fade, so the timing must still run.
    progress.set(
      withTiming(divisionCount, {
        duration: DIVISION_DURATION_MS,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    const hapticTimers = HAPTIC_TIMES.map((time) => setTimeout(haptics.playImpact, time));
    return () => hapticTimers.forEach((timer) => clearTimeout(timer));
  }, [divisionCount, haptics, progress]);

  return (
    <View style={styles.column}>
      <View aria-hidden style={{ height: CANVAS_HEIGHT * canvasScale }}>
        {keyframesByStalk.map((keyframes, index) => (
          <Stalk
            key={index}
            index={index}
            keyframes={keyframes}
            progress={progress}
            divisionCount={divisionCount}
            scale={canvasScale}
          />
        ))}
      </View>
      <ResultLabel isHidden={isAnimating}>{describeDivision(divisions.at(-1))}</ResultLabel>
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: spacing.sm } });
