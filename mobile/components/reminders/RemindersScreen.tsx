import type { ReactElement } from 'react';
import {
  Button,
  Notice,
  ScrollScreen,
  SegmentedControl,
  StatusCard,
  StatusIcon,
  type SegmentOption,
} from '@/components/ui';
import { isReminderEnabled, type ReminderSetting } from '@/domain/reminders';
import { useReminder } from '@/state/reminders';
import { useServices } from '@/state/services';
import { NextReminder } from './NextReminder';
import { ReminderTimeRow } from './ReminderTimeRow';
import { WeekdayPicker } from './WeekdayPicker';

const MODE_OPTIONS: SegmentOption<ReminderSetting['mode']>[] = [
  { value: 'off', label: 'Off' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
];

export function RemindersScreen(): ReactElement {
  const { notifier } = useServices();
  const { setting, isPermissionDenied, hasFailed, updateSetting, retryUpdate } = useReminder();
  const isEnabled = isReminderEnabled(setting);
  return (
    <ScrollScreen leadingButton="menu" largeTitle="Reminders">
      <SegmentedControl
        label="How often"
        options={MODE_OPTIONS}
        value={setting.mode}
        onChange={(mode) => updateSetting({ mode })}
      />
      {setting.mode === 'weekly' && (
        <WeekdayPicker value={setting.weekday} onChange={(weekday) => updateSetting({ weekday })} />
      )}
      {isEnabled && <ReminderTimeRow value={setting.time} onChange={(time) => updateSetting({ time })} />}
      {isEnabled && !hasFailed && <NextReminder schedule={setting} />}
      {hasFailed && (
        <Notice
          title="Couldn’t set your reminder"
          message="It may not arrive as shown here. Check that your phone has free storage, then try again."
        >
          <Button label="Try again" onPress={retryUpdate} />
        </Notice>
      )}
      {isPermissionDenied && (
        <Notice
          icon="bellOff"
          title="Notifications are turned off"
          message="Sixfold needs your permission to remind you. Allow notifications in your phone’s settings, then choose a time here."
        >
          <Button label="Open settings" onPress={() => notifier.openSystemSettings()} />
        </Notice>
      )}
      {!isEnabled && !hasFailed && !isPermissionDenied && (
        <StatusCard
          illustration={<StatusIcon name="bell" />}
          title="Make time to reflect"
          message="One quiet reminder, each day or each week. It never shows anything from your journal."
        />
      )}
    </ScrollScreen>
  );
}
