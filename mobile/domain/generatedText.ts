import { advanceTimestamp } from './editing';
import type { Interpretation, Reading } from './reading';

export interface InterpretationSection {
  heading: string | null;
  body: string;
}

/** Returns the reading's interpretation of `kind`, unless it was made for lines that have since been edited. */
export function findInterpretation(reading: Reading, kind: Interpretation['kind']): Interpretation | undefined {
  return reading.interpretations.find(
    (candidate) => candidate.kind === kind && candidate.lines.join() === reading.lines.join(),
  );
}

/** Returns the reading's interpretations with `added` as the newest of its kind, even under a slow clock. */
export function replaceInterpretation(reading: Reading, added: Interpretation): Interpretation[] {
  const replaced = reading.interpretations.find(({ kind }) => kind === added.kind);
  const createdAt = replaced ? advanceTimestamp(replaced.createdAt, added.createdAt) : added.createdAt;
  return [...reading.interpretations.filter((other) => other !== replaced), { ...added, createdAt }];
}

/** Splits `text` at blank lines. The first line of a section with several lines is its heading. */
export function parseSections(text: string): InterpretationSection[] {
  return text.split('\n\n').map((section) => {
    const [firstLine, ...otherLines] = section.split('\n');
    return otherLines.length > 0
      ? { heading: firstLine, body: otherLines.join('\n') }
      : { heading: null, body: firstLine };
  });
}
