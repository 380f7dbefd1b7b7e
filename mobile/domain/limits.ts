import { countCodePoints, formatCount } from './text';

// Lengths are in code points.
export const MAX_QUESTION_LENGTH = 500;
export const MIN_REPHRASE_LENGTH = 3;
export const MAX_EDITOR_TEXT_LENGTH = 100_000;
/** Above the editor's limit, so that merged notes fit. */
export const MAX_STORED_TEXT_LENGTH = 1_000_000;
export const MAX_INTERPRETATION_LENGTH = 20_000;

export const MAX_BACKUP_MEBIBYTES = 128;
/** A phone lays out the whole PDF in memory, which limits its length. */
export const MAX_PDF_READING_COUNT = 500;

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2999;
/** The earliest date that can be chosen. It lies in `MIN_YEAR` in UTC from every time zone. */
export const MIN_READING_DATE = new Date(MIN_YEAR, 0, 2);

/** Returns the message for a `question` that exceeds its limit, or null. */
export function getQuestionLengthError(question: string): string | null {
  const excessLength = countCodePoints(question.trim()) - MAX_QUESTION_LENGTH;
  if (excessLength <= 0) return null;
  return `A question can have up to ${MAX_QUESTION_LENGTH} characters. Shorten it by ${formatCount(excessLength, 'character')}.`;
}

export function isValidQuestion(question: string): boolean {
  return question.trim() !== '' && getQuestionLengthError(question) === null;
}
