// The rules for choosing a text, from chapter 4 of Zhu Xi's Yixue Qimeng.
import { formatHexagramTitle } from './hexagramLabels';
import { getHexagram, type Cast } from './hexagrams';
import { isChangingLine } from './lines';

export interface PassageReference {
  hexagramNumber: number;
  /** A number is the 1-based position of a line. */
  passage: 'judgement' | 'allLines' | number;
}

/** Returns the passages that the rule reads for `cast`, the main one first. */
export function selectPassages({ lines, primaryNumber, resultingNumber, changingPositions }: Cast): PassageReference[] {
  const primaryJudgement: PassageReference = { hexagramNumber: primaryNumber, passage: 'judgement' };
  if (resultingNumber === null) return [primaryJudgement];
  const resultingJudgement: PassageReference = { hexagramNumber: resultingNumber, passage: 'judgement' };

  switch (changingPositions.length) {
    case 1:
    case 2:
      return changingPositions.map((position) => ({ hexagramNumber: primaryNumber, passage: position })).reverse();
    case 3:
      // The book favours the primary hexagram in the first ten of its twenty cases: those in which line 1 changes.
      return changingPositions.includes(1)
        ? [primaryJudgement, resultingJudgement]
        : [resultingJudgement, primaryJudgement];
    case 4:
    case 5:
      return lines.flatMap((value, index) =>
        isChangingLine(value) ? [] : [{ hexagramNumber: resultingNumber, passage: index + 1 }],
      );
    default:
      return getHexagram(primaryNumber).allLinesText === undefined
        ? [resultingJudgement]
        : [{ hexagramNumber: primaryNumber, passage: 'allLines' }];
  }
}

/** Returns the sentence that names the main passage, or null if fewer than two lines of `cast` change. */
export function describeMainPassage(cast: Cast): string | null {
  const [{ hexagramNumber, passage }] = selectPassages(cast);
  const title = formatHexagramTitle(getHexagram(hexagramNumber));

  switch (cast.changingPositions.length) {
    case 2:
      return `With two lines changing, Zhu Xi’s rule reads both and puts the weight on the upper one, line ${passage}.`;
    case 3:
      return `With three lines changing, Zhu Xi’s rule reads both judgements and puts the weight on that of ${title}.`;
    case 4:
      return `With four lines changing, Zhu Xi’s rule reads the two that stay and puts the weight on the lower one, line ${passage} of ${title}.`;
    case 5:
      return `With five lines changing, Zhu Xi’s rule puts the weight on the one that stays, line ${passage} of ${title}.`;
    case 6:
      return passage === 'allLines'
        ? 'With every line changing, Zhu Xi’s rule puts the weight on the text for all six lines.'
        : `With every line changing, Zhu Xi’s rule puts the weight on the judgement of ${title}.`;
    default:
      return null;
  }
}
