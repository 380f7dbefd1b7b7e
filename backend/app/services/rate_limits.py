"""Fixed-window rate limits, counted in PostgreSQL so that all processes share them."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, and_, case, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import ApiError
from app.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    subject: str
    max_events: int
    window: timedelta
    error_type: type[ApiError]


async def record_event(db: AsyncSession, limit: RateLimit) -> None:
    """Count one event. Above `limit.max_events`, raise `limit.error_type`; the caller must not commit."""
    now = datetime.now(UTC)
    window_end = now + limit.window
    is_expired = RateLimitCounter.expires_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(subject=limit.subject, limit_name=limit.name, event_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.subject, RateLimitCounter.limit_name],
            set_={
                "event_count": case((is_expired, 1), else_=RateLimitCounter.event_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.event_count, RateLimitCounter.expires_at)
    )
    event_count, expires_at = (await db.execute(statement)).one()
    if event_count > limit.max_events:
        raise limit.error_type(retry_at=expires_at)


async def refund_event(db: AsyncSession, limit: RateLimit) -> None:
    statement = update(RateLimitCounter).where(_match_active_counter(limit))
    await db.execute(statement.values(event_count=RateLimitCounter.event_count - 1))


async def require_capacity(db: AsyncSession, limit: RateLimit) -> None:
    """Raise `limit.error_type` if the current window already holds `limit.max_events` events."""
    expires_at = await db.scalar(
        select(RateLimitCounter.expires_at).where(
            _match_active_counter(limit), RateLimitCounter.event_count >= limit.max_events
        )
    )
    if expires_at is not None:
        raise limit.error_type(retry_at=expires_at)


def _match_active_counter(limit: RateLimit) -> ColumnElement[bool]:
    return and_(
        RateLimitCounter.subject == limit.subject,
        RateLimitCounter.limit_name == limit.name,
        RateLimitCounter.expires_at > datetime.now(UTC),
    )
