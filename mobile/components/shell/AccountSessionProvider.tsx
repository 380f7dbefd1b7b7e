import type { ReactNode } from 'react';
import { AccountSessionContext, useRestoredAccountSession } from '@/state/session';

/** Renders `children` once it is known whether the user is signed in. */
export function AccountSessionProvider({ children }: { children: ReactNode }): ReactNode {
  const accountSession = useRestoredAccountSession();
  return accountSession && <AccountSessionContext value={accountSession}>{children}</AccountSessionContext>;
}
