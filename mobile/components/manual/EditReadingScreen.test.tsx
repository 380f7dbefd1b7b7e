import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeDialogs } from '@/test/fakeServices';
import { buildReading, editReading, listStoredReadings, storeRecords } from '@/test/readings';
import { advanceTime, renderApp } from '@/test/renderApp';

async function renderEditor(fields = {}) {
  const reading = buildReading({ id: 'first', ...fields });
  const dialogs = createFakeDialogs({ isConfirmed: false });
  return { reading, ...(await renderApp('/reading/first/edit', { readings: [reading], dialogs })) };
}

async function pressSave() {
  fireEvent.press(screen.getByText('Save'));
  await advanceTime();
}

test('stores a corrected question and topic', async () => {
  const { user, database } = await renderEditor();

  fireEvent.changeText(screen.getByLabelText('Question'), 'Corrected? ');
  await user.press(screen.getByRole('checkbox', { name: 'Work' }));
  await pressSave();

  expect(await listStoredReadings(database)).toMatchObject([{ question: 'Corrected?', topic: 'work' }]);
});

test('closes after saving', async () => {
  await renderEditor();

  fireEvent.changeText(screen.getByLabelText('Question'), 'Corrected?');
  await pressSave();

  expect(screen).toHavePathname('/');
});

test('changes the lines of a manual reading', async () => {
  const { user, database } = await renderEditor({ method: 'yarrow', lines: '777777' });

  await user.press(screen.getByLabelText('Line 3: 9, old yang'));
  await pressSave();

  expect(await listStoredReadings(database)).toMatchObject([{ primaryNumber: 1, resultingNumber: 10 }]);
});

test.each(['app_coins', 'app_yarrow'])('offers no lines or method for a reading cast with %s', async (method) => {
  await renderEditor({ method });

  expect(screen.queryAllByRole('radio')).toHaveLength(0);
});

test('edits the time in the zone where the reading was made', async () => {
  const { database } = await renderEditor({ createdAt: '2027-01-05T00:00:00.000Z', utcOffsetMinutes: 540 });
  expect(screen.getByLabelText('Time')).toHaveProp('value', new Date(2027, 0, 5, 9, 0));

  fireEvent(screen.getByLabelText('Time'), 'change', new Date(2027, 0, 5, 10, 30));
  await pressSave();

  expect(await listStoredReadings(database)).toMatchObject([
    { createdAt: '2027-01-05T01:30:00.000Z', utcOffsetMinutes: 540 },
  ]);
});

test('keeps a field that sync changed while the form was open', async () => {
  const { reading, database } = await renderEditor();
  await storeRecords(database, [editReading(reading, { topic: 'feeling' }, 'remote')]);

  fireEvent.changeText(screen.getByLabelText('Question'), 'Corrected?');
  await pressSave();

  expect(await listStoredReadings(database)).toMatchObject([{ question: 'Corrected?', topic: 'feeling' }]);
});

test('asks before discarding changes', async () => {
  const { user, dialogs } = await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Question'), 'Corrected?');

  await user.press(screen.getByLabelText('Back'));

  expect(dialogs.requestConfirmation).toHaveBeenCalledWith(expect.objectContaining({ title: 'Discard your changes?' }));
});
