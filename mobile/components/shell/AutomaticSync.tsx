import { useAutomaticSync } from '@/state/sync';

/** A component of its own, so that a change of connection or app state renders no screen again. */
export function AutomaticSync(): null {
  useAutomaticSync();
  return null;
}
