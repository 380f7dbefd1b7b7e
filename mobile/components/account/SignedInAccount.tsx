import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListGroup, ListRow, QueryFallback, Screen, ScrollScreen, Section } from '@/components/ui';
import { formatRelativeDate, toReadingTime } from '@/domain/dates';
import { useNow } from '@/state/appState';
import { useSyncSummaryQuery } from '@/state/sync';
import { RejectedReadings } from './RejectedReadings';
import { SyncStatusCard } from './SyncStatusCard';
import { useWrappableEmail } from './useWrappableEmail';

function EmailRow({ email }: { email: string }): ReactElement {
  return <ListRow title="Signed in as" value={useWrappableEmail(email)} />;
}

export function SignedInAccount(): ReactElement {
  const query = useSyncSummaryQuery();
  const now = useNow();
  if (!query.data) {
    return (
      <Screen leadingButton="menu" largeTitle="Account">
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const { email, lastSyncAt, rejectedReadings } = query.data;
  const lastSyncLabel = lastSyncAt === null ? 'Not yet' : formatRelativeDate(toReadingTime(new Date(lastSyncAt)), now);
  return (
    <ScrollScreen leadingButton="menu" largeTitle="Account">
      <SyncStatusCard summary={query.data} />
      {rejectedReadings.length > 0 && <RejectedReadings readings={rejectedReadings} />}
      <ListGroup>
        <EmailRow email={email} />
        <ListRow title="Last sync" value={lastSyncLabel} />
      </ListGroup>
      <Section footnote="Synced readings are stored on the Sixfold server so that your other devices can fetch them.">
        <ListGroup>
          <ListRow title="Sign out" onPress={() => router.navigate('/sign-out')} />
          <ListRow title="Delete account" isDestructive onPress={() => router.navigate('/delete-account')} />
        </ListGroup>
      </Section>
    </ScrollScreen>
  );
}
