/** A4, in points. Android accepts only integers. */
export const PAGE_SIZE = { width: 595, height: 842 };
export const PAGE_MARGINS = { top: 54, right: 60, bottom: 60, left: 60 };

const { top, right, bottom, left } = PAGE_MARGINS;

export const PAGE_MARGIN_RULE = `@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }`;

export function formatFontFaceRule(fontFamily: string, url: string): string {
  return `@font-face { font-family: '${fontFamily}'; src: url('${url}'); }`;
}
