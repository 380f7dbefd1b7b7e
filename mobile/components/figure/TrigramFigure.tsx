import type { ReactElement } from 'react';
import { Rect, Svg } from 'react-native-svg';
import { FIGURE_WIDTH, getLineBars, LINE_PITCH } from '@/domain/figureGeometry';
import type { Lines } from '@/domain/lines';
import { useColors, type ColorName } from '@/theme';

interface TrigramFigureProps {
  lines: Lines;
  width: number;
  color?: ColorName;
}

/** Three lines, beside text that names them. */
export function TrigramFigure({ lines, width, color = 'figure' }: TrigramFigureProps): ReactElement {
  const colors = useColors();
  const viewBoxHeight = lines.length * LINE_PITCH;
  const bars = lines.flatMap((value, index) => getLineBars(value, viewBoxHeight - (index + 0.5) * LINE_PITCH));
  return (
    <Svg width={width} height={(width * viewBoxHeight) / FIGURE_WIDTH} viewBox={`0 0 ${FIGURE_WIDTH} ${viewBoxHeight}`}>
      {bars.map((bar) => (
        <Rect key={`${bar.x},${bar.y}`} {...bar} fill={colors[color]} />
      ))}
    </Svg>
  );
}
