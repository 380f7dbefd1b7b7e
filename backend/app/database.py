"""The PostgreSQL engine and the errors that its use can raise."""

import asyncpg
from sqlalchemy import exc
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

CONNECT_TIMEOUT_SECONDS = 5

# A refused or timed-out connection raises OSError, which neither library wraps.
DATABASE_ERRORS: tuple[type[Exception], ...] = (
    exc.DBAPIError,
    exc.TimeoutError,
    asyncpg.PostgresError,
    asyncpg.InterfaceError,
    asyncpg.InternalClientError,
    OSError,
)


def create_database_engine(
    database_url: str, pool_size: int = 1, query_timeout_seconds: float | None = None
) -> AsyncEngine:
    # asyncpg parses the URL, because SQLAlchemy accepts neither `postgres://` nor `?sslmode=`.
    return create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            "dsn": database_url,
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "command_timeout": query_timeout_seconds,
        },
        pool_size=pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
    )


def describe_database_error(error: Exception) -> str:
    """Return the type and SQLSTATE of `error`. Its message is omitted: PostgreSQL quotes rows in it."""
    cause = error.orig if isinstance(error, exc.DBAPIError) else error
    sqlstate = getattr(cause, "sqlstate", None)
    return f"{type(cause).__name__} (SQLSTATE {sqlstate})" if sqlstate else type(cause).__name__
