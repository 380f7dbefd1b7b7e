// Validates the records that sync and backups exchange. The server must accept every record that passes here.
import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { resolveCast } from './hexagrams';
import { MAX_INTERPRETATION_LENGTH, MAX_QUESTION_LENGTH, MAX_STORED_TEXT_LENGTH, MAX_YEAR, MIN_YEAR } from './limits';
import { LINE_COUNT, LINE_VALUES } from './lines';
import { METHODS, TOPICS, type Reading, type ReadingRecord, type Tombstone } from './reading';
import { countCodePoints, isStorableText } from './text';
import { VERSION_KEYS } from './versions';

const MAX_UTC_OFFSET_MINUTES = 24 * 60 - 1;

const YEAR_RANGE_MESSAGE = `year must be between ${MIN_YEAR} and ${MAX_YEAR}`;
const DERIVED_FIELDS = ['primaryNumber', 'resultingNumber', 'changingPositions'] as const;

function isYearInRange(isoDate: string): boolean {
  const year = Number.parseInt(isoDate, 10);
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine((text) => countCodePoints(text) <= maxLength, `must have at most ${maxLength} code points`)
    .refine(isStorableText, 'must not contain NUL or an unpaired surrogate');
}

const identifierSchema = z.string().regex(/^[\w-]{1,64}$/);
const linesSchema = z.array(z.literal(LINE_VALUES)).length(LINE_COUNT, { abort: true });

/** Accepts any offset and precision, and yields UTC with milliseconds. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((timestamp) => new Date(timestamp).toISOString())
  .refine(isYearInRange, YEAR_RANGE_MESSAGE);

const versionsSchema = z
  .partialRecord(z.enum(VERSION_KEYS), z.record(identifierSchema, z.int().min(1)))
  .default(() => ({}));

const interpretationSchema = z.object({
  id: identifierSchema,
  readingId: identifierSchema,
  kind: z.enum(['custom', 'followups']),
  text: createTextSchema(MAX_INTERPRETATION_LENGTH),
  lines: linesSchema,
  createdAt: timestampSchema,
});

export const readingSchema: z.ZodType<Reading> = z
  .object({
    id: identifierSchema,
    question: createTextSchema(MAX_QUESTION_LENGTH).min(1),
    topic: z.enum(TOPICS).nullable(),
    method: z.enum(METHODS),
    createdAt: timestampSchema,
    utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES).default(0),
    lines: linesSchema,
    primaryNumber: z.number(),
    resultingNumber: z.number().nullable(),
    changingPositions: z.array(z.number()),
    status: z.enum(['draft', 'saved']),
    notes: createTextSchema(MAX_STORED_TEXT_LENGTH),
    outcome: createTextSchema(MAX_STORED_TEXT_LENGTH),
    reviewDate: z.iso.date().refine(isYearInRange, YEAR_RANGE_MESSAGE).nullable().default(null),
    parentReadingId: identifierSchema.nullable().default(null),
    interpretations: z
      .array(interpretationSchema)
      .refine((items) => new Set(items.map((item) => item.kind)).size === items.length, 'kinds must be unique')
      .default(() => []),
    updatedAt: timestampSchema,
    deletedAt: z.null().default(null),
    versions: versionsSchema,
  })
  .superRefine((reading, context) => {
    const cast = resolveCast(reading.lines);
    const field = DERIVED_FIELDS.find((name) => !isEqual(reading[name], cast[name]));
    if (field) context.addIssue({ code: 'custom', path: [field], message: `${field} contradicts lines` });
  });

const tombstoneSchema: z.ZodType<Tombstone> = z.object({
  id: identifierSchema,
  updatedAt: timestampSchema,
  deletedAt: timestampSchema,
  versions: versionsSchema,
});

/** Unknown keys are dropped, and so is any content sent with a tombstone. */
export const recordSchema: z.ZodType<ReadingRecord> = z.union([readingSchema, tombstoneSchema]);
