import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '@/test/pressControl';
import { buildReading } from '@/test/readings';
import { advanceTime, renderApp } from '@/test/renderApp';
import { openHexagram, openHexagramLine, openReading } from './navigation';

async function runSteps(...steps: (() => void)[]) {
  await renderApp('/', { readings: [buildReading({ id: 'first' }), buildReading({ id: 'second' })] });
  for (const step of steps) {
    act(step);
    await advanceTime();
  }
}

/** Presses Back until the Diary shows, and returns the pathname of each screen that it closed. */
async function closeAllScreens() {
  const pathnames = [];
  while (screen.getPathname() !== '/') {
    pathnames.push(screen.getPathname());
    await pressControl('Back');
  }
  return pathnames;
}

const openFirstReading = () => openReading('first');
const openHexagram5 = () => openHexagram(5);

test('retraces a path that visits the same reading and hexagram twice', async () => {
  await runSteps(openFirstReading, openHexagram5, openFirstReading, openHexagram5);

  expect(await closeAllScreens()).toEqual(['/hexagram/5', '/reading/first', '/hexagram/5', '/reading/first']);
});

test('retraces consecutive screens of one kind', async () => {
  await runSteps(
    openFirstReading,
    () => openReading('second'),
    openHexagram5,
    () => openHexagram(6),
  );

  expect(await closeAllScreens()).toEqual(['/hexagram/6', '/hexagram/5', '/reading/second', '/reading/first']);
});

test.each([
  ['/reading/first', openFirstReading],
  ['/hexagram/5', openHexagram5],
  ['/hexagram/5/line/3', () => openHexagramLine(5, 3)],
])('opens %s once on a double tap', async (expectedPathname, openScreen) => {
  await runSteps(openScreen, openScreen);

  expect(await closeAllScreens()).toEqual([expectedPathname]);
});

test('opens one screen when both taps arrive before a render', async () => {
  await runSteps(() => {
    openFirstReading();
    openFirstReading();
  });

  expect(await closeAllScreens()).toEqual(['/reading/first']);
});

test('shows a note in a reading that was open further down the stack when it was typed', async () => {
  await runSteps(openFirstReading, openHexagram5, openFirstReading);
  fireEvent.changeText(screen.getByLabelText('Notes'), 'One box a day.');
  await advanceTime(1000);

  await pressControl('Back');
  await pressControl('Back');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('One box a day.');
});
