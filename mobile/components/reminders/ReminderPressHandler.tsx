import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/state/services';

/** Opens New reading when a reminder is pressed. A press that precedes the mount is handled on mount. */
export function ReminderPressHandler(): null {
  const { notifier } = useServices();
  const pathname = usePathname();

  const openNewReading = useEffectEvent(() => {
    // A cast is a new reading already, and closing it would discard its lines.
    if (pathname === '/cast') return;
    // Dismissing runs the leave guard of each screen that has unsaved work.
    if (router.canDismiss()) router.dismissTo('/new');
    else router.navigate('/new');
  });

  useEffect(() => notifier.subscribeToPresses(() => openNewReading()), [notifier]);
  return null;
}
