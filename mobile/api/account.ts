import { z } from 'zod';
import type { RequestSender } from './client';
import type { components } from './schema';

const EXPORT_TIMEOUT_MS = 300_000;

export type Credentials = components['schemas']['VerifyResponse'];

const credentialsSchema = z.object({ token: z.string(), userId: z.string() });
const backupSchema = z.object({ format: z.literal('sixfold-backup') });

export async function requestCode(sendRequest: RequestSender, email: string): Promise<void> {
  await sendRequest((client) => client.POST('/auth/request-code', { body: { email } }));
}

export async function verifyCode(sendRequest: RequestSender, email: string, code: string): Promise<Credentials> {
  return credentialsSchema.parse(await sendRequest((client) => client.POST('/auth/verify', { body: { email, code } })));
}

export async function revokeToken(sendRequest: RequestSender, token: string): Promise<void> {
  await sendRequest((client) => client.POST('/auth/signout'), { token });
}

export async function deleteAccount(sendRequest: RequestSender): Promise<void> {
  await sendRequest((client) => client.DELETE('/account'));
}

/** Returns the text of a backup file that holds the account's readings. */
export async function downloadBackup(sendRequest: RequestSender): Promise<string> {
  const backup = await sendRequest((client) => client.GET('/account/export'), { timeoutMs: EXPORT_TIMEOUT_MS });
  backupSchema.parse(backup);
  return JSON.stringify(backup);
}
