import type { ReactElement } from 'react';
import { Svg } from 'react-native-svg';
import { FIGURE_WIDTH, LINE_PITCH } from '@/domain/figureGeometry';
import type { LineValue } from '@/domain/lines';
import { LineShape } from './LineShape';

/** A single line. Six of them, stacked without a gap, have a hexagram's proportions. */
export function LineFigure({ value, width }: { value: LineValue | null; width: number }): ReactElement {
  return (
    <Svg width={width} height={(width * LINE_PITCH) / FIGURE_WIDTH} viewBox={`0 0 ${FIGURE_WIDTH} ${LINE_PITCH}`}>
      <LineShape value={value} centerY={LINE_PITCH / 2} width={width} />
    </Svg>
  );
}
