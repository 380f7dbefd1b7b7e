import { extractCode, isPlausibleEmail } from './signIn';

test.each([
  ['you@example.com', true],
  ['zoë+journal@mail.example.com', true],
  ['you@example', false],
  ['you @example.com', false],
  ['', false],
])('isPlausibleEmail(%p) is %p', (email, expected) => {
  expect(isPlausibleEmail(email)).toBe(expected);
});

test.each(['482917', '482 917', '４８２９１７', 'Your code is 482917. It works for 10 minutes.'])(
  'finds the code in %p',
  (text) => {
    expect(extractCode(text, '')).toBe('482917');
  },
);

test('a code pasted after a complete one replaces it', () => {
  expect(extractCode('111111482917', '111111')).toBe('482917');
});

test('a letter typed after a complete code changes nothing', () => {
  expect(extractCode('482917a', '482917')).toBe('482917');
});
