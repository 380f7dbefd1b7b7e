import {
  MAX_BACKUP_MEBIBYTES,
  MAX_INTERPRETATION_LENGTH,
  MAX_QUESTION_LENGTH,
  MAX_STORED_TEXT_LENGTH,
  MAX_YEAR,
  MIN_YEAR,
} from '@/domain/limits';
import type { Reading } from '@/domain/reading';
import { formatCount } from '@/domain/text';

const FILE_PROBLEMS = {
  tooLarge: `It is larger than ${MAX_BACKUP_MEBIBYTES} MB, the limit for a backup.`,
  invalidEncoding: 'It isn’t UTF-8 text. Choose the file as Sixfold exported it.',
  invalidJson: 'It is cut short or damaged, or it isn’t a JSON file.',
  unknownFormat: 'It wasn’t made with Sixfold’s Export database.',
  newerVersion: 'It was made by a newer version of Sixfold. Update the app to import it.',
  invalidEnvelope: 'Its export date or its list of readings is missing or damaged.',
};

const YEAR_RANGE = `between ${MIN_YEAR} and ${MAX_YEAR}`;
const TIMESTAMP_RULE = `${YEAR_RANGE}, written like 2027-01-09T08:12:00Z`;
const STORED_TEXT_LIMIT = formatCount(MAX_STORED_TEXT_LENGTH, 'character');

/** Each text completes a sentence such as "Reading 3 in the file …". */
const FIELD_PROBLEMS: Record<keyof Reading, string> = {
  id: 'has no valid id',
  question: `needs a question of 1 to ${MAX_QUESTION_LENGTH} characters`,
  topic: 'has an unknown topic',
  method: 'has an unknown casting method',
  createdAt: `needs a date ${TIMESTAMP_RULE}`,
  utcOffsetMinutes: 'has an invalid time zone',
  lines: 'needs six lines, each 6, 7, 8 or 9',
  primaryNumber: 'has a primary hexagram that doesn’t match its lines',
  resultingNumber: 'has a resulting hexagram that doesn’t match its lines',
  changingPositions: 'has changing positions that don’t match its lines',
  status: 'is neither a draft nor saved',
  notes: `has notes that are damaged or longer than ${STORED_TEXT_LIMIT}`,
  outcome: `has an outcome that is damaged or longer than ${STORED_TEXT_LIMIT}`,
  reviewDate: `has a look-back date that isn’t a day ${YEAR_RANGE}`,
  parentReadingId: 'has a damaged link to an earlier reading',
  interpretations: `has an interpretation that is damaged or longer than ${formatCount(MAX_INTERPRETATION_LENGTH, 'character')}`,
  updatedAt: `needs a last-edited date ${TIMESTAMP_RULE}`,
  deletedAt: 'is marked as deleted',
  versions: 'has a damaged edit history',
};

type BackupProblem =
  | { kind: keyof typeof FILE_PROBLEMS }
  | { kind: 'duplicateId'; readingIndex: number }
  | { kind: 'invalidReading'; readingIndex: number; field: keyof Reading | undefined };

function describeProblem(problem: BackupProblem): string {
  if (!('readingIndex' in problem)) return FILE_PROBLEMS[problem.kind];
  const subject = `Reading ${problem.readingIndex + 1} in the file`;
  if (problem.kind === 'duplicateId') return `${subject} has the same id as an earlier one.`;
  return `${subject} ${problem.field ? FIELD_PROBLEMS[problem.field] : 'is damaged'}.`;
}

export class InvalidBackupError extends Error {
  /** The cause, as shown to the user. */
  readonly explanation: string;

  constructor(problem: BackupProblem) {
    super(`backup validation failed: ${JSON.stringify(problem)}`);
    this.explanation = describeProblem(problem);
  }
}
