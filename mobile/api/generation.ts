import type { Reading, Topic } from '@/domain/reading';
import type { RequestSender } from './client';
import type { components } from './schema';

type Schemas = components['schemas'];
type WireLines = Schemas['InterpretRequest']['lines'];

export type CoachResponse = Schemas['CoachResponse'];
export type CareNotice = Schemas['Notice'];
export type GeneratedText = Schemas['InterpretResponse'];

export interface CoachRequest {
  kind: 'suggest' | 'rephrase';
  question: string;
  topic: Topic | null;
}

export function requestCoaching(sendRequest: RequestSender, body: Schemas['CoachRequest']): Promise<CoachResponse> {
  return sendRequest((client) => client.POST('/coach', { body }));
}

/** Returns the follow-up questions as they are stored: one on each line of `text`. */
export async function requestFollowups(sendRequest: RequestSender, reading: Reading): Promise<GeneratedText> {
  const { items, notice } = await requestCoaching(sendRequest, {
    kind: 'followup',
    question: reading.question,
    topic: reading.topic,
    readingId: reading.id,
    lines: reading.lines as WireLines,
  });
  return { text: items.join('\n'), notice };
}

export function requestInterpretation(
  sendRequest: RequestSender,
  reading: Reading,
  previousText?: string,
): Promise<GeneratedText> {
  const body = {
    readingId: reading.id,
    question: reading.question,
    topic: reading.topic,
    lines: reading.lines as WireLines,
    primary: reading.primaryNumber,
    resulting: reading.resultingNumber,
    previousText,
  };
  return sendRequest((client) => client.POST('/interpret', { body }));
}
