import { createFakeServices } from '@/test/fakeServices';
import { buildReading, editReading, listStoredReadings, storeRecords } from '@/test/readings';
import { createNotesEditor } from './notesEditor';

const reading = buildReading();
const pulledReading = editReading(reading, { notes: 'Pulled' }, 'remote', '2027-01-09T14:00:00Z');

async function openEditor() {
  const services = await createFakeServices();
  await storeRecords(services.database, [reading]);
  return { editor: createNotesEditor(services, reading), database: services.database };
}

test('stores text typed during a save', async () => {
  const { editor, database } = await openEditor();

  editor.setText('notes', 'O');
  editor.setText('notes', 'One');
  await editor.saveText();

  expect(await listStoredReadings(database)).toMatchObject([{ notes: 'One' }]);
});

test('keeps text that a pull stored while the editor was open, through later saves', async () => {
  const { editor, database } = await openEditor();
  await storeRecords(database, [pulledReading]);

  editor.setText('notes', 'Typed');
  await editor.saveText();
  editor.setText('notes', `${editor.getState().text.notes}\nMore`);
  await editor.saveText();

  expect(await listStoredReadings(database)).toMatchObject([
    { notes: 'Typed\n\nAlso written on another device\nPulled\nMore' },
  ]);
});

test('shows a pulled change when nothing is unsaved', async () => {
  const { editor } = await openEditor();

  editor.adoptStoredReading(pulledReading);

  expect(editor.getState().text.notes).toBe('Pulled');
});

test('ignores a copy that was read before the last save', async () => {
  const { editor } = await openEditor();
  editor.setText('notes', 'Typed');
  await editor.saveText();

  editor.adoptStoredReading(reading);

  expect(editor.getState().text.notes).toBe('Typed');
});

test('keeps text whose save failed when a pulled change arrives', async () => {
  const { editor, database } = await openEditor();
  database.setStorageFull(true);
  editor.setText('notes', 'Typed');
  await editor.saveText();

  editor.adoptStoredReading(pulledReading);

  expect(editor.getState().text.notes).toBe('Typed');
});
