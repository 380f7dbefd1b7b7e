import fc from 'fast-check';
import { isLiveReading } from '@/domain/reading';
import { ACTIONS } from '@/test/syncModel/actions';
import { createSimulation } from '@/test/syncModel/simulation';

const SEED = Number(process.env.SEED ?? 1);
const RUN_COUNT = Number(process.env.RUN_COUNT ?? 40);

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [weight]]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  deviceIndex: fc.nat(2),
  choice: fc.nat(9999),
});
const stepsArbitrary = fc.noBias(fc.array(stepArbitrary, { maxLength: 300, size: 'max' }));

test('three devices converge, lose no typed line, and restore nothing deleted without an unseen edit', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const simulation = await createSimulation();
    const { server, devices, history } = simulation;

    for (const { actionName, deviceIndex, choice } of steps) {
      const [, runAction] = ACTIONS[actionName];
      await runAction({ ...simulation, device: devices[deviceIndex], choice });
    }
    await simulation.convergeDevices();

    const serverReadings = server.getAccount().listRecords().filter(isLiveReading);
    for (const device of devices) {
      expect(new Set(await device.listReadings())).toEqual(new Set(serverReadings));
      expect(await device.loadSyncSummary()).toMatchObject({ pendingCount: 0, rejectedReadings: [] });
    }
    expect(history.listLostLines(serverReadings)).toEqual([]);
    expect(history.listUndeletedIds(serverReadings)).toEqual([]);
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
