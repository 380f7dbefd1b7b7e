import type { Interpretation } from '@/domain/reading';
import { buildReading, parseLines } from '@/test/readings';
import { renderJournalDocument, renderReadingDocument } from './documentHtml';

function renderHtml(fields: Parameters<typeof buildReading>[0]) {
  return renderReadingDocument(buildReading(fields), '');
}

function listHeadings(html: string) {
  return [...html.matchAll(/<h3>(.*?)<\/h3>/g)].map((match) => match[1]);
}

function buildInterpretation(kind: Interpretation['kind'], text: string, lines = '779878'): Interpretation {
  return { id: kind, readingId: 'a', kind, text, lines: parseLines(lines), createdAt: '2027-01-09T14:00:00.000Z' };
}

test('gives the first and last local day on the title page', () => {
  const readings = [buildReading({ createdAt: '2026-03-04T02:00:00.000Z' }), buildReading()];

  expect(renderJournalDocument(readings, '')).toContain('3 March 2026 – 9 January 2027');
});

test('orders those days when westward travel dates the later reading earlier', () => {
  const readings = [
    buildReading({ createdAt: '2027-01-08T16:00:00.000Z', utcOffsetMinutes: 540 }),
    buildReading({ createdAt: '2027-01-09T04:00:00.000Z', utcOffsetMinutes: -480 }),
  ];

  expect(renderJournalDocument(readings, '')).toContain('8 January 2027 – 9 January 2027');
});

test('has a section for the title page and one for each reading', () => {
  expect(renderJournalDocument([buildReading(), buildReading()], '').match(/<section/g)).toHaveLength(3);
});

test('includes the texts, notes, outcome, interpretation and follow-up questions', () => {
  const interpretations = [
    buildInterpretation('custom', 'Now\nWait.'),
    buildInterpretation('followups', 'Why?\nWhen?'),
  ];

  expect(listHeadings(renderHtml({ notes: 'Wait.', outcome: 'It held.', interpretations }))).toEqual([
    '5 Waiting',
    'Changing line',
    '60 Limitation',
    'Notes',
    'How it unfolded',
    'Interpretation',
    'Follow-up questions',
  ]);
});

test('omits the parts that a reading lacks', () => {
  expect(listHeadings(renderHtml({ lines: '777777', notes: ' \n' }))).toEqual(['1 The Creative']);
});

test('omits an interpretation that was made for other lines', () => {
  expect(renderHtml({ interpretations: [buildInterpretation('custom', 'Outdated.', '777777')] })).not.toContain(
    'Outdated.',
  );
});

test.each([
  { question: '<b>&' },
  { notes: '<b>&' },
  { outcome: '<b>&' },
  { interpretations: [buildInterpretation('custom', '<b>&\nBody.')] },
  { interpretations: [buildInterpretation('followups', '<b>&')] },
])('escapes the markup in %j', (fields) => {
  expect(renderHtml(fields)).toContain('&lt;b&gt;&amp;');
});

test('turns a run of blank lines into one paragraph break', () => {
  expect(renderHtml({ notes: `One.${'\r\n '.repeat(80)}\nTwo.\n\n` })).toContain(
    '<p dir="auto">One.</p><p dir="auto">Two.</p></div>',
  );
});

test('draws line 1 lowest', () => {
  const bars = [...renderHtml({ lines: '788888' }).matchAll(/<rect x="0" y="(\d+)" width="(\d+)"/g)];

  expect(Object.fromEntries(bars.map(([, y, width]) => [y, Number(width)]))).toEqual({
    3: 41,
    21: 41,
    39: 41,
    57: 41,
    75: 41,
    93: 100,
  });
});

test.each([
  ['999999', true],
  ['666666', true],
  ['777779', false],
  ['969696', false],
])('for the lines %s, the text for all six lines is included: %s', (lines, expected) => {
  expect(renderHtml({ lines }).includes('All six lines')).toBe(expected);
});
