"""Periodic cleanup. Every process runs it; no request depends on it, because queries check expiry."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import ColumnElement, delete, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from app.database import DATABASE_ERRORS, SessionPool, describe_database_error
from app.models import AccessToken, Base, DailyQuota, RateLimitCounter, SignInCode

logger = logging.getLogger(__name__)

CLEANUP_INTERVAL_MINUTES = 10


async def delete_expired_rows(session_pool: SessionPool) -> None:
    now = datetime.now(UTC)
    try:
        async with session_pool.open_session() as db:
            await _delete_unlocked_rows(db, AccessToken, AccessToken.expires_at <= now)
            await _delete_unlocked_rows(db, DailyQuota, DailyQuota.day < now.date())
            await _delete_unlocked_rows(db, SignInCode, SignInCode.expires_at <= now)
            await _delete_unlocked_rows(db, RateLimitCounter, RateLimitCounter.expires_at <= now)
            await db.commit()
    except DATABASE_ERRORS as error:
        logger.warning("Cleanup failed: %s", describe_database_error(error))


@contextmanager
def run_scheduler(session_pool: SessionPool) -> Iterator[AsyncIOScheduler]:
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        delete_expired_rows, "interval", args=[session_pool], minutes=CLEANUP_INTERVAL_MINUTES, jitter=60
    )
    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.shutdown(wait=False)


async def _delete_unlocked_rows(db: AsyncSession, model: type[Base], condition: ColumnElement[bool]) -> None:
    """Delete the rows that match `condition`. Waiting for a locked one could deadlock with a request."""
    key_columns = model.__table__.primary_key
    unlocked_keys = select(*key_columns).where(condition).with_for_update(skip_locked=True)
    await db.execute(delete(model).where(tuple_(*key_columns).in_(unlocked_keys)))
