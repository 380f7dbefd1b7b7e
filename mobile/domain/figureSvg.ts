import { FIGURE_HEIGHT, FIGURE_WIDTH, getLineBars, getLineCenterY, getLineMark } from './figureGeometry';
import { isChangingLine, type Lines, type LineValue } from './lines';

interface FigureColors {
  figure: string;
  accent: string;
}

function renderLine(value: LineValue, centerY: number, color: string): string {
  const bars = getLineBars(value, centerY).map(
    ({ x, y, width, height, rx }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${rx}" fill="${color}"/>`,
  );
  const mark = getLineMark(value, centerY);
  const markElement = mark
    ? `<path d="${mark.path}" fill="none" stroke="${color}" stroke-width="${mark.strokeWidth}" stroke-linecap="round"/>`
    : '';
  return bars.join('') + markElement;
}

/** Returns a figure as SVG markup, for documents and icons. */
export function renderFigureSvg(lines: Lines, colors: FigureColors): string {
  const elements = lines.map((value, index) =>
    renderLine(value, getLineCenterY(index), isChangingLine(value) ? colors.accent : colors.figure),
  );
  return `<svg viewBox="0 0 ${FIGURE_WIDTH} ${FIGURE_HEIGHT}">${elements.join('')}</svg>`;
}
