"""Periodic cleanup. Every process runs it; no request depends on it, because queries check expiry."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from app.database import DATABASE_ERRORS, describe_database_error
from app.models import AccessToken, DailyQuota, RateLimitCounter, SignInCode

logger = logging.getLogger(__name__)

CLEANUP_INTERVAL_MINUTES = 10


async def delete_expired_rows(session_factory: async_sessionmaker[AsyncSession]) -> None:
    now = datetime.now(UTC)
    statements = (
        delete(SignInCode).where(SignInCode.expires_at <= now),
        delete(AccessToken).where(AccessToken.expires_at <= now),
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now),
        delete(DailyQuota).where(DailyQuota.day < now.date()),
    )
    try:
        # One transaction per table, so that the job never holds locks in two tables.
        for statement in statements:
            async with session_factory.begin() as db:
                await db.execute(statement)
    except DATABASE_ERRORS as error:
        logger.warning("Cleanup failed: %s", describe_database_error(error))


@contextmanager
def run_scheduler(session_factory: async_sessionmaker[AsyncSession]) -> Iterator[AsyncIOScheduler]:
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        delete_expired_rows, "interval", args=[session_factory], minutes=CLEANUP_INTERVAL_MINUTES, jitter=60
    )
    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.shutdown(wait=False)
