import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { findFormDraft, saveFormDraft } from '@/db/formDrafts';
import type { Reading } from '@/domain/reading';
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

/** The first element of every form draft's query key. */
export const FORM_DRAFT_KEY = 'formDraft';

/** Loads what was last typed into `form` and not yet submitted. */
function useFormDraftQuery<Fields extends object>(form: FormDefinition<Fields>): UseQueryResult<Fields> {
  const { database } = useServices();
  return useQuery({
    queryKey: [FORM_DRAFT_KEY, form.formName],
    queryFn: async (): Promise<Fields> => ({
      ...form.emptyFields,
      ...(await database.runQuery((session) => findFormDraft(session, form.formName))),
    }),
  });
}

interface FormDraft<Fields> {
  fields: Fields;
  updateFields(changes: Partial<Fields>): void;
}

/** Holds a form's input and stores every change, so that it survives a restart. */
export function useFormDraft<Fields extends object>(form: FormDefinition<Fields>): FormDraft<Fields> {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const queryKey = [FORM_DRAFT_KEY, form.formName];
  const getFields = (): Fields => queryClient.getQueryData<Fields>(queryKey) ?? form.emptyFields;
  const { mutate: storeFields } = useMutation({
    mutationFn: (fields: Fields) => database.runQuery((session) => saveFormDraft(session, form.formName, fields)),
  });

  useFormDraftQuery(form);
  // useQuery notifies on a later tick, which would move the cursor of a controlled input. The cache notifies at once.
  const fields = useSyncExternalStore(queryClient.getQueryCache().subscribe, getFields);

  function updateFields(changes: Partial<Fields>): void {
    const updatedFields = { ...getFields(), ...changes };
    void queryClient.cancelQueries({ queryKey }, { revert: false });
    queryClient.setQueryData<object>(queryKey, updatedFields);
    storeFields(updatedFields);
  }

  return { fields, updateFields };
}
