import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';
import { FIGURE_HEIGHT, FIGURE_WIDTH, getLineCenterY } from '@/domain/figureGeometry';
import { describeFigure } from '@/domain/hexagramLabels';
import { LINE_INDEXES_TOP_FIRST, type Lines } from '@/domain/lines';
import { LineShape } from './LineShape';

interface FigureProps {
  lines: Lines;
  width: number;
  /** A 1-based position. Every other line is muted. */
  highlightedPosition?: number;
}

/** A figure beside text that already names it. Lines missing from the end of `lines` are drawn as outlines. */
export function DecorativeFigure({ lines, width, highlightedPosition }: FigureProps): ReactElement {
  return (
    <Svg
      width={width}
      height={(width * FIGURE_HEIGHT) / FIGURE_WIDTH}
      viewBox={`0 0 ${FIGURE_WIDTH} ${FIGURE_HEIGHT}`}
      style={{ flexShrink: 0 }}
    >
      {LINE_INDEXES_TOP_FIRST.map((index) => (
        <LineShape
          key={index}
          value={lines[index] ?? null}
          centerY={getLineCenterY(index)}
          width={width}
          isMuted={highlightedPosition !== undefined && highlightedPosition !== index + 1}
        />
      ))}
    </Svg>
  );
}

/** A hexagram that screen readers describe. */
export function Figure(props: FigureProps): ReactElement {
  return (
    <View accessible role="img" aria-label={describeFigure(props.lines)}>
      <DecorativeFigure {...props} />
    </View>
  );
}
