import { formatBackup, ignoreProgress } from '@/test/backups';
import { createPickedFile } from '@/test/fakeFiles';
import { buildReading } from '@/test/readings';
import { parseBackup } from './backupParser';

const reading = buildReading({ id: 'a', notes: 'Über 乾\nSecond line.' });
const backupText = formatBackup([reading]);
const indentedText = JSON.stringify(JSON.parse(backupText), null, '\t');

test.each([
  ['with a byte order mark', createPickedFile(`\uFEFF${backupText}`)],
  ['with other indentation', createPickedFile(indentedText)],
  ['with CRLF', createPickedFile(indentedText.replaceAll('\n', '\r\n'))],
  ['with another key order', createPickedFile(formatBackup([Object.fromEntries(Object.entries(reading).reverse())]))],
  [
    'with an offset in a timestamp',
    createPickedFile(formatBackup([{ ...reading, createdAt: '2027-01-09T14:12:00+01:00' }])),
  ],
  ['as .JSON', createPickedFile(backupText, 'BACKUP.JSON')],
  ['as .txt', createPickedFile(backupText, 'backup.txt')],
])('reads a backup that was saved again %s', async (_description, file) => {
  expect(await parseBackup(file, ignoreProgress)).toEqual({
    exportedAt: '2027-01-09T15:00:00.000Z',
    readings: [reading],
  });
});

test.each([
  ['a truncated file', backupText.slice(0, -20), 'It is cut short or damaged, or it isn’t a JSON file.'],
  ['an empty file', '', 'It is cut short or damaged, or it isn’t a JSON file.'],
  ['Latin-1 text', Buffer.from(backupText, 'latin1'), 'It isn’t UTF-8 text. Choose the file as Sixfold exported it.'],
  ['other JSON', '[1, 2]', 'It wasn’t made with Sixfold’s Export database.'],
  [
    'a newer version',
    formatBackup([], { version: 2, readings: {} }),
    'It was made by a newer version of Sixfold. Update the app to import it.',
  ],
  [
    'a missing list of readings',
    formatBackup([], { readings: undefined }),
    'Its export date or its list of readings is missing or damaged.',
  ],
  ['a reading that is not an object', formatBackup([reading, null]), 'Reading 2 in the file is damaged.'],
  [
    'a line value of 5',
    formatBackup([{ ...reading, lines: [5, 7, 9, 8, 7, 8] }]),
    'Reading 1 in the file needs six lines, each 6, 7, 8 or 9.',
  ],
  [
    'a primaryNumber that contradicts lines',
    formatBackup([{ ...reading, primaryNumber: 1 }]),
    'Reading 1 in the file has a primary hexagram that doesn’t match its lines.',
  ],
  [
    'a question of 501 characters',
    formatBackup([{ ...reading, question: 'a'.repeat(501) }]),
    'Reading 1 in the file needs a question of 1 to 500 characters.',
  ],
  [
    'a question that is a number',
    formatBackup([{ ...reading, question: 42 }]),
    'Reading 1 in the file needs a question of 1 to 500 characters.',
  ],
  [
    'notes that are a list',
    formatBackup([{ ...reading, notes: ['One box a day.'] }]),
    'Reading 1 in the file has notes that are damaged or longer than 1,000,000 characters.',
  ],
  [
    'lines that are a string',
    formatBackup([{ ...reading, lines: '779878' }]),
    'Reading 1 in the file needs six lines, each 6, 7, 8 or 9.',
  ],
  [
    'a day that does not exist',
    formatBackup([{ ...reading, createdAt: '2027-02-30T08:00:00Z' }]),
    'Reading 1 in the file needs a date between 1900 and 2999, written like 2027-01-09T08:12:00Z.',
  ],
  [
    'an interpretation that is null',
    formatBackup([{ ...reading, interpretations: [null] }]),
    'Reading 1 in the file has an interpretation that is damaged or longer than 20,000 characters.',
  ],
  [
    'a deleted reading',
    formatBackup([{ ...reading, deletedAt: reading.updatedAt }]),
    'Reading 1 in the file is marked as deleted.',
  ],
  ['a duplicate id', formatBackup([reading, reading]), 'Reading 2 in the file has the same id as an earlier one.'],
])('rejects %s and names the cause', async (_description, content, explanation) => {
  await expect(parseBackup(createPickedFile(content), ignoreProgress)).rejects.toMatchObject({ explanation });
});

test('accepts a question of white space, which the server can also store', async () => {
  const file = createPickedFile(formatBackup([{ ...reading, question: ' ' }]));

  expect(await parseBackup(file, ignoreProgress)).toMatchObject({ readings: [{ question: ' ' }] });
});

test('rejects a file above 128 MiB without reading it', async () => {
  const file = { name: 'video.mp4', byteCount: 134_217_729, readBytes: jest.fn() };

  await expect(parseBackup(file, ignoreProgress)).rejects.toMatchObject({
    explanation: 'It is larger than 128 MB, the limit for a backup.',
  });
  expect(file.readBytes).not.toHaveBeenCalled();
});
