import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { getLineBars, getLineMark } from '@/domain/figureGeometry';
import { isChangingLine, type LineValue } from '@/domain/lines';
import { useColors } from '@/theme';

const OUTLINE_WIDTH = 0.6;

interface LineShapeProps {
  /** Null draws the dotted outline of a line that is not cast yet. */
  value: LineValue | null;
  centerY: number;
  isMuted?: boolean;
}

/** One line, in the coordinates of `figureGeometry`. */
export function LineShape({ value, centerY, isMuted }: LineShapeProps): ReactElement {
  const colors = useColors();
  if (value === null) {
    const [bar] = getLineBars(7, centerY);
    return (
      <Rect
        {...bar}
        x={OUTLINE_WIDTH / 2}
        width={bar.width - OUTLINE_WIDTH}
        fill="none"
        stroke={colors.outline}
        strokeWidth={OUTLINE_WIDTH}
        strokeDasharray="1.4 2"
      />
    );
  }

  const lineColor = isChangingLine(value) ? colors.accent : colors.figure;
  const color = isMuted ? colors.divider : lineColor;
  const mark = getLineMark(value, centerY);
  return (
    <G>
      {getLineBars(value, centerY).map((bar) => (
        <Rect key={bar.x} {...bar} fill={color} />
      ))}
      {mark && <Path d={mark.path} fill="none" stroke={color} strokeWidth={mark.strokeWidth} strokeLinecap="round" />}
    </G>
  );
}
