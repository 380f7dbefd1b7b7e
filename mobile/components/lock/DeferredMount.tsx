import { useState, type ReactNode } from 'react';

/** Mounts `children` the first time that `canMount` is true, and keeps them mounted afterwards. */
export function DeferredMount({ canMount, children }: { canMount: boolean; children: ReactNode }): ReactNode {
  const [isMounted, setIsMounted] = useState(canMount);
  if (canMount && !isMounted) setIsMounted(true);
  return isMounted ? children : null;
}
