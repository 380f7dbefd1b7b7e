import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { LineFigure } from '@/components/figure/LineFigure';
import { ThemedText } from '@/components/ui';
import {
  isChangingLine,
  isYangLine,
  LINE_INDEXES_TOP_FIRST,
  LINE_NAMES,
  type Lines,
  type LineValue,
} from '@/domain/lines';
import { durations, spacing } from '@/theme';

const MAX_LINE_WIDTH = 200;
// Widths of the labels on either side of a line, at the default text size.
const VALUE_LABEL_WIDTH = 12;
const KIND_LABEL_WIDTH = 62;

export function describeSlot(index: number, value: LineValue | undefined): string {
  if (value === undefined) return `Line ${index + 1}: not cast yet`;
  return `Line ${index + 1}: ${value}, ${LINE_NAMES[value]}${isChangingLine(value) ? ', changing' : ''}`;
}

function getKindLabel(value: LineValue): string {
  if (isChangingLine(value)) return 'changing';
  return isYangLine(value) ? 'yang' : 'yin';
}

function RevealedLine({ value, width }: { value: LineValue; width: number }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durations.lineReveal, reduceMotion: ReduceMotion.Never }));
  }, [progress]);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scaleX: isMotionReduced ? 1 : 0.4 + 0.6 * progress.get() }],
  }));
  return (
    <Animated.View style={style}>
      <LineFigure value={value} width={width} />
    </Animated.View>
  );
}

interface LineSlotProps {
  index: number;
  value: LineValue | undefined;
  scale: number;
}

function LineSlot({ index, value, scale }: LineSlotProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const labelsWidth = (VALUE_LABEL_WIDTH + KIND_LABEL_WIDTH) * fontScale;
  const lineWidth = Math.min(MAX_LINE_WIDTH * scale, width - labelsWidth - 2 * (spacing.lg + spacing.md));
  const isChanging = value !== undefined && isChangingLine(value);
  const color = isChanging ? 'accent' : 'secondaryText';
  const weightStyle = isChanging && styles.changingLabel;
  return (
    <View
      accessible
      role="img"
      aria-label={describeSlot(index, value)}
      style={[styles.slot, { minHeight: 18 * fontScale }]}
    >
      <ThemedText
        variant="detail"
        color={color}
        style={[styles.valueLabel, weightStyle, { minWidth: VALUE_LABEL_WIDTH * fontScale }]}
      >
        {value}
      </ThemedText>
      {value ? <RevealedLine value={value} width={lineWidth} /> : <LineFigure value={null} width={lineWidth} />}
      <ThemedText
        variant="detail"
        color={color}
        style={[styles.kindLabel, weightStyle, { minWidth: KIND_LABEL_WIDTH * fontScale }]}
      >
        {value && getKindLabel(value)}
      </ThemedText>
    </View>
  );
}

/** The six slots of a cast, filled from the bottom. */
export function LineSlots({ lines, scale }: { lines: Lines; scale: number }): ReactElement {
  return (
    <View>
      {LINE_INDEXES_TOP_FIRST.map((index) => (
        <LineSlot key={index} index={index} value={lines[index]} scale={scale} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  valueLabel: { flex: 1, textAlign: 'right' },
  kindLabel: { flex: 1 },
  changingLabel: { fontWeight: '600' },
});
