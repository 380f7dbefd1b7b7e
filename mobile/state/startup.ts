import { useQuery } from '@tanstack/react-query';
import { NewerSchemaError } from '@/db/migrate';
import { useFormDraftsQuery } from './formDrafts';
import { usePreferencesQuery } from './preferences';
import { useServices } from './services';

interface Startup {
  status: 'loading' | 'ready' | 'failed' | 'appOutdated';
  retryStartup(): void;
}

/** Opens the database and loads the preferences and form drafts. */
export function useStartup(): Startup {
  const { database } = useServices();
  const databaseQuery = useQuery({ queryKey: ['database'], queryFn: () => database.initialize().then(() => true) });
  const queries = [databaseQuery, usePreferencesQuery(), useFormDraftsQuery(databaseQuery.isSuccess)];

  function getStatus(): Startup['status'] {
    if (databaseQuery.error instanceof NewerSchemaError) return 'appOutdated';
    if (queries.some((query) => query.isError)) return 'failed';
    return queries.every((query) => query.isSuccess) ? 'ready' : 'loading';
  }

  return { status: getStatus(), retryStartup: () => queries.forEach((query) => void query.refetch()) };
}
