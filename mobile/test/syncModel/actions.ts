// What can happen in one step of the simulation. `choice` is a random integer that selects among an action's options.
import { setImmediate } from 'node:timers/promises';
import { addMinutes } from 'date-fns/addMinutes';
import type { ImportMode } from '@/domain/backupMerge';
import { isLiveReading, type Reading } from '@/domain/reading';
import { createNotesEditor } from '@/state/notesEditor';
import { TEST_EMAIL } from '../fakeServer';
import { buildReading } from '../readings';
import { listTypedLines } from './editHistory';
import type { SimulatedDevice, Simulation } from './simulation';

interface Step extends Simulation {
  device: SimulatedDevice;
  choice: number;
}

function selectItem<Item>(items: Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

function listMissingLines(readings: Reading[], otherReadings: Reading[]) {
  const otherLines = listTypedLines(otherReadings);
  return listTypedLines(readings).filter((line) => !otherLines.includes(line));
}

/** Leaves the open reading, as a user must before going to another screen, and returns the journal. */
async function openDiary(device: SimulatedDevice) {
  await device.openReading?.editor.saveText();
  device.openReading = null;
  // A sync that is storing a page finishes it, so the result is still true when the caller acts on it.
  await setImmediate();
  return device.listReadings();
}

async function openReading({ device, choice }: Step) {
  const reading = selectItem(await openDiary(device), choice);
  if (reading) device.openReading = { readingId: reading.id, editor: createNotesEditor(device, reading) };
}

/** The save is not awaited, so the next step can overlap it. */
async function typeLine(step: Step, shouldReplaceLastLine: boolean) {
  const { device, choice, history, createId } = step;
  if (!device.openReading) await openReading(step);
  if (!device.openReading) return;
  const { readingId, editor } = device.openReading;
  const field = choice % 3 === 0 ? 'outcome' : 'notes';
  const lines = editor.getState().text[field].split('\n');
  const line = `line-${createId()}`;
  history.recordTyping(readingId, line, shouldReplaceLastLine ? lines.pop() : undefined);
  editor.setText(field, [...lines, line].join('\n'));
}

async function typeDuringSave(step: Step) {
  await typeLine(step, false);
  await typeLine(step, false);
}

/** Advances `updatedAt` without a version entry, so it must not undo a deletion. */
async function addInterpretation({ device, choice, createId }: Step) {
  const reading = selectItem(await openDiary(device), choice);
  if (!reading) return;
  const { id: readingId, lines } = reading;
  const createdAt = device.clock.getNow().toISOString();
  await device.editReading(readingId, {
    interpretations: [{ id: createId(), readingId, kind: 'custom', text: 'Wait.', lines, createdAt }],
  });
}

/** The screen's query reloads some time after a pull. */
async function reloadOpenReading({ device }: Step) {
  const reading = (await device.listReadings()).find(({ id }) => id === device.openReading?.readingId);
  if (reading) device.openReading?.editor.adoptStoredReading(reading);
  else await openDiary(device);
}

async function deleteReading({ device, choice, history }: Step) {
  const reading = selectItem(await openDiary(device), choice);
  if (!reading) return;
  history.recordErasure(listTypedLines([reading]));
  if (device.email === TEST_EMAIL) history.recordDeletion([reading]);
  await device.deleteReading(reading.id);
}

async function importBackup({ device, choice, history, backupTexts, createId }: Step, mode: ImportMode) {
  const backupText = selectItem(backupTexts, choice);
  if (!backupText) return;
  const journal = await openDiary(device);
  const { readings } = JSON.parse(backupText);
  const editId = createId();
  history.recordImport(readings, editId);
  if (mode === 'replace') history.recordErasure(listMissingLines(journal, readings));
  await device.importBackup(backupText, mode, { editId, saveNumber: 1 });
}

async function signOutKeepingJournal({ device }: Step) {
  await openDiary(device);
  await device.signOut('keep');
}

/** "Clear anyway": the user gives up whatever the server does not have. */
async function signOutClearingJournal({ device, server, history }: Step) {
  const journal = await openDiary(device);
  history.recordErasure(listMissingLines(journal, server.getAccount().listRecords().filter(isLiveReading)));
  await device.signOut('clear');
}

async function signIn({ device, choice }: Step) {
  if (device.isSignedIn() || !device.network.getState().isOnline) return;
  await openDiary(device);
  device.email = choice % 5 === 4 ? 'other@example.com' : TEST_EMAIL;
  await device.signIn(device.email);
}

/** Delivers up to eight messages, in any order. The next step overlaps the handling of the last one. */
async function deliverMessages({ messages, choice }: Step) {
  for (let index = 0; index <= choice % 8; index += 1) {
    await setImmediate();
    messages.splice(choice % messages.length, 1)[0]?.deliver();
  }
}

/** Each action with its relative frequency. */
export const ACTIONS: Record<string, [weight: number, runAction: (step: Step) => unknown]> = {
  createReading: [1, ({ device, createId }) => device.storeReadings([buildReading({ id: createId() })])],
  openReading: [3, openReading],
  typeDuringSave: [6, typeDuringSave],
  appendLine: [8, (step) => typeLine(step, false)],
  replaceLine: [3, (step) => typeLine(step, true)],
  reloadOpenReading: [5, reloadOpenReading],
  addInterpretation: [3, addInterpretation],
  deleteReading: [5, deleteReading],
  exportBackup: [2, async ({ device, backupTexts }) => backupTexts.push(await device.exportBackup())],
  importByMerging: [1, (step) => importBackup(step, 'merge')],
  importByReplacing: [1, (step) => importBackup(step, 'replace')],
  signOutKeepingJournal: [3, signOutKeepingJournal],
  signOutClearingJournal: [1, signOutClearingJournal],
  signIn: [7, signIn],
  startSync: [18, ({ device }) => void device.syncJournal()],
  deliverMessages: [24, deliverMessages],
  dropMessage: [3, ({ messages }) => messages.shift()?.drop()],
  changeConnection: [5, ({ device, choice }) => device.network.setState({ isOnline: choice % 4 !== 0 })],
  // Between these steps a clock stands still, so equal timestamps are common.
  shiftClock: [6, ({ device: { time }, choice }) => time.setState(addMinutes(time.getState(), (choice % 240) - 100))],
};
