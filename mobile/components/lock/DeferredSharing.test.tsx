import { createFakeDeviceLock } from '@/test/fakeDeviceLock';
import { createFakeFiles } from '@/test/fakeFiles';
import { createFakePreferenceStorage } from '@/test/fakeServices';
import { pressControl } from '@/test/pressControl';
import { buildReading } from '@/test/readings';
import { advanceTime, renderApp, setAppState } from '@/test/renderApp';

const WRITE_DURATION_MS = 5000;

/** Starts an export, and lets it finish while the app is in the background. Later unlock prompts fail. */
async function finishExportInBackground({ isLockEnabled }: { isLockEnabled: boolean }) {
  const files = createFakeFiles();
  files.writeTextFile.mockImplementationOnce(async (...parameters) => {
    await new Promise((resolve) => setTimeout(resolve, WRITE_DURATION_MS));
    return files.writeTextFile(...parameters);
  });
  const deviceLock = createFakeDeviceLock({ isOwnerVerified: false });
  deviceLock.authenticateOwner.mockResolvedValueOnce(true);
  const preferenceStorage = createFakePreferenceStorage({ isLockEnabled });
  await renderApp('/export/csv', { readings: [buildReading()], files, deviceLock, preferenceStorage });
  await setAppState('background');
  await advanceTime(WRITE_DURATION_MS);
  return { files, deviceLock };
}

test('does not open the share sheet from the background', async () => {
  const { files } = await finishExportInBackground({ isLockEnabled: false });

  expect(files.shareFile).not.toHaveBeenCalled();
});

test('opens the share sheet when the app returns', async () => {
  const { files } = await finishExportInBackground({ isLockEnabled: false });

  await setAppState('active');

  expect(files.shareFile).toHaveBeenCalledTimes(1);
});

test('does not open the share sheet above the lock', async () => {
  const { files } = await finishExportInBackground({ isLockEnabled: true });

  await setAppState('active');

  expect(files.shareFile).not.toHaveBeenCalled();
});

test('opens the share sheet after unlocking', async () => {
  const { files, deviceLock } = await finishExportInBackground({ isLockEnabled: true });
  await setAppState('active');
  deviceLock.authenticateOwner.mockResolvedValueOnce(true);

  await pressControl('Unlock');

  expect(files.shareFile).toHaveBeenCalledTimes(1);
});
