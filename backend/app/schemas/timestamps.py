"""ISO 8601 timestamps and dates. Pydantic's own types also accept Unix times, and vary their precision."""

from datetime import UTC, date, datetime, timedelta
from typing import Annotated

from pydantic import PlainSerializer, PlainValidator, WithJsonSchema

from app.limits import MAX_YEAR, MIN_YEAR

MILLISECOND = timedelta(milliseconds=1)
MIN_TIMESTAMP = datetime(MIN_YEAR, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(MAX_YEAR + 1, 1, 1, tzinfo=UTC) - MILLISECOND

_YEAR_RANGE_MESSAGE = f"year must be between {MIN_YEAR} and {MAX_YEAR}"


def truncate_to_milliseconds(timestamp: datetime) -> datetime:
    return timestamp - timedelta(microseconds=timestamp.microsecond % 1000)


def format_timestamp(timestamp: datetime) -> str:
    """Return `timestamp` as JavaScript's `toISOString` writes it."""
    return timestamp.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def _parse_timestamp(value: object) -> datetime:
    try:
        timestamp = datetime.fromisoformat(_require_string(value))
    except ValueError:
        raise ValueError("must be an ISO 8601 timestamp") from None
    if timestamp.tzinfo is None:
        raise ValueError("must end in Z or a UTC offset")
    if not MIN_TIMESTAMP <= timestamp <= MAX_TIMESTAMP:
        raise ValueError(_YEAR_RANGE_MESSAGE)
    return truncate_to_milliseconds(timestamp.astimezone(UTC))


def _parse_date(value: object) -> date:
    try:
        calendar_date = date.fromisoformat(_require_string(value))
    except ValueError:
        raise ValueError("must be an ISO 8601 date") from None
    if not MIN_YEAR <= calendar_date.year <= MAX_YEAR:
        raise ValueError(_YEAR_RANGE_MESSAGE)
    return calendar_date


def _require_string(value: object) -> str:
    if not isinstance(value, str):
        raise ValueError("value must be a string")
    return value


Timestamp = Annotated[
    datetime,
    PlainValidator(_parse_timestamp),
    PlainSerializer(format_timestamp),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
CalendarDate = Annotated[
    date,
    PlainValidator(_parse_date),
    PlainSerializer(date.isoformat, return_type=str),
    WithJsonSchema({"type": "string", "format": "date"}),
]
