"""The PostgreSQL engine, its sessions, and the errors that their use can raise."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import asyncpg
from sqlalchemy import exc
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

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


class SessionPool:
    """Opens at most `size` sessions at once, in arrival order.

    SQLAlchemy's own pool lets a new request overtake waiting ones, which starves them under load.
    """

    def __init__(self, engine: AsyncEngine, size: int) -> None:
        self._engine = engine
        self._semaphore = asyncio.Semaphore(size)

    @asynccontextmanager
    async def open_session(self) -> AsyncIterator[AsyncSession]:
        async with self._semaphore, AsyncSession(self._engine, expire_on_commit=False) as db:
            yield db


def describe_database_error(error: Exception) -> str:
    """Return the type and SQLSTATE of `error`. Its message is omitted: PostgreSQL quotes rows in it."""
    cause = error.orig if isinstance(error, exc.DBAPIError) else error
    sqlstate = getattr(cause, "sqlstate", None)
    return f"{type(cause).__name__} (SQLSTATE {sqlstate})" if sqlstate else type(cause).__name__
