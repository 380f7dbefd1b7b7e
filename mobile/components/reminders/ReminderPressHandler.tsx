import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/state/services';

/** These screens hold progress that is stored nowhere else. */
const UNINTERRUPTIBLE_PATHS = ['/cast', '/sign-in', '/sign-in/code'];

/** Opens New reading when a reminder is pressed. A press that precedes the mount is handled on mount. */
export function ReminderPressHandler(): null {
  const { notifier } = useServices();
  const pathname = usePathname();

  const openNewReading = useEffectEvent(() => {
    if (UNINTERRUPTIBLE_PATHS.includes(pathname)) return;
    // Dismissing runs the leave guard of each screen that has unsaved work.
    if (router.canDismiss()) router.dismissTo('/new');
    else router.navigate('/new');
  });

  useEffect(() => notifier.subscribeToPresses(() => openNewReading()), [notifier]);
  return null;
}
