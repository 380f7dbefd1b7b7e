"""Applies the push rule to a batch of records. The caller holds the user's lock and commits."""

import hashlib
from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.models import Reading
from app.schemas.records import SyncRecord
from app.schemas.timestamps import MILLISECOND, truncate_to_milliseconds
from app.services.change_notifications import publish_change
from app.services.push_rule import PushOutcome, Revision, decide_outcome


async def load_revisions(
    db: AsyncSession, user_id: UUID, records: Sequence[SyncRecord]
) -> dict[str, Revision]:
    """Return the stored revision of each of `records` that the user already has, by id."""
    record_ids = literal([record.id for record in records], ARRAY(Text))
    rows = await db.execute(
        select(
            Reading.id, Reading.updated_at, Reading.versions, Reading.is_deleted, Reading.content_checksum
        ).where(Reading.user_id == user_id, Reading.id == any_(record_ids))
    )
    return {
        row.id: Revision(row.updated_at, row.versions, row.is_deleted, row.content_checksum) for row in rows
    }


async def write_records(
    db: AsyncSession, user_id: UUID, records: Sequence[SyncRecord], stored_revisions: dict[str, Revision]
) -> list[PushOutcome]:
    """Store each record that is new or supersedes its stored revision. Return one outcome per record."""
    revisions = dict(stored_revisions)
    cursor = await _get_next_cursor(db, user_id)
    outcomes = []
    rows_by_id = {}
    for record in records:
        row = create_row(user_id, record, cursor)
        revision = Revision(row["updated_at"], row["versions"], row["is_deleted"], row["content_checksum"])
        outcome = decide_outcome(revision, revisions.get(record.id))
        outcomes.append(outcome)
        if outcome is PushOutcome.STORED:
            # A later record in this batch may have the same id.
            revisions[record.id] = revision
            rows_by_id[record.id] = row
            cursor += MILLISECOND

    if rows_by_id:
        await _upsert_rows(db, list(rows_by_id.values()))
        await publish_change(db, user_id)
    return outcomes


def create_row(user_id: UUID, record: SyncRecord, sync_cursor: datetime) -> dict[str, Any]:
    """Return the column values of `record` in the readings table."""
    record_json = record.model_dump_json()
    # The push rule compares these two fields by value, so the key order of `versions` does not matter.
    content_json = record.model_dump_json(exclude={"updated_at", "versions"})
    return {
        "user_id": user_id,
        "id": record.id,
        "sync_cursor": sync_cursor,
        "record_json": record_json,
        "updated_at": record.updated_at,
        "is_deleted": record.deleted_at is not None,
        "versions": record.versions,
        "content_checksum": hashlib.sha256(content_json.encode()).digest(),
        "byte_count": len(record_json.encode()),
    }


async def _get_next_cursor(db: AsyncSession, user_id: UUID) -> datetime:
    """Return a cursor after all of the user's, even if the clock is behind them, so no pull skips a row."""
    next_cursor = func.greatest(func.clock_timestamp(), func.max(Reading.sync_cursor) + MILLISECOND)
    cursors = await db.scalars(select(next_cursor).where(Reading.user_id == user_id))
    return truncate_to_milliseconds(cursors.one())


async def _upsert_rows(db: AsyncSession, rows: list[dict[str, Any]]) -> None:
    statement = insert(Reading)
    new_values = {column.name: column for column in statement.excluded if not column.primary_key}
    upsert = statement.on_conflict_do_update(index_elements=[Reading.user_id, Reading.id], set_=new_values)
    # The connection's executemany bypasses the ORM's slower bulk insert.
    connection = await db.connection()
    await connection.execute(upsert, rows)
