import * as accountApi from '@/api/account';
import { activateAccount, findAccount } from '@/db/account';
import { clearJournal } from '@/db/bulkDeletion';
import type { Database, Session } from '@/db/database';
import { countReadings } from '@/db/readingSummaries';
import type { Authenticator } from './authenticator';

interface AccountContext {
  database: Database;
  authenticator: Authenticator;
}

/** A journal that would be merged into another account than the one it last synced with. */
export interface AccountSwitch {
  previousEmail: string;
  readingCount: number;
}

export interface SignInRequest {
  email: string;
  code: string;
  confirmSwitch(accountSwitch: AccountSwitch): Promise<boolean>;
}

export type SignOutMode = 'keep' | 'clear';

async function findAccountSwitch(session: Session, userId: string): Promise<AccountSwitch | null> {
  const previousAccount = await findAccount(session);
  if (!previousAccount || previousAccount.userId === userId) return null;
  const readingCount = await countReadings(session);
  return readingCount === 0 ? null : { previousEmail: previousAccount.email, readingCount };
}

/** Signing out must work offline. A token that is not revoked is on no device, and expires by itself. */
function revokeInBackground(authenticator: Authenticator, token: string): void {
  accountApi.revokeToken(authenticator.sendRequest, token).catch(() => undefined);
}

/** Resolves to false if the user declined `confirmSwitch`, which changes nothing on the device. */
export async function signIn(
  { database, authenticator }: AccountContext,
  { email, code, confirmSwitch }: SignInRequest,
): Promise<boolean> {
  const { token, userId } = await accountApi.verifyCode(authenticator.sendRequest, email, code);
  const accountSwitch = await database.runQuery((session) => findAccountSwitch(session, userId));
  if (accountSwitch && !(await confirmSwitch(accountSwitch))) {
    revokeInBackground(authenticator, token);
    return false;
  }
  // The token is stored last: an interruption must not leave it beside another account's cursor.
  await database.runTransaction((session) => activateAccount(session, { userId, email }));
  await authenticator.storeToken(token);
  return true;
}

export async function signOut({ database, authenticator }: AccountContext, mode: SignOutMode): Promise<void> {
  const { token } = authenticator.getState();
  // The token is discarded first, so that a running sync cannot refill a cleared journal.
  await authenticator.discardToken();
  if (token !== null) revokeInBackground(authenticator, token);
  if (mode === 'clear') await database.runTransaction(clearJournal);
}

/** The device keeps its journal. */
export async function deleteAccount(authenticator: Authenticator): Promise<void> {
  await accountApi.deleteAccount(authenticator.sendRequest);
  await authenticator.discardToken();
}
