"""Failures that services raise and that clients receive as `{code, detail}`."""

from datetime import datetime
from typing import ClassVar, Literal

from app import limits

ErrorCode = Literal[
    "invalid_token",
    "invalid_code",
    "code_attempt_limit",
    "daily_attempt_limit",
    "code_request_limit",
    "daily_quota",
    "generation_failed",
    "mail_unavailable",
    "storage_unavailable",
]


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]
    detail: ClassVar[str]

    def __init__(self, retry_at: datetime | None = None) -> None:
        """`retry_at` becomes the response's Retry-After header."""
        super().__init__(self.detail)
        self.retry_at = retry_at


class InvalidTokenError(ApiError):
    status_code = 401
    code = "invalid_token"
    detail = "The token is missing, invalid, expired or revoked."


class InvalidCodeError(ApiError):
    status_code = 401
    code = "invalid_code"
    detail = "The code is wrong, expired or already used."


class CodeAttemptLimitError(ApiError):
    status_code = 429
    code = "code_attempt_limit"
    detail = f"The limit of {limits.MAX_FAILURES_PER_CODE} attempts per code is reached. Request a new code."


class DailyAttemptLimitError(ApiError):
    status_code = 429
    code = "daily_attempt_limit"
    detail = f"The limit of {limits.MAX_FAILURES_PER_DAY} failed attempts per day is reached."


class CodeRequestLimitError(ApiError):
    status_code = 429
    code = "code_request_limit"
    detail = "The hourly limit of sign-in codes is reached."


class DailyQuotaError(ApiError):
    status_code = 429
    code = "daily_quota"
    detail = f"Daily limit reached: {limits.DAILY_GENERATION_QUOTA} requests per UTC day."


class GenerationFailedError(ApiError):
    status_code = 500
    code = "generation_failed"
    detail = "Text generation failed. The request was not counted."


class MailUnavailableError(ApiError):
    status_code = 503
    code = "mail_unavailable"
    detail = "The email could not be sent. Try again."


class StorageUnavailableError(ApiError):
    status_code = 503
    code = "storage_unavailable"
    detail = "The server's storage is unavailable. Try again."
