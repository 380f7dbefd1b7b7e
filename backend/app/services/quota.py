"""The daily quota that the coach and interpretations share."""

from datetime import UTC, datetime, time, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import DailyQuotaError, InvalidTokenError
from app.limits import DAILY_GENERATION_QUOTA
from app.models import DailyQuota

# Returns no row once the quota is used up.
_RESERVE_STATEMENT = (
    insert(DailyQuota)
    .on_conflict_do_update(
        index_elements=[DailyQuota.user_id, DailyQuota.day],
        set_={"request_count": DailyQuota.request_count + 1},
        where=DailyQuota.request_count < DAILY_GENERATION_QUOTA,
    )
    .returning(DailyQuota.request_count)
)


async def reserve_request(db: AsyncSession, user_id: UUID) -> None:
    """Count one request, or raise DailyQuotaError. The caller commits it, or refunds it by rolling back."""
    today = datetime.now(UTC).date()
    connection = await db.connection()
    try:
        request_count = await connection.scalar(
            _RESERVE_STATEMENT, {"user_id": user_id, "day": today, "request_count": 1}
        )
    except IntegrityError:
        # The account was deleted after this request was authenticated.
        raise InvalidTokenError from None
    if request_count is None:
        raise DailyQuotaError(retry_at=datetime.combine(today + timedelta(days=1), time.min, UTC))
