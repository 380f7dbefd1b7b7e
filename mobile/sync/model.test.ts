import fc from 'fast-check';
import { isLiveReading } from '@/domain/reading';
import { ACTIONS } from '@/test/syncModel/actions';
import { createSimulation, type Simulation } from '@/test/syncModel/simulation';

const SEED = Number(process.env.SEED ?? 1);
const RUN_COUNT = Number(process.env.RUN_COUNT ?? 25);

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, [weight]]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  deviceIndex: fc.nat(2),
  choice: fc.nat(9999),
});
const episodeArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
const episodesArbitrary = fc.noBias(fc.array(episodeArbitrary, { minLength: 1, maxLength: 6 }));

async function expectInvariants({ server, devices, history }: Simulation) {
  const serverReadings = server.getAccount().listRecords().filter(isLiveReading);
  for (const device of devices) {
    expect(new Set(await device.listReadings())).toEqual(new Set(serverReadings));
    expect(await device.loadSyncSummary()).toMatchObject({ pendingCount: 0, rejectedReadings: [] });
  }
  expect(history.listLostLines(serverReadings)).toEqual([]);
  expect(history.listUndeletedIds(serverReadings)).toEqual([]);
}

test('three devices converge, lose no typed line, and restore nothing deleted without an unseen edit', async () => {
  const property = fc.asyncProperty(episodesArbitrary, async (episodes) => {
    const simulation = await createSimulation();

    // Checking after each episode keeps a later deletion or import from hiding a fault.
    for (const steps of episodes) {
      await simulation.startEpisode();
      for (const { actionName, deviceIndex, choice } of steps) {
        const [, runAction] = ACTIONS[actionName];
        await runAction({ ...simulation, device: simulation.devices[deviceIndex], choice });
      }
      await simulation.convergeDevices();
      await expectInvariants(simulation);
    }
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
