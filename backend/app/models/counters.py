from datetime import date, datetime

from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, UserReference


class RateLimitCounter(Base):
    """The events of one subject, an email or client address, in a window that its first event opened."""

    __tablename__ = "rate_limit_counters"

    subject: Mapped[str] = mapped_column(primary_key=True)
    limit_name: Mapped[str] = mapped_column(primary_key=True)
    event_count: Mapped[int]
    expires_at: Mapped[datetime]


class DailyQuota(Base):
    """The coach and interpretation requests of one user on one UTC day."""

    __tablename__ = "daily_quotas"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    request_count: Mapped[int]
