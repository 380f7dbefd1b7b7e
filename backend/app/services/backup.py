"""Exports and imports an account's backup file."""

import asyncio
import codecs
import json
from collections import Counter
from datetime import UTC, datetime
from pathlib import Path
from uuid import UUID

import anyio
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.limits import MAX_BATCH_RECORDS
from app.models import Reading
from app.schemas.backup import BACKUP_FORMAT, BACKUP_VERSION, Backup, ImportResponse
from app.schemas.records import ReadingRecord
from app.schemas.timestamps import format_timestamp
from app.services.accounts import lock_user
from app.services.push_rule import PushOutcome, restore_reading
from app.services.reading_writer import load_revisions, write_records

EXPORT_CHUNK_RECORDS = 50


async def export_backup(db: AsyncSession, user_id: UUID, output_path: Path) -> None:
    """Write the user's readings to `output_path` in chunks, so that the journal is never all in memory."""
    header = {
        "format": BACKUP_FORMAT,
        "version": BACKUP_VERSION,
        "exportedAt": format_timestamp(datetime.now(UTC)),
    }
    encoded_records = await db.stream_scalars(
        select(Reading.record_json)
        .where(Reading.user_id == user_id, ~Reading.is_deleted)
        .order_by(Reading.sync_cursor)
    )
    async with await anyio.open_file(output_path, "w", encoding="utf-8") as output_file:
        await output_file.write(json.dumps(header).removesuffix("}") + ', "readings": [')
        separator = "\n"
        async for chunk in encoded_records.partitions(EXPORT_CHUNK_RECORDS):
            await output_file.write(separator + ",\n".join(chunk))
            separator = ",\n"
        await output_file.write("\n]}\n")


async def parse_backup(content: bytes) -> Backup:
    """Validate all of `content`, or raise ValidationError. A large file takes seconds, so use a thread."""
    return await asyncio.to_thread(
        Backup.model_validate_json, content.removeprefix(codecs.BOM_UTF8), by_name=False
    )


async def import_backup(db: AsyncSession, user_id: UUID, backup: Backup) -> ImportResponse:
    """Apply the push rule to every reading in one transaction, restoring those that were deleted."""
    await lock_user(db, user_id)
    outcome_counts: Counter[PushOutcome] = Counter()
    for start in range(0, len(backup.readings), MAX_BATCH_RECORDS):
        batch = backup.readings[start : start + MAX_BATCH_RECORDS]
        outcome_counts.update(await _import_batch(db, user_id, batch))
    await db.commit()
    return ImportResponse(
        stored_count=outcome_counts[PushOutcome.STORED],
        unchanged_count=outcome_counts[PushOutcome.UNCHANGED],
        stale_count=outcome_counts[PushOutcome.STALE],
    )


async def _import_batch(db: AsyncSession, user_id: UUID, readings: list[ReadingRecord]) -> list[PushOutcome]:
    revisions = await load_revisions(db, user_id, readings)
    tombstones = {reading_id: revision for reading_id, revision in revisions.items() if revision.is_deleted}
    now = datetime.now(UTC)
    records = [
        restore_reading(reading, tombstones[reading.id], now) if reading.id in tombstones else reading
        for reading in readings
    ]
    return await write_records(db, user_id, records, revisions)
