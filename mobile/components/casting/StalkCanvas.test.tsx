import { fireEvent, screen } from '@testing-library/react-native';
import { askQuestion } from '@/test/casting';
import { createFakePreferenceStorage, createFakeRandomSource } from '@/test/fakeServices';
import { listStoredReadings } from '@/test/readings';
import { advanceTime, renderApp } from '@/test/renderApp';

async function startYarrowCast() {
  const app = await renderApp('/new', {
    preferenceStorage: createFakePreferenceStorage({ castMethod: 'app_yarrow' }),
    randomSource: createFakeRandomSource([0b1001, 0b1101, 0b0011, 0b0000, 0b1000, 0b1100]),
  });
  await askQuestion();
  return app;
}

async function castLine() {
  fireEvent.press(screen.getByText('Divide the stalks'));
  await advanceTime(1500);
}

test('stores a cast with the yarrow odds and method', async () => {
  const { database } = await startYarrowCast();

  for (let index = 0; index < 6; index += 1) await castLine();

  expect(await listStoredReadings(database)).toMatchObject([{ method: 'app_yarrow', lines: [8, 9, 7, 6, 7, 8] }]);
});

test('says how the stalks were counted', async () => {
  await startYarrowCast();

  await castLine();

  expect(screen.getByText('5 + 8 + 4 set aside · 8 fours remain')).toBeOnTheScreen();
});

test('plays a haptic for each of the three rounds', async () => {
  const { haptics } = await startYarrowCast();

  await castLine();

  expect(haptics.playImpact).toHaveBeenCalledTimes(3);
});
