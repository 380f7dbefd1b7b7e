import { eq } from 'drizzle-orm';
import type { Session } from './database';
import { formDrafts } from './schema';

export async function findFormDraft(session: Session, formName: string): Promise<object | null> {
  const row = await session.select().from(formDrafts).where(eq(formDrafts.formName, formName)).get();
  return row?.fields ?? null;
}

export async function saveFormDraft(session: Session, formName: string, fields: object): Promise<void> {
  await session
    .insert(formDrafts)
    .values({ formName, fields })
    .onConflictDoUpdate({ target: formDrafts.formName, set: { fields } });
}
