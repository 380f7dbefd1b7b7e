import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { downloadBackup, requestCode } from '@/api/account';
import { formatIsoDay } from '@/domain/dates';
import { deleteAccount, signIn, signOut, type SignInRequest, type SignOutMode } from '@/sync/accountActions';
import { clearCachedJournal } from './dataDeletion';
import { invalidateJournal } from './journal';
import { useServices } from './services';
import { useAccountSession, useAuthenticatedRequest } from './session';

/** False in a build that has no server address. */
export function useHasServer(): boolean {
  return useServices().api !== null;
}

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const { authenticator } = useAccountSession();
  return useMutation({ mutationFn: (email) => requestCode(authenticator.sendRequest, email) });
}

export function useSignIn(): UseMutationResult<boolean, Error, SignInRequest> {
  const { database } = useServices();
  const { authenticator } = useAccountSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request) => signIn({ database, authenticator }, request),
    // Signing in applies the deletions that were waiting for this account.
    onSuccess: () => void invalidateJournal(queryClient),
  });
}

export function useSignOut(): UseMutationResult<void, Error, SignOutMode> {
  const { database } = useServices();
  const { authenticator } = useAccountSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (mode) => signOut({ database, authenticator }, mode),
    onSuccess(_result, mode) {
      if (mode === 'clear') clearCachedJournal(queryClient);
    },
  });
}

/** Downloads the account's readings as a backup file and opens the share sheet. */
export function useDownloadCloudCopy(): UseMutationResult<void, Error, void> {
  const { files, clock } = useServices();
  const sendRequest = useAuthenticatedRequest();
  return useMutation({
    async mutationFn() {
      const text = await downloadBackup(sendRequest);
      const baseName = `sixfold-cloud-copy-${formatIsoDay(clock.getNow())}`;
      await files.shareFile(await files.writeTextFile(baseName, 'json', text));
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { authenticator } = useAccountSession();
  return useMutation({ mutationFn: () => deleteAccount(authenticator) });
}
