import type { ReactElement } from 'react';
import { useHasServer } from '@/state/account';
import { useAuthState } from '@/state/session';
import { NoServerAccount } from './NoServerAccount';
import { SignedInAccount } from './SignedInAccount';
import { SignedOutAccount } from './SignedOutAccount';

export function AccountScreen(): ReactElement {
  const hasServer = useHasServer();
  const { status } = useAuthState();
  if (!hasServer) return <NoServerAccount />;
  return status === 'signedIn' ? <SignedInAccount /> : <SignedOutAccount isExpired={status === 'expired'} />;
}
