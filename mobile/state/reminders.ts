import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isReminderEnabled, type ReminderSetting } from '@/domain/reminders';
import { useAppStateListener } from './appState';
import { useExclusiveMutation } from './exclusiveMutation';
import { readPreferences, usePreferences, useUpdatePreferences } from './preferences';
import { useServices } from './services';

function usePermissionQuery(): UseQueryResult<boolean> {
  const { notifier } = useServices();
  return useQuery({ queryKey: ['notificationPermission'], queryFn: () => notifier.hasPermission() });
}

/** Applies changes to the stored setting, and replaces the scheduled notification to match. */
function useRescheduleReminder(): UseMutationResult<void, Error, Partial<ReminderSetting>> {
  const { notifier, preferenceStorage } = useServices();
  const { mutateAsync: updatePreferences } = useUpdatePreferences();
  return useMutation({
    // Mutations in one scope run in order, so quick changes leave one notification.
    scope: { id: 'reminder' },
    async mutationFn(changes) {
      const setting = { ...(await readPreferences(preferenceStorage)).reminder, ...changes };
      const notificationIds: string[] = [];
      await notifier.cancel();
      try {
        if (isReminderEnabled(setting)) notificationIds.push(await notifier.schedule(setting));
      } finally {
        // An enabled setting without a notification id records that scheduling failed.
        await updatePreferences({ reminder: { ...setting, notificationIds } });
      }
    },
  });
}

/** Reschedules the reminder at start-up, and when notifications are allowed again in system settings. */
export function useReminderRescheduling(): void {
  const { data: hasPermission, refetch: refetchPermission } = usePermissionQuery();
  const { mutate: rescheduleReminder } = useRescheduleReminder();
  useAppStateListener('active', () => void refetchPermission());
  useEffect(() => {
    if (hasPermission) rescheduleReminder({});
  }, [hasPermission, rescheduleReminder]);
}

interface Reminder {
  /** The mode is `off` while notifications are not allowed, whatever is stored. */
  setting: ReminderSetting;
  /** Whether the user asked for reminders, and the permission was refused or later revoked. */
  isPermissionDenied: boolean;
  hasFailed: boolean;
  updateSetting(changes: Partial<ReminderSetting>): void;
  retryUpdate(): void;
}

export function useReminder(): Reminder {
  const { notifier } = useServices();
  const { notificationIds, ...storedSetting } = usePreferences().reminder;
  const { data: hasPermission, refetch: refetchPermission } = usePermissionQuery();
  const rescheduling = useRescheduleReminder();
  const permissionRequest = useExclusiveMutation(async (changes: Partial<ReminderSetting>) => {
    const isGranted = await notifier.requestPermission();
    if (isGranted) rescheduling.mutate(changes);
    await refetchPermission();
    return isGranted;
  });

  function updateSetting(changes: Partial<ReminderSetting>): void {
    if (hasPermission || changes.mode === 'off') rescheduling.mutate(changes);
    else permissionRequest.mutate(changes);
  }

  const isBlocked = hasPermission === false;
  const isEnabled = storedSetting.mode !== 'off';
  const isRefused = permissionRequest.data === false || permissionRequest.isError;
  return {
    setting: isBlocked ? { ...storedSetting, mode: 'off' } : storedSetting,
    isPermissionDenied: isBlocked && (isEnabled || isRefused),
    hasFailed: !isBlocked && (rescheduling.isError || (isEnabled && notificationIds.length === 0)),
    updateSetting,
    retryUpdate: () => rescheduling.mutate(rescheduling.variables ?? {}),
  };
}
