import { isLiveReading, isTombstone, type Interpretation, type Reading, type ReadingRecord } from './reading';
import {
  combineVersions,
  CONTENT_VERSION_KEYS,
  FIELDS_BY_VERSION_KEY,
  includesVector,
  isEmptyVector,
  moveEntriesToDeleted,
  type Versions,
} from './versions';

const CONFLICT_HEADING = 'Also written on another device';

/** Serializes the content in a fixed field order, so every device breaks a tie the same way. */
function serializeContent(record: ReadingRecord): string {
  if (isTombstone(record)) return record.deletedAt;
  return JSON.stringify(Object.values(FIELDS_BY_VERSION_KEY).map((fields) => fields.map((field) => record[field])));
}

function isLaterRecord(record: ReadingRecord, other: ReadingRecord): boolean {
  if (record.updatedAt !== other.updatedAt) return record.updatedAt > other.updatedAt;
  return serializeContent(record) > serializeContent(other);
}

/** A deletion loses only to an edit that the deleting device never saw. */
function isDeletionEffective(versions: Versions, laterRecord: ReadingRecord): boolean {
  const coversEveryEdit = Object.values(versions).every((vector) => includesVector(versions.deleted, vector));
  return coversEveryEdit && (!isEmptyVector(versions.deleted) || isTombstone(laterRecord));
}

function appendMissingLines(text: string, otherText: string): string {
  if (text.trim() === '') return otherText;
  const knownLines = new Set(['', CONFLICT_HEADING, ...text.split('\n').map((line) => line.trim())]);
  const missingLines = otherText.split('\n').filter((line) => !knownLines.has(line.trim()));
  return missingLines.length === 0 ? text : [text, '', CONFLICT_HEADING, ...missingLines].join('\n');
}

function mergeInterpretations(interpretations: Interpretation[]): Interpretation[] {
  const newestByKind = new Map<Interpretation['kind'], Interpretation>();
  for (const candidate of interpretations) {
    const newest = newestByKind.get(candidate.kind);
    if (!newest || candidate.createdAt + candidate.id > newest.createdAt + newest.id) {
      newestByKind.set(candidate.kind, candidate);
    }
  }
  return [newestByKind.get('custom'), newestByKind.get('followups')].filter((newest) => newest !== undefined);
}

function mergeContent(later: Reading, earlier: Reading): Reading {
  const merged: Reading = {
    ...later,
    status: earlier.status === 'saved' ? 'saved' : later.status,
    parentReadingId: later.parentReadingId ?? earlier.parentReadingId,
    interpretations: mergeInterpretations([...later.interpretations, ...earlier.interpretations]),
  };
  for (const key of CONTENT_VERSION_KEYS) {
    if (includesVector(later.versions[key], earlier.versions[key])) continue;
    if (includesVector(earlier.versions[key], later.versions[key])) {
      for (const field of FIELDS_BY_VERSION_KEY[key]) Object.assign(merged, { [field]: earlier[field] });
    } else if (key === 'notes' || key === 'outcome') {
      merged[key] = appendMissingLines(later[key], earlier[key]);
    }
  }
  return merged;
}

/** Merges two copies of one reading without dropping concurrently typed text. The argument order does not matter. */
export function mergeReadings(first: ReadingRecord, second: ReadingRecord): ReadingRecord {
  const [later, earlier] = isLaterRecord(first, second) ? [first, second] : [second, first];
  const { id, updatedAt } = later;
  const versions = combineVersions(later.versions, earlier.versions);
  const liveReadings = [later, earlier].filter(isLiveReading);

  if (liveReadings.length === 0 || isDeletionEffective(versions, later)) {
    const deletedAt = later.deletedAt ?? earlier.deletedAt ?? updatedAt;
    return { id, updatedAt, deletedAt, versions: moveEntriesToDeleted(versions) };
  }
  const content = liveReadings.length === 2 ? mergeContent(liveReadings[0], liveReadings[1]) : liveReadings[0];
  return { ...content, updatedAt, versions };
}
