import { formatFullDate } from '@/domain/dates';
import { findInterpretation, parseSections, type InterpretationSection } from '@/domain/generatedText';
import { METHOD_LABELS, TOPIC_LABELS, type Reading } from '@/domain/reading';
import { renderCast } from './castHtml';
import { escapeHtml, renderParagraphs } from './html';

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

function renderSection({ heading, body }: InterpretationSection): string {
  const headingHtml = heading === null ? '' : `<h4>${escapeHtml(heading)}</h4>`;
  return headingHtml + renderParagraphs(body);
}

/** Returns one reading's section of the PDF. */
export function renderReading(reading: Reading): string {
  const interpretationText = findInterpretation(reading, 'custom')?.text ?? '';
  const followupsText = findInterpretation(reading, 'followups')?.text ?? '';
  return `<section>
    ${renderHeader(reading)}
    ${renderCast(reading)}
    ${renderProse('Notes', renderParagraphs(reading.notes))}
    ${renderProse('How it unfolded', renderParagraphs(reading.outcome))}
    ${renderProse('Interpretation', parseSections(interpretationText).map(renderSection).join(''))}
    ${renderProse('Follow-up questions', followupsText.split('\n').map(renderParagraphs).join(''))}
  </section>`;
}
