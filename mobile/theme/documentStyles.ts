import { lightColors } from './colors';
import { fontFamilies } from './typography';

const { text, secondaryText, accent, divider, outline } = lightColors;
const serif = `'${fontFamilies.serif}', serif`;
const italic = `'${fontFamilies.serifItalic}', serif`;
const semibold = `'${fontFamilies.serifSemibold}', serif`;
const LABEL_COLUMN_WIDTH = '76pt';

/** The style sheet of the PDF. It fills no background, to suit paper. Only Chromium draws the page numbers. */
export const documentStyles = `
@page { @bottom-center { content: counter(page); font: 8.5pt ${serif}; color: ${secondaryText}; } }
@page :first { @bottom-center { content: none; } }
* { margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
body { font: 10.5pt/15pt ${serif}; color: ${text}; overflow-wrap: anywhere; }
section + section { break-before: page; }
svg { display: block; width: 62pt; height: 66pt; }
[lang='zh-Hant'] { font-family: '${fontFamilies.chinese}', serif; font-size: 11pt; }
.label { font: 7pt/15pt ${semibold}; letter-spacing: 0.08em; text-transform: uppercase; color: ${secondaryText}; }
.detail { font-size: 9pt; line-height: 13pt; color: ${secondaryText}; }
.unbreakable, .figures, .passage { break-inside: avoid; }

.title-page { padding-top: 150pt; text-align: center; }
.title-page svg { width: 84pt; height: 89pt; margin: 0 auto 36pt; }
.title-page footer { width: 220pt; margin: 220pt auto 0; }
.title-page .label { margin-top: 14pt; font-size: 8pt; }
h1 { font: 34pt/42pt ${semibold}; letter-spacing: -0.01em; }
.dates { margin-top: 8pt; font: 13pt/18pt ${italic}; }

header { display: flex; justify-content: space-between; padding-bottom: 3pt; border-bottom: 0.5pt solid ${outline}; }
h2 { margin-top: 14pt; }
.question { font: 19pt/24pt ${semibold}; }
.long-question { font: 12.5pt/18pt ${semibold}; }

.figures { display: flex; align-items: center; margin: 16pt 0 18pt; }
figure { display: flex; flex: 1; align-items: center; }
figure [role='img'] { flex: 0 0 ${LABEL_COLUMN_WIDTH}; }
.name { margin-bottom: 2pt; font: 12pt/15pt ${semibold}; }
.arrow { padding: 0 20pt 0 8pt; font-size: 14pt; color: ${accent}; }

h3 { margin-top: 12pt; padding-top: 8pt; border-top: 0.5pt solid ${divider}; font: 12pt/16pt ${semibold}; }
h3, h4 { break-after: avoid; }
.passage, .prose { margin-top: 5pt; padding-left: ${LABEL_COLUMN_WIDTH}; }
.passage .label { float: left; margin: 1pt 0 -4pt -${LABEL_COLUMN_WIDTH}; }
.passage .detail { margin-top: 1pt; }
.changing .label { color: ${accent}; }
.prose h4 { font: 10.5pt/15pt ${italic}; color: ${secondaryText}; }
.prose p { white-space: pre-wrap; }
.prose p + * { margin-top: 7pt; }
`;
