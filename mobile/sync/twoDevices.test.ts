import { randomUUID } from 'node:crypto';
import type { Reading } from '@/domain/reading';
import { buildReading } from '@/test/readings';
import { createSyncedDevice, type TestDevice } from '@/test/testDevice';
import { describeEachServer } from '@/test/testServers';

const OPTIONAL_FIELDS = {
  method: 'app_yarrow',
  utcOffsetMinutes: 345,
  reviewDate: '2027-02-09',
  parentReadingId: 'parent',
  interpretations: (['custom', 'followups'] as const).map((kind) => ({
    id: kind,
    readingId: 'first',
    kind,
    text: 'First line.\nSecond line.',
    lines: [7, 7, 9, 8, 7, 8],
    createdAt: '2027-01-09T14:00:00.000Z',
  })),
} satisfies Partial<Reading>;

async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) await device.syncJournal();
}

function setClock(device: TestDevice, time: string) {
  jest.spyOn(device.clock, 'getNow').mockReturnValue(new Date(`2027-01-10T${time}:00.000Z`));
}

describeEachServer((server) => {
  async function createDevices(readings = [buildReading({ id: 'first' })]) {
    const email = `${randomUUID()}@example.com`;
    const phone = await createSyncedDevice(server, { email, readings });
    const tablet = await createSyncedDevice(server, { email });
    return { email, phone, tablet };
  }

  test('keeps notes from one device and a later outcome from the other', async () => {
    const { phone, tablet } = await createDevices();
    await phone.editReading('first', { notes: 'One box a day.' });
    setClock(tablet, '10:00');
    await tablet.editReading('first', { outcome: 'It went well.' });

    await syncInOrder(tablet, phone, tablet);

    const expectedReadings = [{ notes: 'One box a day.', outcome: 'It went well.' }];
    expect(await phone.listReadings()).toMatchObject(expectedReadings);
    expect(await tablet.listReadings()).toMatchObject(expectedReadings);
  });

  test('keeps a question corrected on one device after a later note on the other', async () => {
    const { phone, tablet } = await createDevices();
    await phone.editReading('first', { question: 'Corrected?' });
    setClock(tablet, '10:00');
    await tablet.editReading('first', { notes: 'One box a day.' });

    await syncInOrder(phone, tablet, phone);

    const expectedReadings = [{ question: 'Corrected?', notes: 'One box a day.' }];
    expect(await phone.listReadings()).toMatchObject(expectedReadings);
    expect(await tablet.listReadings()).toMatchObject(expectedReadings);
  });

  test('delivers the yarrow method, offset, review date, parent and interpretations', async () => {
    const { tablet } = await createDevices([buildReading({ id: 'first', ...OPTIONAL_FIELDS })]);

    expect(await tablet.listReadings()).toMatchObject([OPTIONAL_FIELDS]);
  });

  test('restores those fields on every device from a backup', async () => {
    const { phone, tablet } = await createDevices([buildReading({ id: 'first', ...OPTIONAL_FIELDS })]);
    const backupText = await tablet.exportBackup();
    await tablet.deleteAllData();
    await syncInOrder(tablet, phone);

    await tablet.importBackup(backupText, 'merge');
    await syncInOrder(tablet, phone);

    expect(await phone.listReadings()).toMatchObject([OPTIONAL_FIELDS]);
    expect(await tablet.listReadings()).toMatchObject([OPTIONAL_FIELDS]);
  });

  test.each([
    ['a correct clock', '09:00', '11:00'],
    ['a clock one hour slow', '08:00', '10:00'],
  ])(
    "delivers an offline edit that predates the other device's last sync, with %s",
    async (_description, editTime, pushTime) => {
      const { phone, tablet } = await createDevices();
      setClock(phone, editTime);
      await phone.editReading('first', { notes: 'One box a day.' });
      setClock(tablet, '10:00');
      await tablet.syncJournal();

      setClock(phone, pushTime);
      await syncInOrder(phone, tablet);

      expect(await tablet.listReadings()).toMatchObject([{ notes: 'One box a day.' }]);
    },
  );

  test('keeps a reading deleted that was deleted while signed out', async () => {
    const { email, phone, tablet } = await createDevices();
    await phone.signOut('keep');
    await phone.deleteReading('first');

    await phone.signIn(email);
    await syncInOrder(phone, tablet);

    expect([await phone.listReadings(), await tablet.listReadings()]).toEqual([[], []]);
  });

  test('restores a deleted reading for an edit that the deleting device never saw', async () => {
    const { phone, tablet } = await createDevices();
    await tablet.editReading('first', { notes: 'One box a day.' });
    setClock(phone, '10:00');
    await phone.deleteReading('first');

    await syncInOrder(phone, tablet, phone);

    expect(await phone.listReadings()).toMatchObject([{ notes: 'One box a day.' }]);
  });

  test("restores an interpretation that another device's later push displaced on the server", async () => {
    const { phone, tablet } = await createDevices();
    const [{ lines, createdAt }] = await phone.listReadings();
    await phone.editReading('first', {
      interpretations: [{ id: 'text', readingId: 'first', kind: 'custom', text: 'Wait.', lines, createdAt }],
    });
    setClock(tablet, '10:00');
    await tablet.editReading('first', { notes: 'One box a day.' });
    await syncInOrder(phone, tablet);
    expect(await tablet.listReadings()).toMatchObject([{ interpretations: [] }]);

    await syncInOrder(phone, tablet);

    expect(await tablet.listReadings()).toMatchObject([
      { notes: 'One box a day.', interpretations: [{ text: 'Wait.' }] },
    ]);
  });

  test('pulls timestamps ending in .000Z and .120Z as the same strings', async () => {
    const timestamps = { createdAt: '2027-01-09T07:12:00.000Z', updatedAt: '2027-01-09T07:15:03.120Z' };
    const { tablet } = await createDevices([buildReading(timestamps)]);

    const page = await tablet.authenticator.sendRequest((client) => client.GET('/sync/pull'));

    expect(page).toMatchObject({ readings: [timestamps] });
  });

  test('transfers nothing in the sync after timestamps ending in .000Z and .120Z', async () => {
    const { phone } = await createDevices([
      buildReading({ createdAt: '2027-01-09T07:12:00.000Z', updatedAt: '2027-01-09T07:15:03.120Z' }),
    ]);
    const sendRequest = jest.spyOn(phone.authenticator, 'sendRequest');

    await phone.syncJournal();

    expect(await Promise.all(sendRequest.mock.results.map(({ value }) => value))).toMatchObject([{ readings: [] }]);
  });

  test('deletes all data on every device when signed in', async () => {
    const { phone, tablet } = await createDevices();

    await phone.deleteAllData();
    await syncInOrder(phone, tablet);

    expect(await tablet.listReadings()).toEqual([]);
  });

  test.each(['merge', 'replace'] as const)(
    'restores deleted data on every device with an import in %s mode',
    async (mode) => {
      const { phone, tablet } = await createDevices([buildReading({ id: 'first' }), buildReading({ id: 'second' })]);
      const backupText = await phone.exportBackup();
      await phone.deleteAllData();
      await syncInOrder(phone, tablet);

      await phone.importBackup(backupText, mode);
      await syncInOrder(phone, tablet);

      expect(await phone.listReadings()).toMatchObject([{ id: 'first' }, { id: 'second' }]);
      expect(await tablet.listReadings()).toMatchObject([{ id: 'first' }, { id: 'second' }]);
    },
  );
});
