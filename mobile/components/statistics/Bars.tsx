import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { Rect, Svg } from 'react-native-svg';
import { useColors, type ColorName } from '@/theme';

const BAR_RADIUS = 3;
const ZERO_BAR_LENGTH = 2;
const MIN_BAR_LENGTH = 3;
export const MAX_COLUMN_HEIGHT = 84;
const ROW_THICKNESS = 12;
const MARKER_HEIGHT = 20;
const MARKER_WIDTH = 2;

interface BarProps {
  count: number;
  /** The count of a bar at full length. */
  maxCount: number;
  isPeak: boolean;
  /** A whole number: on a phone, `Svg` truncates its size, which would clip the bar. */
  width: number;
}

function getBarLength(count: number, maxCount: number, maxLength: number): number {
  if (count === 0) return ZERO_BAR_LENGTH;
  return Math.max(MIN_BAR_LENGTH, scaleLinear().domain([0, maxCount]).rangeRound([0, maxLength])(count));
}

function getBarColorName(count: number, isPeak: boolean): ColorName {
  if (count === 0) return 'divider';
  return isPeak ? 'accent' : 'chart';
}

export function VerticalBar({ count, maxCount, isPeak, width }: BarProps): ReactElement {
  const colors = useColors();
  const height = getBarLength(count, maxCount, MAX_COLUMN_HEIGHT);
  return (
    <Svg width={width} height={height}>
      <Rect
        width={width}
        height={height}
        rx={Math.min(BAR_RADIUS, height / 2)}
        fill={colors[getBarColorName(count, isPeak)]}
      />
    </Svg>
  );
}

/** Draws a marker at `expectedCount`, which must not exceed `maxCount`. */
export function HorizontalBar({
  count,
  maxCount,
  isPeak,
  width,
  expectedCount,
}: BarProps & { expectedCount?: number }): ReactElement {
  const colors = useColors();
  const length = getBarLength(count, maxCount, width);
  return (
    <Svg width={width} height={MARKER_HEIGHT}>
      <Rect
        y={(MARKER_HEIGHT - ROW_THICKNESS) / 2}
        width={length}
        height={ROW_THICKNESS}
        rx={Math.min(BAR_RADIUS, length / 2)}
        fill={colors[getBarColorName(count, isPeak)]}
      />
      {expectedCount !== undefined && (
        <Rect
          x={getBarLength(expectedCount, maxCount, width) - MARKER_WIDTH}
          width={MARKER_WIDTH}
          height={MARKER_HEIGHT}
          rx={MARKER_WIDTH / 2}
          fill={colors.figure}
        />
      )}
    </Svg>
  );
}
