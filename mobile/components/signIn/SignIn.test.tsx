import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, createFakeServer, TEST_EMAIL } from '@/test/fakeServer';
import { createFakeDialogs } from '@/test/fakeServices';
import { pressControl } from '@/test/pressControl';
import { buildReading } from '@/test/readings';
import { advanceTime, renderApp } from '@/test/renderApp';
import { createSyncedDevice } from '@/test/testDevice';

const WRONG_CODE = '000000';

async function openEmailScreen(options?: Parameters<typeof renderApp>[1]) {
  const app = await renderApp('/account', options);
  await pressControl('Sign in');
  return app;
}

async function submitEmail(email = TEST_EMAIL) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressControl('Send code');
}

async function openCodeScreen(options?: Parameters<typeof renderApp>[1]) {
  const app = await openEmailScreen(options);
  await submitEmail();
  return app;
}

async function enterCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('Code'), code);
  await advanceTime();
}

test('signs in at the sixth digit and syncs the readings on the device', async () => {
  const { server } = await openCodeScreen({ readings: [buildReading({ id: 'first' })] });

  await enterCode(server.getLatestCode());

  expect(screen).toHavePathname('/account');
  expect(server.getAccount().listRecords()).toMatchObject([{ id: 'first' }]);
});

test('ignores case and surrounding spaces in the address', async () => {
  await openEmailScreen();

  await submitEmail(' You@Example.com ');

  expect(screen.getByText('We sent a six-digit code to you@example.com. It works for 10 minutes.')).toBeOnTheScreen();
});

test('refuses a malformed address without a request', async () => {
  const { server } = await openEmailScreen();

  await submitEmail('you@example');

  expect(screen.getByText('Enter an email address like you@example.com.')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test.each([
  ['The server couldn’t send the email just now.', createErrorResponse(503, 'mail_unavailable')],
  ['The server is having trouble just now.', new Response('<h1>Bad Gateway</h1>', { status: 502 })],
  ['Couldn’t reach the server. Check your connection.', new Response('<h1>Hotel Wi-Fi</h1>')],
])('shows %p, and sends the code on Try again', async (expectedMessage, response) => {
  const { server } = await openEmailScreen();
  server.setInterceptor(() => response);
  await submitEmail();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();

  server.setInterceptor(null);
  await pressControl('Try again');

  expect(screen).toHavePathname('/sign-in/code');
});

test('offers the code field to autofill, with a number pad', async () => {
  await openCodeScreen();

  expect(screen.getByLabelText('Code').props).toMatchObject({ autoComplete: 'one-time-code', inputMode: 'numeric' });
});

test('says that a code is wrong or has expired', async () => {
  await openCodeScreen();

  await enterCode(WRONG_CODE);

  expect(screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen();
});

test.each([
  ['code_attempt_limit', '', 'Too many attempts with this code. Send a new one.'],
  ['daily_attempt_limit', '10000', 'Too many attempts today. Try again in 3 hours.'],
] as const)('explains the error %s', async (errorCode, retryAfter, expectedMessage) => {
  const { server } = await openCodeScreen();
  server.setInterceptor(() => createErrorResponse(429, errorCode, { 'Retry-After': retryAfter }));

  await enterCode(WRONG_CODE);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('empties the field and says so when a new code is sent', async () => {
  await openCodeScreen();
  await enterCode(WRONG_CODE);

  await pressControl('Send a new code');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  expect(screen.getByText(/^We sent a new code/)).toBeOnTheScreen();
});

test('says when another code can be sent', async () => {
  const { server } = await openCodeScreen();
  server.setInterceptor(() => createErrorResponse(429, 'code_request_limit', { 'Retry-After': '700' }));

  await pressControl('Send a new code');

  expect(screen.getByText('Too many codes in one hour. Try again in 12 minutes.')).toBeOnTheScreen();
});

test('sends the same code on Try again after the connection dropped', async () => {
  const { server, setOnline } = await openCodeScreen();
  await setOnline(false);
  await enterCode(server.getLatestCode());

  await setOnline(true);
  await pressControl('Try again');

  expect(screen.getByText(TEST_EMAIL)).toBeOnTheScreen();
});

test('stays signed out when the user declines to add the journal to another account', async () => {
  const server = createFakeServer();
  const { database } = await createSyncedDevice(server, { email: 'other@example.com', readings: [buildReading()] });
  const dialogs = createFakeDialogs({ isConfirmed: false });
  await openCodeScreen({ server, database, dialogs });

  await enterCode(server.getLatestCode());

  expect(dialogs.requestConfirmation).toHaveBeenCalledWith(
    expect.objectContaining({
      message: 'It last synced with other@example.com. Signing in adds its 1 reading to you@example.com.',
    }),
  );
  expect(screen).toHavePathname('/sign-in');
});
