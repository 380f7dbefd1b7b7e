import { describeSearchQuery } from './searchSyntax';

test.each([
  ['47', 'Looking for 47 Oppression'],
  ['lease 47.2', 'Looking for 47 Oppression, line 2 changing'],
  ['47>16', 'Looking for 47 Oppression → 16 Enthusiasm'],
  ['2.2.3 > 46', 'Looking for 2 The Receptive → 46 Pushing Upward, lines 2 and 3 changing'],
  ['qian', 'Looking for 1 The Creative or 15 Modesty'],
  ['48 the well', 'Looking for 48 The Well'],
  ['work on the decayed', 'Looking for 18 Work on the Decayed'],
])('describes "%s"', (searchQuery, expectedText) => {
  expect(describeSearchQuery(searchQuery)).toBe(expectedText);
});

test.each(['', 'work', 'the', '0', '65', '47.7', '47>65', '1>2>3', '2027', '47%'])(
  'reads no hexagram in "%s"',
  (searchQuery) => {
    expect(describeSearchQuery(searchQuery)).toBeNull();
  },
);
