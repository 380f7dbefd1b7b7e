import { compareAsc } from 'date-fns/compareAsc';
import { formatIsoDay, toLocalDate } from '@/domain/dates';
import { formatDayRange } from '@/domain/dayRanges';
import { BRAND_LINES } from '@/domain/figureGeometry';
import { renderFigureSvg } from '@/domain/figureSvg';
import type { Reading } from '@/domain/reading';
import { formatCount } from '@/domain/text';
import { lightColors } from '@/theme/colors';
import { documentStyles } from '@/theme/documentStyles';
import { renderReading } from './readingHtml';

function renderTitlePage(readings: Reading[]): string {
  // After westward travel, a later reading can have an earlier local day.
  const days = readings.map(toLocalDate).sort(compareAsc).map(formatIsoDay);
  const dayRange = { firstDay: days[0], lastDay: days[days.length - 1] };
  return `<section class="title-page">
    ${renderFigureSvg(BRAND_LINES, lightColors)}
    <h1>I Ching journal</h1>
    <p class="dates">${formatDayRange(dayRange, 'd MMMM yyyy')}</p>
    <p class="label">${formatCount(readings.length, 'reading')}</p>
    <footer>
      <p class="detail">Lines are counted from the bottom. A ring marks a changing yang line, and a cross a changing yin line.</p>
      <p class="label">Kept with Sixfold</p>
    </footer>
  </section>`;
}

function renderDocument(title: string, sections: string[], printStyles: string): string {
  return `<!DOCTYPE html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title}</title>
    <style>${printStyles}${documentStyles}</style>
  </head>
  <body>${sections.join('')}</body>
</html>`;
}

/** Returns a title page, then each of `readings` from a new page. `readings` must be oldest first and not empty. */
export function renderJournalDocument(readings: Reading[], printStyles: string): string {
  return renderDocument('I Ching journal', [renderTitlePage(readings), ...readings.map(renderReading)], printStyles);
}

export function renderReadingDocument(reading: Reading, printStyles: string): string {
  return renderDocument('I Ching reading', [renderReading(reading)], printStyles);
}
