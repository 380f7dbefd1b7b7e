import { isChangingLine, isYangLine, LINE_COUNT, type Lines, type LineValue } from './lines';

// All lengths are percentages of the figure's width.
export const FIGURE_WIDTH = 100;
export const LINE_PITCH = 18;
const BAR_HEIGHT = 10;
const BAR_RADIUS = 1.6;
const YIN_GAP = 18;
const RING_RADIUS = 5.7;
const CROSS_RADIUS = 3.4;
/** Space above and below the bars for a ring, which is taller than its bar. */
const VERTICAL_MARGIN = 3;

export const FIGURE_HEIGHT = FIGURE_WIDTH + 2 * VERTICAL_MARGIN;

/** The lines of the Sixfold mark. */
export const BRAND_LINES: Lines = [7, 8, 7, 8, 9, 7];

interface Bar {
  x: number;
  y: number;
  width: number;
  height: number;
  rx: number;
}

interface Mark {
  path: string;
  strokeWidth: number;
}

export function getLineCenterY(lineIndex: number): number {
  return VERTICAL_MARGIN + BAR_HEIGHT / 2 + (LINE_COUNT - 1 - lineIndex) * LINE_PITCH;
}

/** Returns a line's rectangles. An old yang stops at its ring, so the ring is hollow on any background. */
export function getLineBars(value: LineValue, centerY: number): Bar[] {
  const bar = { x: 0, y: centerY - BAR_HEIGHT / 2, width: FIGURE_WIDTH, height: BAR_HEIGHT, rx: BAR_RADIUS };
  if (value === 7) return [bar];
  const gap = isYangLine(value) ? 1.4 * RING_RADIUS : YIN_GAP;
  const width = (FIGURE_WIDTH - gap) / 2;
  return [
    { ...bar, width },
    { ...bar, width, x: width + gap },
  ];
}

/** Returns the stroked mark of a changing line: a ring for 9, a cross for 6. */
export function getLineMark(value: LineValue, centerY: number): Mark | null {
  if (!isChangingLine(value)) return null;
  const centerX = FIGURE_WIDTH / 2;
  if (isYangLine(value)) {
    const arc = `a${RING_RADIUS} ${RING_RADIUS} 0 1 0`;
    const diameter = 2 * RING_RADIUS;
    return { path: `M${centerX - RING_RADIUS} ${centerY}${arc} ${diameter} 0${arc} ${-diameter} 0z`, strokeWidth: 3.8 };
  }
  const size = 2 * CROSS_RADIUS;
  return {
    path: `M${centerX - CROSS_RADIUS} ${centerY - CROSS_RADIUS}l${size} ${size}m0 ${-size}l${-size} ${size}`,
    strokeWidth: 2.2,
  };
}
