import isEqual from 'fast-deep-equal';
import { formatFullDate } from '@/domain/dates';
import { METHOD_LABELS, TOPIC_LABELS, type Interpretation, type Reading } from '@/domain/reading';
import { renderCast } from './castHtml';
import { escapeHtml, renderParagraphs, splitParagraphs } from './html';

/** A longer question is set as a paragraph, so that the figures stay near the top of the page. */
const MAX_TITLE_LENGTH = 140;

function renderHeader(reading: Reading): string {
  const details = [
    METHOD_LABELS[reading.method],
    reading.topic && TOPIC_LABELS[reading.topic],
    reading.status === 'draft' && 'Draft',
  ];
  const questionClass = reading.question.length > MAX_TITLE_LENGTH ? 'long-question' : 'question';
  return `<header class="label"><span>${formatFullDate(reading)}</span><span>${details.filter(Boolean).join(' · ')}</span></header>
    <h2 class="${questionClass}" dir="auto">${escapeHtml(reading.question)}</h2>`;
}

function renderProse(title: string, contentHtml: string): string {
  return contentHtml === '' ? '' : `<h3>${title}</h3><div class="prose">${contentHtml}</div>`;
}

/** In a block of several lines, the first is its heading. */
function renderInterpretationBlock(block: string): string {
  const [heading, ...bodyLines] = block.split('\n');
  if (bodyLines.length === 0) return renderParagraphs(block);
  return `<h4>${escapeHtml(heading)}</h4>${renderParagraphs(bodyLines.join('\n'))}`;
}

function renderInterpretation({ kind, text }: Interpretation): string {
  return kind === 'custom'
    ? renderProse('Interpretation', splitParagraphs(text).map(renderInterpretationBlock).join(''))
    : renderProse('Follow-up questions', text.split('\n').map(renderParagraphs).join(''));
}

/** Returns one reading's section of the PDF. An interpretation made for other lines is omitted, as on screen. */
export function renderReading(reading: Reading): string {
  const interpretations = reading.interpretations
    .filter(({ lines }) => isEqual(lines, reading.lines))
    .map(renderInterpretation);
  return `<section>
    ${renderHeader(reading)}
    ${renderCast(reading)}
    ${renderProse('Notes', renderParagraphs(reading.notes))}
    ${renderProse('How it unfolded', renderParagraphs(reading.outcome))}
    ${interpretations.join('')}
  </section>`;
}
