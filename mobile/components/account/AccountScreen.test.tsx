import { fireEvent, screen } from '@testing-library/react-native';
import * as diaryQueries from '@/db/diary';
import * as figureGeometry from '@/domain/figureGeometry';
import { createFakeServer } from '@/test/fakeServer';
import { pressControl } from '@/test/pressControl';
import { buildReading, listStoredReadings } from '@/test/readings';
import { advanceTime, renderApp, setAppState } from '@/test/renderApp';

test('says before sign-in that the server can read synced text', async () => {
  await renderApp('/account');

  expect(screen.getByText('The server can read what you sync')).toBeOnTheScreen();
});

test('offers no sign-in in a build without a server', async () => {
  await renderApp('/account', { api: null });

  expect(screen.getByText('Accounts aren’t available')).toBeOnTheScreen();
  expect(screen.queryByText('Sign in')).not.toBeOnTheScreen();
});

test('syncs when the app opens, and shows the time', async () => {
  await renderApp('/account', { isSignedIn: true, readings: [buildReading()] });

  expect(screen.getByRole('heading', { name: 'Synced' })).toBeOnTheScreen();
  expect(screen.getByText('Today, 10:00')).toBeOnTheScreen();
});

test('syncs on Sync now', async () => {
  const { clock } = await renderApp('/account', { isSignedIn: true });
  jest.spyOn(clock, 'getNow').mockReturnValue(new Date('2027-01-09T15:30:00.000Z'));

  await pressControl('Sync now');

  expect(screen.getByText('Today, 10:30')).toBeOnTheScreen();
});

test('shows in the sidebar how long ago the last sync was', async () => {
  const { clock } = await renderApp('/', { isSignedIn: true });
  jest.spyOn(clock, 'getNow').mockReturnValue(new Date('2027-01-09T15:02:30.000Z'));

  await pressControl('Menu');

  expect(screen.getByText('Synced 2 minutes ago')).toBeOnTheScreen();
});

test('shows the progress of a long push', async () => {
  const server = createFakeServer();
  server.setInterceptor((_request, forwardRequest) =>
    server.requests.length === 1 ? forwardRequest() : new Promise(() => undefined),
  );

  await renderApp('/account', {
    server,
    isSignedIn: true,
    readings: Array.from({ length: 250 }, () => buildReading()),
  });

  expect(screen.getByText('Sent 200 of 250 changes.')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 80 });
});

test('counts the waiting changes while offline', async () => {
  await renderApp('/account', { isSignedIn: true, isOnline: false, readings: [buildReading(), buildReading()] });

  expect(screen.getByRole('heading', { name: 'Will sync when online' })).toBeOnTheScreen();
  expect(screen.getByText('2 changes are safe on this phone.')).toBeOnTheScreen();
});

test('syncs when the connection returns', async () => {
  const { setOnline } = await renderApp('/account', { isSignedIn: true, isOnline: false, readings: [buildReading()] });

  await setOnline(true);

  expect(screen.getByRole('heading', { name: 'Synced' })).toBeOnTheScreen();
});

test('syncs when the app returns to the foreground', async () => {
  const { server } = await renderApp('/', { isSignedIn: true });
  await setAppState('background');
  server.getAccount().pushRecords([buildReading({ question: 'What stays?' })]);

  await setAppState('active');

  expect(screen.getByText('What stays?')).toBeOnTheScreen();
});

test('explains a server failure and recovers without a tap', async () => {
  const server = createFakeServer();
  server.setInterceptor(() => new Response('<h1>Bad Gateway</h1>', { status: 502 }));
  await renderApp('/account', { server, isSignedIn: true, readings: [buildReading()] });
  expect(screen.getByText(/^The server is having trouble.* 1 change is safe on this phone.$/)).toBeOnTheScreen();

  server.setInterceptor(null);
  await advanceTime(2000);

  expect(screen.getByRole('heading', { name: 'Synced' })).toBeOnTheScreen();
});

test('lists a rejected reading with the reason, and opens it', async () => {
  await renderApp('/account', {
    isSignedIn: true,
    readings: [buildReading({ id: 'first', createdAt: '1899-01-01T00:00:00.000Z' })],
  });

  await pressControl(/year must be between 1900 and 2999/);

  expect(screen).toHavePathname('/reading/first');
});

test('says that the sign-in has expired after a 401, and keeps the journal', async () => {
  const { server, database } = await renderApp('/account', { isSignedIn: true, readings: [buildReading()] });

  server.revokeAllTokens();
  await advanceTime(1000);

  expect(screen.getByText('Your sign-in has expired')).toBeOnTheScreen();
  expect(await listStoredReadings(database)).toHaveLength(1);
});

test('syncs a typed note without drawing a figure or reloading the Diary', async () => {
  const { server } = await renderApp('/reading/first', { isSignedIn: true, readings: [buildReading({ id: 'first' })] });
  await advanceTime(5000);
  const getLineBars = jest.spyOn(figureGeometry, 'getLineBars');
  const listDiaryPage = jest.spyOn(diaryQueries, 'listDiaryPage');

  fireEvent.changeText(screen.getByLabelText('Notes'), 'One box a day.');
  await advanceTime(5000);

  expect(server.getAccount().listRecords()).toMatchObject([{ notes: 'One box a day.' }]);
  expect(getLineBars).not.toHaveBeenCalled();
  expect(listDiaryPage).not.toHaveBeenCalled();
});
