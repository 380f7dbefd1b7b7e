import { z } from 'zod';
import { processInChunks, type ProgressListener } from '@/domain/chunks';
import { MAX_BACKUP_MEBIBYTES } from '@/domain/limits';
import type { Reading } from '@/domain/reading';
import { readingSchema, timestampSchema } from '@/domain/recordSchema';
import type { PickedFile } from '@/services/files';
import { BACKUP_FORMAT, BACKUP_VERSION } from './backup';
import { InvalidBackupError } from './backupProblems';

export interface Backup {
  exportedAt: string;
  readings: Reading[];
}

/** The fields that every version of the format has. */
const signatureSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });
const contentSchema = z.object({ exportedAt: timestampSchema, readings: z.array(z.unknown()) });

function decodeJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new InvalidBackupError({ kind: error instanceof SyntaxError ? 'invalidJson' : 'invalidEncoding' });
  }
}

function parseEnvelope(json: unknown): z.infer<typeof contentSchema> {
  const signature = signatureSchema.safeParse(json);
  if (!signature.success) throw new InvalidBackupError({ kind: 'unknownFormat' });
  if (signature.data.version > BACKUP_VERSION) throw new InvalidBackupError({ kind: 'newerVersion' });
  const content = contentSchema.safeParse(json);
  if (!content.success) throw new InvalidBackupError({ kind: 'invalidEnvelope' });
  return content.data;
}

function parseReading(value: unknown, readingIndex: number): Reading {
  const result = readingSchema.safeParse(value);
  if (result.success) return result.data;
  const field = result.error.issues[0].path[0] as keyof Reading | undefined;
  throw new InvalidBackupError({ kind: 'invalidReading', readingIndex, field });
}

/** Validates all of `file`, or throws `InvalidBackupError` for its first problem. */
export async function parseBackup(file: PickedFile, onProgress: ProgressListener): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_MEBIBYTES * 2 ** 20) throw new InvalidBackupError({ kind: 'tooLarge' });
  const envelope = parseEnvelope(decodeJson(await file.readBytes()));
  const readings: Reading[] = [];
  const ids = new Set<string>();

  await processInChunks(envelope.readings, onProgress, async (values) => {
    // Validation is synchronous; yielding to the event loop lets the progress bar render.
    await new Promise((resolve) => setTimeout(resolve));
    for (const value of values) {
      const readingIndex = readings.length;
      const reading = parseReading(value, readingIndex);
      if (ids.has(reading.id)) throw new InvalidBackupError({ kind: 'duplicateId', readingIndex });
      ids.add(reading.id);
      readings.push(reading);
    }
  });
  return { exportedAt: envelope.exportedAt, readings };
}
