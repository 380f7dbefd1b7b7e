import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { DEFAULT_PREFERENCES, parsePreferences, type Preferences } from '@/domain/preferences';
import { useServices, type Services } from './services';

const STORAGE_KEY = 'preferences';
const PREFERENCES_KEY = ['preferences'];

export async function readPreferences(storage: Services['preferenceStorage']): Promise<Preferences> {
  return parsePreferences((await storage.getItem(STORAGE_KEY)) ?? '{}');
}

export function usePreferencesQuery(): UseQueryResult<Preferences> {
  const { preferenceStorage } = useServices();
  return useQuery({ queryKey: PREFERENCES_KEY, queryFn: () => readPreferences(preferenceStorage) });
}

/** Screens render only after start-up has loaded the preferences; until then these are the defaults. */
export function usePreferences(): Preferences {
  return usePreferencesQuery().data ?? DEFAULT_PREFERENCES;
}

export function useUpdatePreferences(): UseMutationResult<void, Error, Partial<Preferences>> {
  const { preferenceStorage } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations in one scope run in order, so no update overwrites another.
    scope: { id: STORAGE_KEY },
    async mutationFn(changes) {
      const preferences = { ...(await readPreferences(preferenceStorage)), ...changes };
      await preferenceStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
      queryClient.setQueryData(PREFERENCES_KEY, preferences);
    },
  });
}
