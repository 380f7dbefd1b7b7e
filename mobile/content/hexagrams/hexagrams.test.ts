import { HEXAGRAMS } from '.';

const passages = HEXAGRAMS.flatMap((hexagram) => [
  hexagram.judgement,
  hexagram.image,
  ...hexagram.lineTexts,
  hexagram.allLinesText,
]).filter(Boolean);
const explanations = HEXAGRAMS.flatMap((hexagram) => [
  hexagram.judgementExplanation,
  ...hexagram.lineExplanations,
  hexagram.allLinesExplanation,
]).filter(Boolean);

test('lists the hexagrams in King Wen order', () => {
  expect(HEXAGRAMS.map((hexagram) => hexagram.number)).toEqual(Array.from({ length: 64 }, (_, index) => index + 1));
});

test('gives each hexagram its own lines', () => {
  expect(new Set(HEXAGRAMS.map((hexagram) => hexagram.binary)).size).toBe(64);
});

test('has 64 judgements, 64 images, 384 lines and two all-lines texts', () => {
  expect(passages).toHaveLength(514);
});

test('explains every judgement and line in 20 to 45 words', () => {
  const wordCounts = explanations.map((explanation) => explanation.split(' ').length);

  expect(wordCounts.filter((wordCount) => wordCount >= 20 && wordCount <= 45)).toHaveLength(450);
});

test('repeats no sentence of explanation', () => {
  const sentences = explanations.flatMap((explanation) => explanation.split(/(?<=[.?]) /));

  expect(sentences.filter((sentence, index) => sentences.indexOf(sentence) !== index)).toEqual([]);
});
