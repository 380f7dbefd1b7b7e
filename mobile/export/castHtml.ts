// The figures and the classic's text for one cast, as HTML for the PDF.
import type { Hexagram } from '@/content/hexagrams';
import { renderFigureSvg } from '@/domain/figureSvg';
import { describeFigure, formatHexagramTitle, formatTrigrams } from '@/domain/hexagramLabels';
import { getHexagram, getHexagramByLines, type Cast } from '@/domain/hexagrams';
import { getResultingLines, LINE_COUNT, LINE_NAMES, type Lines } from '@/domain/lines';
import { lightColors } from '@/theme/colors';
import { escapeHtml } from './html';

function renderFigure(label: string, lines: Lines): string {
  const hexagram = getHexagramByLines(lines);
  return `<figure>
    <div role="img" aria-label="${escapeHtml(describeFigure(lines))}">${renderFigureSvg(lines, lightColors)}</div>
    <figcaption>
      <div class="label">${label}</div>
      <div class="name">${escapeHtml(formatHexagramTitle(hexagram))}</div>
      <div class="detail"><span lang="zh-Hant">${hexagram.chineseName}</span> ${hexagram.pinyin}</div>
      <div class="detail">${formatTrigrams(hexagram)}</div>
    </figcaption>
  </figure>`;
}

function renderPassage(label: string, text: string, explanation?: string): string {
  const explanationHtml = explanation === undefined ? '' : `<p class="detail">${escapeHtml(explanation)}</p>`;
  return `<div class="passage"><h4 class="label">${label}</h4><p>${escapeHtml(text)}</p>${explanationHtml}</div>`;
}

/** WebKit ignores `break-after: avoid`, so the title shares an unbreakable block with the first passage. */
function renderPassages(title: string, [firstPassage, ...otherPassages]: string[]): string {
  return `<div class="unbreakable"><h3>${escapeHtml(title)}</h3>${firstPassage}</div>${otherPassages.join('')}`;
}

function renderHexagramText(hexagram: Hexagram): string {
  return renderPassages(formatHexagramTitle(hexagram), [
    renderPassage('Judgement', hexagram.judgement, hexagram.judgementExplanation),
    renderPassage('Image', hexagram.image),
  ]);
}

function renderChangingLines({ lines, primaryNumber, changingPositions }: Cast): string {
  const { lineTexts, lineExplanations, allLinesText, allLinesExplanation } = getHexagram(primaryNumber);
  const passages = changingPositions.map((position) => {
    const index = position - 1;
    return renderPassage(`Line ${position}<br>${LINE_NAMES[lines[index]]}`, lineTexts[index], lineExplanations[index]);
  });
  if (changingPositions.length === LINE_COUNT && allLinesText !== undefined) {
    passages.push(renderPassage('All six lines', allLinesText, allLinesExplanation));
  }
  const title = changingPositions.length === 1 ? 'Changing line' : 'Changing lines';
  return `<div class="changing">${renderPassages(title, passages)}</div>`;
}

export function renderCast(cast: Cast): string {
  const primaryText = renderHexagramText(getHexagram(cast.primaryNumber));
  if (cast.resultingNumber === null) {
    return `<div class="figures">${renderFigure('No changing lines', cast.lines)}</div>${primaryText}`;
  }
  return `<div class="figures">
      ${renderFigure('Primary', cast.lines)}
      <div class="arrow">→</div>
      ${renderFigure('Resulting', getResultingLines(cast.lines))}
    </div>
    ${primaryText}
    ${renderChangingLines(cast)}
    ${renderHexagramText(getHexagram(cast.resultingNumber))}`;
}
