import asyncio

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from app.database import create_database_engine
from app.models import Base
from dev.databases import create_alembic_config, create_temporary_database


@pytest.fixture
def database_url():
    with create_temporary_database() as url:
        yield url


async def inspect_database(database_url, callback):
    engine = create_database_engine(database_url)
    async with engine.connect() as connection:
        result = await connection.run_sync(callback)
    await engine.dispose()
    return result


def list_model_differences(connection):
    context = MigrationContext.configure(connection, opts={"compare_server_default": True})
    return compare_metadata(context, Base.metadata)


def list_table_names(connection):
    return inspect(connection).get_table_names()


def test_downgrade_removes_every_table(database_url):
    command.downgrade(create_alembic_config(database_url), "base")

    assert asyncio.run(inspect_database(database_url, list_table_names)) == ["alembic_version"]


def test_upgrade_after_a_downgrade_matches_the_models(database_url):
    command.downgrade(create_alembic_config(database_url), "base")
    command.upgrade(create_alembic_config(database_url), "head")

    assert asyncio.run(inspect_database(database_url, list_model_differences)) == []
