import type { Session } from './database';
import { formDrafts } from './schema';

/** Maps a `formName` to that form's unsubmitted fields. */
export type FormDrafts = Partial<Record<string, object>>;

export async function loadFormDrafts(session: Session): Promise<FormDrafts> {
  const rows = await session.select().from(formDrafts);
  return Object.fromEntries(rows.map(({ formName, fields }) => [formName, fields]));
}

export async function saveFormDraft(session: Session, formName: string, fields: object): Promise<void> {
  await session
    .insert(formDrafts)
    .values({ formName, fields })
    .onConflictDoUpdate({ target: formDrafts.formName, set: { fields } });
}
