import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { clearJournal } from '@/db/bulkDeletion';
import { createFakeGenerationServer } from '@/test/fakeGeneration';
import { pressControl } from '@/test/pressControl';
import { buildReading, editReading, listStoredReadings, storeRecords } from '@/test/readings';
import { advanceTime, renderApp } from '@/test/renderApp';

const RESPONSE_DELAY_MS = 10_000;
const reading = buildReading({ id: 'first' });

describe('an interpretation that arrives after its screen has closed', () => {
  async function requestSlowInterpretation() {
    const server = createFakeGenerationServer();
    server.setResponse(async () => {
      await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
      return Response.json({ text: 'Wait.', notice: null });
    });
    const app = await renderApp('/reading/first', { readings: [reading], server, isSignedIn: true });
    await pressControl(/Custom interpretation/);
    await pressControl('Back');
    return app;
  }

  test('keeps a note that was typed meanwhile', async () => {
    const { database } = await requestSlowInterpretation();
    fireEvent.changeText(screen.getByLabelText('Notes'), 'One box a day.');

    await advanceTime(RESPONSE_DELAY_MS);

    expect(await listStoredReadings(database)).toMatchObject([
      { notes: 'One box a day.', interpretations: [{ text: 'Wait.' }] },
    ]);
  });

  test('does not restore a deleted reading', async () => {
    const { database } = await requestSlowInterpretation();
    await pressControl('Delete reading');

    await advanceTime(RESPONSE_DELAY_MS);

    expect(await listStoredReadings(database)).toEqual([]);
  });

  test('does not restore its reading to a cleared journal', async () => {
    const { database } = await requestSlowInterpretation();
    await database.runTransaction(clearJournal);

    await advanceTime(RESPONSE_DELAY_MS);

    expect(await listStoredReadings(database)).toEqual([]);
  });
});

test('stores a corrected question over one that a device with a fast clock synced while the form was open', async () => {
  const { database } = await renderApp('/reading/first/edit', { readings: [reading] });
  fireEvent.changeText(screen.getByLabelText('Question'), 'Typed?');
  await storeRecords(database, [editReading(reading, { question: 'Pulled?' }, 'remote', '2027-01-09T16:00:00Z')]);

  await pressControl('Save');

  expect(await listStoredReadings(database)).toMatchObject([{ question: 'Typed?' }]);
});

test('stores the second of two review dates that are chosen before the screen reloads', async () => {
  const { database } = await renderApp('/reading/first/review', { readings: [reading] });

  fireEvent.press(screen.getByRole('radio', { name: /In a month/ }));
  await pressControl(/In a week/, 'radio');

  expect(await listStoredReadings(database)).toMatchObject([{ reviewDate: '2027-01-16' }]);
});

test('keeps the notes of two screens of one reading when the first could not store its own', async () => {
  const { database } = await renderApp('/reading/first', { readings: [reading] });
  database.setStorageFull(true);
  fireEvent.changeText(screen.getByLabelText('Notes'), 'First screen');
  act(() => router.push('/reading/first'));
  await advanceTime();
  database.setStorageFull(false);
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Second screen');
  await pressControl('Back');

  await pressControl('Retry');

  expect(await listStoredReadings(database)).toMatchObject([
    { notes: 'Second screen\n\nAlso written on another device\nFirst screen' },
  ]);
});
