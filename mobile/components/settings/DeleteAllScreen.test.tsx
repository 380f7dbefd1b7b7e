import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressControl } from '@/test/pressControl';
import { buildReading } from '@/test/readings';
import { advanceTime, renderApp } from '@/test/renderApp';

const readings = [buildReading({ id: 'move' })];

function typeConfirmation(text = 'DELETE') {
  return userEvent.paste(screen.getByLabelText('Type DELETE to confirm'), text);
}

test('stays disabled until the whole word is typed', async () => {
  await renderApp('/delete-all', { readings });

  await typeConfirmation('DELET');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

test('accepts the word in any case, with the space that a keyboard adds', async () => {
  await renderApp('/delete-all', { readings });

  await typeConfirmation('Delete ');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeEnabled();
});

test('ends on the empty Diary', async () => {
  await renderApp('/settings', { readings });
  await pressControl('Delete all data');
  await typeConfirmation();

  await pressControl('Delete everything');

  expect(screen.getByText('No readings yet')).toBeOnTheScreen();
});

test('clears a question that was typed but not cast', async () => {
  const { user } = await renderApp('/new', { readings });
  await user.paste(screen.getByLabelText('Question'), 'Something private');
  act(() => router.navigate('/delete-all'));
  await advanceTime();
  await typeConfirmation();

  await pressControl('Delete everything');
  await pressControl('New reading');

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('');
});

test('tells a signed-in user first that every device is affected', async () => {
  await renderApp('/delete-all', { readings, isSignedIn: true });

  expect(screen.getByText('This deletes on every device')).toBeOnTheScreen();
});

test('leaves tombstones for the other devices when signed in', async () => {
  const { database } = await renderApp('/delete-all', { readings, isSignedIn: true });
  await typeConfirmation();

  await pressControl('Delete on every device');

  expect(await database.executeSql('select id from tombstones')).toEqual([['move']]);
});

test('says so when the deletion fails', async () => {
  const { database } = await renderApp('/delete-all', { readings });
  database.setStorageFull(true);
  await typeConfirmation();

  await pressControl('Delete everything');

  expect(screen.getByText('Couldn’t delete your journal. Nothing was removed. Try again.')).toBeOnTheScreen();
});
