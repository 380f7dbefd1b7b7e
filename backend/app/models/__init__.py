"""The database tables."""

from app.models.accounts import AccessToken, SignInCode, User
from app.models.base import Base
from app.models.counters import DailyQuota, RateLimitCounter
from app.models.readings import Reading

__all__ = ["AccessToken", "Base", "DailyQuota", "RateLimitCounter", "Reading", "SignInCode", "User"]
