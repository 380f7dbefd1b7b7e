/** The reading fields that each version key selects. */
export const FIELDS_BY_VERSION_KEY = {
  question: ['question'],
  topic: ['topic'],
  method: ['method'],
  createdAt: ['createdAt', 'utcOffsetMinutes'],
  lines: ['lines', 'primaryNumber', 'resultingNumber', 'changingPositions'],
  reviewDate: ['reviewDate'],
  notes: ['notes'],
  outcome: ['outcome'],
} as const;

export type ContentVersionKey = keyof typeof FIELDS_BY_VERSION_KEY;
export type VersionKey = ContentVersionKey | 'created' | 'deleted';

export const CONTENT_VERSION_KEYS = Object.keys(FIELDS_BY_VERSION_KEY) as ContentVersionKey[];
export const VERSION_KEYS: VersionKey[] = [...CONTENT_VERSION_KEYS, 'created', 'deleted'];

/** Maps an `editId` to the highest `saveNumber` seen from it. */
export type VersionVector = Record<string, number>;
/** A missing key is an empty vector. */
export type Versions = Partial<Record<VersionKey, VersionVector>>;

/** Identifies one save. An editor keeps one `editId` and one counter for all fields. */
export interface VersionEntry {
  editId: string;
  saveNumber: number;
}

export function includesVector(container: VersionVector = {}, candidate: VersionVector = {}): boolean {
  return Object.entries(candidate).every(([editId, saveNumber]) => container[editId] >= saveNumber);
}

export function combineVectors(vectors: (VersionVector | undefined)[]): VersionVector {
  const saveNumbers = new Map<string, number>();
  for (const [editId, saveNumber] of vectors.flatMap((vector = {}) => Object.entries(vector))) {
    saveNumbers.set(editId, Math.max(saveNumber, saveNumbers.get(editId) ?? 0));
  }
  return Object.fromEntries(saveNumbers);
}

export function isEmptyVector(vector: VersionVector = {}): boolean {
  return Object.keys(vector).length === 0;
}

export function combineVersions(first: Versions, second: Versions): Versions {
  const versions: Versions = {};
  for (const key of VERSION_KEYS) {
    const vector = combineVectors([first[key], second[key]]);
    if (!isEmptyVector(vector)) versions[key] = vector;
  }
  return versions;
}

export function addVersionEntry(versions: Versions, keys: VersionKey[], entry: VersionEntry): Versions {
  const result = { ...versions };
  for (const key of keys) result[key] = { ...versions[key], [entry.editId]: entry.saveNumber };
  return result;
}

/** Returns the versions of a tombstone: every entry, under `deleted`. */
export function moveEntriesToDeleted(versions: Versions): Versions {
  const deleted = combineVectors(Object.values(versions));
  return isEmptyVector(deleted) ? {} : { deleted };
}
