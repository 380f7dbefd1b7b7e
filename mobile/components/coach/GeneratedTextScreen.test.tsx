import { screen } from '@testing-library/react-native';
import { saveFormDraft } from '@/db/formDrafts';
import { createFakeGenerationServer, CRISIS_NOTICE } from '@/test/fakeGeneration';
import { createErrorResponse } from '@/test/fakeServer';
import { pressText } from '@/test/pressControl';
import { buildReading, listStoredReadings, parseLines } from '@/test/readings';
import { advanceTime, renderApp } from '@/test/renderApp';
import { createTestDatabase } from '@/test/sqlJsExecutor';

const FAILURE_MESSAGE = "Couldn't get an interpretation. Try again.";

function buildInterpretation(overrides = {}) {
  return {
    id: 'stored',
    readingId: 'first',
    kind: 'custom',
    text: 'The situation\nStored text.',
    lines: parseLines('779878'),
    createdAt: '2027-01-09T14:00:00.000Z',
    ...overrides,
  };
}

function renderReading({ interpretations = [], ...options } = {}) {
  const readings = [buildReading({ id: 'first', lines: '779878', interpretations })];
  return renderApp('/reading/first', { readings, server: createFakeGenerationServer(), isSignedIn: true, ...options });
}

test('attaches a new interpretation to the reading', async () => {
  const { database } = await renderReading();

  await pressText('Custom interpretation');

  expect(screen.getByText('First text.')).toBeOnTheScreen();
  expect(await listStoredReadings(database)).toMatchObject([
    { interpretations: [{ kind: 'custom', text: 'The situation\nFirst text.' }] },
  ]);
});

test('syncs a new interpretation', async () => {
  const { server } = await renderReading();

  await pressText('Custom interpretation');
  await advanceTime(10_000);

  expect(server.getAccount().listRecords()).toMatchObject([{ interpretations: [{ kind: 'custom' }] }]);
});

test('opens a stored interpretation offline', async () => {
  await renderReading({ interpretations: [buildInterpretation()], isOnline: false });

  await pressText('Custom interpretation');

  expect(screen.getByText('Stored text.')).toBeOnTheScreen();
});

test('hides an interpretation that was made for other lines', async () => {
  await renderReading({ interpretations: [buildInterpretation({ lines: parseLines('777777') })], isOnline: false });

  expect(screen.getByRole('button', { name: 'Custom interpretation' })).toBeDisabled();
});

test('replaces the text on Regenerate, even one dated by a faster clock', async () => {
  await renderReading({ interpretations: [buildInterpretation({ createdAt: '2027-02-01T00:00:00.000Z' })] });
  await pressText('Custom interpretation');

  await pressText('Regenerate');

  expect(screen.getByText('Second text.')).toBeOnTheScreen();
});

test('keeps the earlier text when Regenerate fails', async () => {
  const { server } = await renderReading({ interpretations: [buildInterpretation()] });
  await pressText('Custom interpretation');
  server.setResponse(() => createErrorResponse(500, 'generation_failed'));

  await pressText('Regenerate');

  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('Stored text.')).toBeOnTheScreen();
});

test('gives up after 20 seconds', async () => {
  const { server } = await renderReading();
  server.setResponse(() => new Promise(() => undefined));
  await pressText('Custom interpretation');

  await advanceTime(19_000);
  expect(screen.getByLabelText('Writing')).toBeOnTheScreen();

  await advanceTime(1000);
  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('shows a support message without storing it', async () => {
  const { server, database } = await renderReading();
  server.setResponse(() => Response.json({ text: CRISIS_NOTICE.message, notice: CRISIS_NOTICE }));

  await pressText('Custom interpretation');

  expect(screen.getByText('This deserves a person.')).toBeOnTheScreen();
  expect(await listStoredReadings(database)).toMatchObject([{ interpretations: [] }]);
});

test('starts a linked reading from a follow-up question', async () => {
  await renderReading();
  await pressText('Follow-up questions');

  await pressText('Follow-up 2?');

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('Follow-up 2?');
  expect(screen.getByText('Follows up on “How do I pace the move?”')).toBeOnTheScreen();
});

test('asks before a follow-up replaces a typed question', async () => {
  const database = await createTestDatabase();
  await database.runQuery((session) => saveFormDraft(session, 'question', { question: 'Half a thought' }));
  const { dialogs } = await renderReading({ database });
  await pressText('Follow-up questions');

  await pressText('Follow-up 2?');

  expect(dialogs.requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Replace your unfinished question?' }),
  );
});

test.each(['Custom interpretation', 'Follow-up questions'])('links to the helplines from %s', async (linkText) => {
  await renderReading();
  await pressText(linkText);

  await pressText('If you need help now');

  expect(screen).toHavePathname('/help');
});

test('offers the helplines once when a support message appears above a stored text', async () => {
  const { server } = await renderReading({ interpretations: [buildInterpretation()] });
  server.setResponse(() => Response.json({ text: CRISIS_NOTICE.message, notice: CRISIS_NOTICE }));
  await pressText('Custom interpretation');

  await pressText('Regenerate');

  expect(screen.getAllByText('If you need help now')).toHaveLength(1);
});
