import { randomUUID } from 'node:crypto';
import { createTombstone } from '@/domain/editing';
import { buildReading, editReading, parseLines, TEST_NOW } from '@/test/readings';
import { describeEachServer } from '@/test/testServers';
import { deleteAccount, downloadBackup, requestCode, revokeToken, verifyCode } from './account';
import type { RequestSender } from './client';
import { pullPage, pushRecords } from './sync';

const READING = buildReading({ id: 'first' });
const EDITED_READING = editReading(READING, { notes: 'One box a day.' }, 'phone');
const ACCEPTED = { acceptedIds: ['first'], rejected: [] };
const STALE = { acceptedIds: [], rejected: [] };

describeEachServer((server) => {
  const sendAnonymously: RequestSender = (call, options) => server.createClient().sendRequest(call, options);

  async function receiveCode(email = `${randomUUID()}@example.com`) {
    await requestCode(sendAnonymously, email);
    const code = await server.getLatestCode(email.toLowerCase());
    return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
  }

  async function signIn(requestedEmail?: string) {
    const { email, code } = await receiveCode(requestedEmail);
    const { token, userId } = await verifyCode(sendAnonymously, email, code);
    const sendRequest: RequestSender = (call, options) => sendAnonymously(call, { ...options, token });
    return { email, code, token, userId, sendRequest };
  }

  describe('sign-in', () => {
    test('refuses a wrong code', async () => {
      const { email, wrongCode } = await receiveCode();

      await expect(verifyCode(sendAnonymously, email, wrongCode)).rejects.toMatchObject({
        status: 401,
        code: 'invalid_code',
      });
    });

    test('refuses a code that was already used', async () => {
      const { email, code } = await signIn();

      await expect(verifyCode(sendAnonymously, email, code)).rejects.toMatchObject({ code: 'invalid_code' });
    });

    test('refuses the correct code after five failures', async () => {
      const { email, code, wrongCode } = await receiveCode();
      await Promise.allSettled(Array.from({ length: 5 }, () => verifyCode(sendAnonymously, email, wrongCode)));

      await expect(verifyCode(sendAnonymously, email, code)).rejects.toMatchObject({
        status: 429,
        code: 'code_attempt_limit',
      });
    });

    test('finds the same account whatever the case of the address', async () => {
      const { email, userId } = await signIn();

      expect(await signIn(email.toUpperCase())).toMatchObject({ userId });
    });

    test('refuses a token after sign-out', async () => {
      const { sendRequest, token } = await signIn();

      await revokeToken(sendAnonymously, token);

      await expect(pullPage(sendRequest, null)).rejects.toMatchObject({ status: 401, code: 'invalid_token' });
    });
  });

  describe('push', () => {
    test.each([
      ['accepts the stored record again', EDITED_READING, ACCEPTED],
      ['accepts an edit of the stored record', editReading(EDITED_READING, { notes: 'Two.' }, 'tablet'), ACCEPTED],
      ['accepts the deletion of the stored record', createTombstone(EDITED_READING, TEST_NOW), ACCEPTED],
      ['ignores an earlier record', READING, STALE],
      [
        'ignores a later edit that lacks the stored one',
        editReading(READING, { outcome: 'Done.' }, 'tablet', '2028-01-01'),
        STALE,
      ],
      ['ignores a later deletion that lacks the stored edit', createTombstone(READING, new Date('2028-01-01')), STALE],
      ['ignores a different record with the same updatedAt', { ...EDITED_READING, notes: 'Two.' }, STALE],
    ])('%s', async (_description, record, expectedResponse) => {
      const { sendRequest } = await signIn();
      await pushRecords(sendRequest, [EDITED_READING]);

      expect(await pushRecords(sendRequest, [record])).toEqual(expectedResponse);
    });

    test('rejects a record dated in the year 1 and stores the rest of its batch', async () => {
      const { sendRequest } = await signIn();

      const response = await pushRecords(sendRequest, [
        { ...READING, id: 'invalid', createdAt: '0001-01-01T00:00:00Z' },
        READING,
      ]);

      expect(response).toEqual({
        acceptedIds: ['first'],
        rejected: [{ id: 'invalid', reason: 'createdAt: year must be between 1900 and 2999' }],
      });
      expect((await pullPage(sendRequest, null)).readings).toEqual([READING]);
    });

    test('refuses a batch of 201 records', async () => {
      const { sendRequest } = await signIn();

      await expect(pushRecords(sendRequest, Array(201).fill(READING))).rejects.toMatchObject({ status: 422 });
    });
  });

  describe('pull', () => {
    test('returns every field as it was pushed', async () => {
      const { sendRequest } = await signIn();
      const createdAt = '2027-01-09T07:12:00.000Z';
      const reading = buildReading({
        id: 'first',
        topic: 'work',
        createdAt,
        updatedAt: '2027-01-09T07:15:03.120Z',
        notes: ' Über 乾 🌱, "yes"\r\n\\ ',
        reviewDate: '2027-02-09',
        parentReadingId: 'parent',
        interpretations: [
          { id: 'text', readingId: 'first', kind: 'custom', text: 'Wait.', lines: parseLines('779878'), createdAt },
        ],
      });

      await pushRecords(sendRequest, [reading]);

      expect((await pullPage(sendRequest, null)).readings).toEqual([reading]);
    });

    test('returns only what changed after the cursor', async () => {
      const { sendRequest } = await signIn();
      await pushRecords(sendRequest, [READING, buildReading()]);
      const { nextSince } = await pullPage(sendRequest, null);

      await pushRecords(sendRequest, [EDITED_READING]);

      expect((await pullPage(sendRequest, nextSince)).readings).toEqual([EDITED_READING]);
    });

    test('returns 201 records in two pages', async () => {
      const { sendRequest } = await signIn();
      await pushRecords(
        sendRequest,
        Array.from({ length: 200 }, () => buildReading()),
      );
      await pushRecords(sendRequest, [READING]);

      const firstPage = await pullPage(sendRequest, null);
      const secondPage = await pullPage(sendRequest, firstPage.nextSince);

      expect([firstPage.readings.length, firstPage.hasMore]).toEqual([200, true]);
      expect(secondPage).toMatchObject({ readings: [READING], hasMore: false });
    });

    test('returns a deleted reading without its content', async () => {
      const { sendRequest } = await signIn();
      const tombstone = createTombstone(READING, TEST_NOW);
      await pushRecords(sendRequest, [{ ...READING, ...tombstone }]);

      const { readings } = await sendRequest((client) => client.GET('/sync/pull'));

      expect(readings).toEqual([tombstone]);
    });

    test('returns nothing of another account', async () => {
      await pushRecords((await signIn()).sendRequest, [READING]);

      expect((await pullPage((await signIn()).sendRequest, null)).readings).toEqual([]);
    });
  });

  describe('account', () => {
    test('exports the readings without tombstones', async () => {
      const { sendRequest } = await signIn();
      await pushRecords(sendRequest, [READING, createTombstone(buildReading(), TEST_NOW)]);

      const backup = JSON.parse(await downloadBackup(sendRequest));

      expect(backup).toMatchObject({ format: 'sixfold-backup', version: 1, readings: [READING] });
    });

    test('signs other devices out when it is deleted', async () => {
      const { sendRequest, email } = await signIn();

      await deleteAccount((await signIn(email)).sendRequest);

      await expect(pullPage(sendRequest, null)).rejects.toMatchObject({ status: 401 });
    });

    test('is empty when its address signs in after a deletion', async () => {
      const { sendRequest, email } = await signIn();
      await pushRecords(sendRequest, [READING]);

      await deleteAccount(sendRequest);

      expect((await pullPage((await signIn(email)).sendRequest, null)).readings).toEqual([]);
    });
  });
});
