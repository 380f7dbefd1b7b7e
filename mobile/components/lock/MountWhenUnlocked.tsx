import { useState, type ReactNode } from 'react';

/** Delays the first mount of `children` until the journal is unlocked, so a link cannot start a screen's effects. */
export function MountWhenUnlocked({ isLocked, children }: { isLocked: boolean; children: ReactNode }): ReactNode {
  const [isMounted, setIsMounted] = useState(!isLocked);
  if (!isLocked && !isMounted) setIsMounted(true);
  return isMounted ? children : null;
}
