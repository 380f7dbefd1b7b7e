import { z } from 'zod';
import type { Reading, ReadingRecord, Tombstone } from '@/domain/reading';
import { recordSchema } from '@/domain/recordSchema';
import type { RequestSender } from './client';
import type { components } from './schema';

/** Long enough for a batch of 1 MiB on a slow mobile connection. */
const SYNC_OPTIONS = { timeoutMs: 60_000 };

export type PushResponse = components['schemas']['PushResponse'];

export interface PullPage extends Omit<components['schemas']['PullResponse'], 'readings'> {
  readings: ReadingRecord[];
}

const pushResponseSchema: z.ZodType<PushResponse> = z.object({
  acceptedIds: z.array(z.string()),
  rejected: z.array(z.object({ id: z.string(), reason: z.string() })),
});

const pullPageSchema: z.ZodType<PullPage> = z.object({
  readings: z.array(recordSchema),
  nextSince: z.string(),
  hasMore: z.boolean(),
});

export async function pushRecords(sendRequest: RequestSender, records: ReadingRecord[]): Promise<PushResponse> {
  // openapi-fetch's types take a property that can only be null to be read-only, so `deletedAt` is hidden from them.
  const readings: (Omit<Reading, 'deletedAt'> | Tombstone)[] = records;
  const body = await sendRequest((client) => client.POST('/sync/push', { body: { readings } }), SYNC_OPTIONS);
  return pushResponseSchema.parse(body);
}

/** Returns the records that changed after the cursor `since`, or the first page if it is null. */
export async function pullPage(sendRequest: RequestSender, since: string | null): Promise<PullPage> {
  const body = await sendRequest((client) => client.GET('/sync/pull', { params: { query: { since } } }), SYNC_OPTIONS);
  return pullPageSchema.parse(body);
}
