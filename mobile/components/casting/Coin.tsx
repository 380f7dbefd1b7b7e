import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useServices } from '@/state/services';
import { bronzeColors, durations, radius } from '@/theme';
import { CoinFace } from './CoinFace';

const COIN_SIZE = 84;
const FULL_TURN_COUNT = 3;
/** Each coin rises to its own height and lands at its own angle. */
const TRAJECTORIES = [
  { height: 84, landingDegrees: -9 },
  { height: 112, landingDegrees: 16 },
  { height: 96, landingDegrees: 6 },
];

interface CoinProps {
  index: number;
  isHeads: boolean;
  /** Whether the coin flies when it mounts. Remount it for each toss. */
  isTossed: boolean;
  /** 1 is full size. */
  scale: number;
}

export function Coin({ index, isHeads, isTossed, scale }: CoinProps): ReactElement {
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isTossed ? 0 : 1);
  const { height, landingDegrees } = TRAJECTORIES[index];
  const turnCount = isMotionReduced ? 0 : FULL_TURN_COUNT;

  useEffect(() => {
    if (!isTossed) return;
    const duration = durations.coinFlight + index * durations.coinStagger;
    // With Reduce Motion the same progress drives a fade, so the timing must still run.
    progress.set(withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }));
    const landingTimer = setTimeout(haptics.playImpact, duration);
    return () => clearTimeout(landingTimer);
  }, [haptics, index, isTossed, progress]);

  const flightStyle = useAnimatedStyle(() => {
    const time = progress.get();
    if (isMotionReduced) return { opacity: time };
    return {
      transform: [
        { translateY: -4 * height * scale * time * (1 - time) },
        { scaleY: Math.max(0.04, Math.abs(Math.cos(2 * Math.PI * turnCount * time))) },
        { rotate: `${landingDegrees + 360 * time}deg` },
      ],
    };
  });
  const reverseFaceStyle = useAnimatedStyle(() => ({
    opacity: Math.cos(2 * Math.PI * turnCount * progress.get()) < 0 ? 1 : 0,
  }));

  return (
    <Animated.View aria-hidden style={[styles.coin, flightStyle]}>
      <CoinFace isHeads={isHeads} size={COIN_SIZE * scale} />
      <Animated.View style={[StyleSheet.absoluteFill, reverseFaceStyle]}>
        <CoinFace isHeads={!isHeads} size={COIN_SIZE * scale} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  coin: { borderRadius: radius.full, boxShadow: `0 3px 6px ${bronzeColors.shadow}` },
});
