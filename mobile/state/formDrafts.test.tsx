import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';
import { saveFormDraft } from '@/db/formDrafts';
import { pressControl } from '@/test/pressControl';
import { advanceTime, renderApp, setAppState } from '@/test/renderApp';
import { createTestDatabase } from '@/test/sqlJsExecutor';

async function renderWithStoredQuestion(path: string, options?: Parameters<typeof renderApp>[1]) {
  const database = await createTestDatabase();
  await database.runQuery((session) => saveFormDraft(session, 'question', { question: 'Half a thought' }));
  return renderApp(path, { database, ...options });
}

async function openPath(path: Href) {
  act(() => router.navigate(path));
  await advanceTime();
}

async function typeQuestion(question: string) {
  fireEvent.changeText(screen.getByLabelText('Question'), question);
  await advanceTime();
}

test('keeps the stored question when a topic is chosen while the database is busy', async () => {
  const { database } = await renderWithStoredQuestion('/');
  void database.runQuery(() => new Promise((resolve) => setTimeout(resolve, 5000)));
  await openPath('/new');

  fireEvent.press(screen.getByText('Work'));
  await advanceTime(5000);

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('Half a thought');
});

test('casts the stored question when the app starts on the Cast screen', async () => {
  await renderWithStoredQuestion('/cast');

  expect(screen).toHavePathname('/cast');
  expect(screen.getByText('Half a thought')).toBeOnTheScreen();
});

test('asks for a question when the app starts on the Cast screen without one', async () => {
  await renderApp('/cast');

  expect(screen).toHavePathname('/new');
});

test('keeps input that could not be stored while its form is closed', async () => {
  const { database } = await renderApp('/manual');
  await database.executeSql('PRAGMA query_only = ON');
  await typeQuestion('Half a thought');
  await pressControl('Back');
  await advanceTime(600_000);

  await openPath('/manual');

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('Half a thought');
});

test('repeats a failed write when the app goes to the background', async () => {
  const { database } = await renderApp('/new');
  await database.executeSql('PRAGMA query_only = ON');
  await typeQuestion('Half a thought');
  await database.executeSql('PRAGMA query_only = OFF');

  await setAppState('background');

  expect(await database.executeSql("SELECT fields ->> 'question' FROM form_drafts")).toEqual([['Half a thought']]);
});

test('empties an open form when the journal is cleared at sign-out', async () => {
  await renderWithStoredQuestion('/new', { isSignedIn: true });
  await openPath('/sign-out');

  await pressControl('Clear journal');
  await openPath('/new');

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('');
});
