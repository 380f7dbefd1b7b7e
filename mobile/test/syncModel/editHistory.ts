import type { Reading } from '@/domain/reading';

const TYPED_LINE = /^line-\d+$/gm;

export function listTypedLines(readings: Reading[]): string[] {
  return readings.flatMap(({ notes, outcome }) => `${notes}\n${outcome}`.match(TYPED_LINE) ?? []);
}

/**
 * What the users did, recorded apart from the merge that is under test. Each edit leaves a marker in the reading:
 * a unique line of text, or an import's `editId`. A device has seen an edit if its copy holds the marker.
 */
export function createEditHistory() {
  const expectedLines = new Set<string>();
  const readingIdsByMarker = new Map<string, string[]>();
  const deletedCopies: Reading[] = [];

  function hasSeenEveryEdit(copy: Reading) {
    const seenMarkers = [...listTypedLines([copy]), ...Object.keys(copy.versions.created ?? {})];
    return [...readingIdsByMarker].every(([marker, ids]) => !ids.includes(copy.id) || seenMarkers.includes(marker));
  }

  return {
    /** `replacedLine` is a line that the user typed over. Whoever sees `line` has seen that edit too. */
    recordTyping(readingId: string, line: string, replacedLine = '') {
      expectedLines.delete(replacedLine);
      readingIdsByMarker.delete(replacedLine);
      expectedLines.add(line);
      readingIdsByMarker.set(line, [readingId]);
    },
    recordImport(readings: Reading[], editId: string) {
      readingIdsByMarker.set(
        editId,
        readings.map(({ id }) => id),
      );
    },
    /** The user chose to erase `lines`, so they need not survive. */
    recordErasure(lines: string[]) {
      for (const line of lines) expectedLines.delete(line);
    },
    recordDeletion(copies: Reading[]) {
      deletedCopies.push(...copies);
    },
    listLostLines(finalReadings: Reading[]) {
      const finalLines = listTypedLines(finalReadings);
      return [...expectedLines].filter((line) => !finalLines.includes(line));
    },
    /** Returns the readings that exist although a device deleted them after seeing every edit. */
    listUndeletedIds(finalReadings: Reading[]) {
      const deletedIds = deletedCopies.filter(hasSeenEveryEdit).map(({ id }) => id);
      return finalReadings.map(({ id }) => id).filter((id) => deletedIds.includes(id));
    },
  };
}
