import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { FieldError, ListGroup, ListRow, Section } from '@/components/ui';
import { METHOD_LABELS } from '@/domain/reading';
import { formatReminderSetting } from '@/domain/reminders';
import { useLockSetting, type LockSetting } from '@/state/journalLock';
import { usePreferences } from '@/state/preferences';
import { useReminder } from '@/state/reminders';
import { SwitchRow } from './SwitchRow';

function getLockFootnote({ isEnabled, hasPasscode }: LockSetting): string | undefined {
  if (!hasPasscode) return 'The lock works only when your phone has a passcode. Set one in your phone’s settings.';
  if (!isEnabled) return undefined;
  const footnote = 'Sixfold locks when you leave it, and is hidden in the app switcher.';
  return Platform.OS === 'android' ? `${footnote} Screenshots are blocked.` : footnote;
}

export function PracticeSection(): ReactElement {
  const { castMethod } = usePreferences();
  const reminder = useReminder();
  const lock = useLockSetting();
  return (
    <Section title="Practice" footnote={getLockFootnote(lock)}>
      <ListGroup>
        <ListRow
          title="Reminders"
          value={reminder.hasFailed ? 'Needs attention' : formatReminderSetting(reminder.setting)}
          onPress={() => router.navigate('/reminders')}
        />
        <ListRow title="Cast with" value={METHOD_LABELS[castMethod]} onPress={() => router.navigate('/cast-method')} />
        <SwitchRow
          title="Lock the journal"
          value={lock.isEnabled}
          isDisabled={!lock.hasPasscode && !lock.isEnabled}
          onChange={lock.setIsEnabled}
        />
      </ListGroup>
      {lock.hasFailed && <FieldError message="Couldn’t change the lock. Try again." />}
    </Section>
  );
}
