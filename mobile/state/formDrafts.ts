import { useMutation, useQuery, useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { loadFormDrafts, saveFormDraft, type FormDrafts } from '@/db/formDrafts';
import type { Reading } from '@/domain/reading';
import { useAppStateListener } from './appState';
import { useServices } from './services';

export interface FormDefinition<Fields> {
  formName: string;
  emptyFields: Fields;
}

export type QuestionFields = Pick<Reading, 'question' | 'topic' | 'parentReadingId'>;

export const QUESTION_FORM: FormDefinition<QuestionFields> = {
  formName: 'question',
  emptyFields: { question: '', topic: null, parentReadingId: null },
};

const FORM_DRAFTS_KEY = ['formDrafts'];

/** Start-up waits for this query, so no form is shown or changed before its draft has loaded. */
export function useFormDraftsQuery(isDatabaseOpen: boolean): UseQueryResult<FormDrafts> {
  const { database } = useServices();
  return useQuery({
    queryKey: FORM_DRAFTS_KEY,
    queryFn: () => database.runQuery(loadFormDrafts),
    enabled: isDatabaseOpen,
  });
}

export function clearCachedFormDrafts(queryClient: QueryClient): void {
  queryClient.setQueryData<FormDrafts>(FORM_DRAFTS_KEY, {});
}

interface FormDraft<Fields> {
  fields: Fields;
  updateFields(changes: Partial<Fields>): void;
}

/** Holds a form's input and stores every change, so that it survives a restart. */
export function useFormDraft<Fields extends object>({
  formName,
  emptyFields,
}: FormDefinition<Fields>): FormDraft<Fields> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const getDraft = (): object => queryClient.getQueryData<FormDrafts>(FORM_DRAFTS_KEY)?.[formName] ?? emptyFields;
  // useQuery notifies on a later tick, which would move the cursor of a controlled input. The cache notifies at once.
  const draft = useSyncExternalStore(queryClient.getQueryCache().subscribe, getDraft);
  const saving = useMutation({
    mutationFn: () => database.runQuery((session) => saveFormDraft(session, formName, getDraft())),
  });

  useAppStateListener('background', () => {
    if (saving.isError) saving.mutate();
  });

  function updateFields(changes: Partial<Fields>): void {
    const updatedDraft = { ...getDraft(), ...changes };
    queryClient.setQueryData<FormDrafts>(FORM_DRAFTS_KEY, (drafts) => ({ ...drafts, [formName]: updatedDraft }));
    saving.mutate();
  }

  return { fields: { ...emptyFields, ...draft }, updateFields };
}
