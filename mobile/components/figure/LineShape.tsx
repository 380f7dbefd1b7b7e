import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { FIGURE_WIDTH, getLineBars, getLineMark } from '@/domain/figureGeometry';
import { isChangingLine, type LineValue } from '@/domain/lines';
import { useColors } from '@/theme';

interface LineShapeProps {
  /** Null draws the dotted outline of a line that is not cast yet. */
  value: LineValue | null;
  centerY: number;
  /** The width on screen, in points. */
  width: number;
  isMuted?: boolean;
}

/** One line, in the coordinates of `figureGeometry`. */
export function LineShape({ value, centerY, width, isMuted }: LineShapeProps): ReactElement {
  const colors = useColors();
  if (value === null) {
    const [bar] = getLineBars(7, centerY);
    // The outline is one point thick at every size, so that it stays visible in a small figure.
    const strokeWidth = FIGURE_WIDTH / width;
    return (
      <Rect
        {...bar}
        x={strokeWidth / 2}
        width={bar.width - strokeWidth}
        fill="none"
        stroke={colors.outline}
        strokeWidth={strokeWidth}
        strokeDasharray={[2 * strokeWidth, 3 * strokeWidth]}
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
