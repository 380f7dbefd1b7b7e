import { screen } from '@testing-library/react-native';
import { createStore } from '@/services/store';
import { buildReading } from '@/test/readings';
import { advanceTime, renderApp } from '@/test/renderApp';

test('dates a reading "Yesterday" once midnight passes in the foreground', async () => {
  const time = createStore(new Date('2027-01-09T23:59:00-05:00'));
  await renderApp('/', { readings: [buildReading()], clock: { getNow: time.getState } });

  time.setState(new Date('2027-01-10T00:00:00-05:00'));
  await advanceTime(60_000);

  expect(screen.getByText(/Yesterday, 8:12/)).toBeOnTheScreen();
});
