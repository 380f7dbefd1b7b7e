import isEqual from 'fast-deep-equal';
import { formatFullDate } from '@/domain/dates';
import { METHOD_LABELS, TOPIC_LABELS, type Interpretation, type Reading } from '@/domain/reading';
import { renderCast } from './castHtml';
import { escapeHtml, renderParagraphs } from './html';

/** A longer question is set as a paragraph, so that the figures stay near the top of the page. */
const MAX_TITLE_LENGTH = 140;

const INTERPRETATION_TITLES: Record<Interpretation['kind'], string> = {
  custom: 'Interpretation',
  followups: 'Follow-up questions',
};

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

function renderProse(title: string, text: string): string {
  return text.trim() === '' ? '' : `<h3>${title}</h3><div class="prose">${renderParagraphs(text)}</div>`;
}

/** Returns one reading's section of the PDF. An interpretation made for other lines is omitted, as on screen. */
export function renderReading(reading: Reading): string {
  const interpretations = reading.interpretations
    .filter(({ lines }) => isEqual(lines, reading.lines))
    .map(({ kind, text }) => renderProse(INTERPRETATION_TITLES[kind], text));
  return `<section>
    ${renderHeader(reading)}
    ${renderCast(reading)}
    ${renderProse('Notes', reading.notes)}
    ${renderProse('How it unfolded', reading.outcome)}
    ${interpretations.join('')}
  </section>`;
}
