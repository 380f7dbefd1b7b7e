import { parseLines } from '@/test/readings';
import { resolveCast } from './hexagrams';
import { describeMainPassage, selectPassages } from './zhuXiRule';

function listPassageNames(digits: string) {
  const references = selectPassages(resolveCast(parseLines(digits)));
  return references.map(({ hexagramNumber, passage }) => `${hexagramNumber}.${passage}`);
}

test.each([
  ['788878', ['3.judgement']],
  ['988878', ['3.1']],
  ['779787', ['14.3']],
  ['888677', ['20.4']],
  ['988698', ['3.judgement', '16.judgement']],
  ['689669', ['17.2']],
  ['999999', ['1.allLines']],
])('selects, for the case %s that Zhu Xi cites, %j', (digits, expectedNames) => {
  expect(listPassageNames(digits)).toEqual(expectedNames);
});

test('puts the upper of two changing lines first', () => {
  expect(listPassageNames('988898')).toEqual(['3.5', '3.1']);
});

test('puts the resulting judgement first when three lines change and line 1 stays', () => {
  expect(listPassageNames('799977')).toEqual(['42.judgement', '1.judgement']);
});

test('puts the lower unchanged line of the resulting hexagram first when four lines change', () => {
  expect(listPassageNames('999977')).toEqual(['20.5', '20.6']);
});

test('selects the seventh text of hexagram 2 when all its lines change', () => {
  expect(listPassageNames('666666')).toEqual(['2.allLines']);
});

test('selects the resulting judgement when all lines of another hexagram change', () => {
  expect(listPassageNames('969696')).toEqual(['64.judgement']);
});

test.each([
  ['988898', 'puts the weight on the upper one, line 5.'],
  ['799977', 'reads both judgements and puts the weight on that of 42 Increase.'],
  ['999977', 'puts the weight on the lower one, line 5 of 20 Contemplation.'],
  ['689669', 'puts the weight on the one that stays, line 2 of 17 Following.'],
  ['999999', 'puts the weight on the text for all six lines.'],
  ['969696', 'puts the weight on the judgement of 64 Before Completion.'],
])('says, for %s, that the rule %s', (digits, expectedText) => {
  expect(describeMainPassage(resolveCast(parseLines(digits)))).toContain(expectedText);
});

test.each(['788878', '988878'])('has no sentence for %s', (digits) => {
  expect(describeMainPassage(resolveCast(parseLines(digits)))).toBeNull();
});
