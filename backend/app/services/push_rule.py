"""Decides whether a record replaces the stored one. The server compares records and never merges them."""

import secrets
from dataclasses import dataclass
from datetime import datetime
from enum import Enum, auto

from app.schemas.records import ReadingRecord, Versions, VersionVector
from app.schemas.timestamps import MAX_TIMESTAMP, MILLISECOND, truncate_to_milliseconds


class PushOutcome(Enum):
    STORED = auto()
    UNCHANGED = auto()
    STALE = auto()


@dataclass(frozen=True)
class Revision:
    """The parts of a record that the push rule compares. Equal revisions mean identical records."""

    updated_at: datetime
    versions: Versions
    is_deleted: bool
    content_checksum: bytes


def decide_outcome(incoming: Revision, stored: Revision | None) -> PushOutcome:
    if stored is None or _is_superseded(stored, incoming):
        return PushOutcome.STORED
    return PushOutcome.UNCHANGED if incoming == stored else PushOutcome.STALE


def restore_reading(reading: ReadingRecord, tombstone: Revision, now: datetime) -> ReadingRecord:
    """Return `reading` as an edit made after `tombstone`, so that it wins here and on every device."""
    import_edit_id = secrets.token_hex(8)
    versions: Versions = {
        **reading.versions,
        "deleted": _combine_vectors(reading.versions.get("deleted", {}), *tombstone.versions.values()),
        "created": {**reading.versions.get("created", {}), import_edit_id: 1},
    }
    previous_updated_at = max(reading.updated_at, tombstone.updated_at)
    updated_at = max(truncate_to_milliseconds(now), previous_updated_at + MILLISECOND)
    return reading.model_copy(update={"versions": versions, "updated_at": min(updated_at, MAX_TIMESTAMP)})


def _is_superseded(stored: Revision, incoming: Revision) -> bool:
    deleted_vector = incoming.versions.get("deleted", {})
    return incoming.updated_at > stored.updated_at and all(
        _includes_vector(_combine_vectors(incoming.versions.get(key, {}), deleted_vector), stored_vector)
        for key, stored_vector in stored.versions.items()
    )


def _combine_vectors(*vectors: VersionVector) -> VersionVector:
    combined: VersionVector = {}
    for vector in vectors:
        for edit_id, save_number in vector.items():
            combined[edit_id] = max(save_number, combined.get(edit_id, 0))
    return combined


def _includes_vector(superset: VersionVector, subset: VersionVector) -> bool:
    return all(superset.get(edit_id, 0) >= save_number for edit_id, save_number in subset.items())
