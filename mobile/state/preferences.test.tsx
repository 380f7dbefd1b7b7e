import { screen } from '@testing-library/react-native';
import { createFakeDeviceLock } from '@/test/fakeDeviceLock';
import { createFakePreferenceStorage } from '@/test/fakeServices';
import { renderApp } from '@/test/renderApp';

async function renderWithPreferenceText(text: string, { isOwnerVerified }: { isOwnerVerified: boolean }) {
  const preferenceStorage = createFakePreferenceStorage();
  await preferenceStorage.setItem('preferences', text);
  await renderApp('/', { preferenceStorage, deviceLock: createFakeDeviceLock({ isOwnerVerified }) });
}

describe.each(['{"theme":"da', 'null', '{"isLockEnabled":"yes"}'])('with the corrupt preferences %s', (text) => {
  test('opens the journal for the owner of the device', async () => {
    await renderWithPreferenceText(text, { isOwnerVerified: true });

    expect(screen.getByText('No readings yet')).toBeOnTheScreen();
  });

  test('stays locked for anyone else', async () => {
    await renderWithPreferenceText(text, { isOwnerVerified: false });

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  });
});
