"""Runs migrations on DATABASE_URL, or on the `database_url` attribute of a programmatic configuration."""

import asyncio
import os

from alembic import context
from sqlalchemy import Connection

from app.database import create_database_engine
from app.models import Base


def apply_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_database_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(apply_migrations)
    finally:
        await engine.dispose()


asyncio.run(migrate_database(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]))
