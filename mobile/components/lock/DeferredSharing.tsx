import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import type { ExportedFile } from '@/services/files';
import { createStore, waitUntilTrue } from '@/services/store';
import { useAppStateListener } from '@/state/appState';
import { ServicesContext, useServices } from '@/state/services';

/**
 * Holds back the share sheet of an export that finishes while the journal is locked or the app is in the background.
 * The sheet would open above the lock, and Android refuses to start it from the background.
 */
export function DeferredSharing({ isUnlocked, children }: { isUnlocked: boolean; children: ReactNode }): ReactElement {
  const services = useServices();
  const [isInForeground, setIsInForeground] = useState(true);
  const canShare = isUnlocked && isInForeground;
  const [canShareStore] = useState(() => createStore(canShare));

  useAppStateListener('active', () => setIsInForeground(true));
  useAppStateListener('background', () => setIsInForeground(false));
  useEffect(() => canShareStore.setState(canShare), [canShare, canShareStore]);

  const deferredServices = useMemo(() => {
    async function shareFile(file: ExportedFile): Promise<void> {
      await waitUntilTrue(canShareStore);
      await services.files.shareFile(file);
    }
    return { ...services, files: { ...services.files, shareFile } };
  }, [canShareStore, services]);

  return <ServicesContext value={deferredServices}>{children}</ServicesContext>;
}
