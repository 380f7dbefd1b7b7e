import asyncio

import pytest

from app.jobs import delete_expired_rows, run_scheduler
from tests.support.api import request_code

EXPIRING_TABLES = ["sign_in_codes", "access_tokens", "rate_limit_counters", "daily_quotas"]


@pytest.fixture
async def session_pool(app):
    return app.state.resources.session_pool


@pytest.fixture
async def populated_database(client, database):
    await request_code(client)
    await client.post("/coach", json={"kind": "suggest"})
    return database


async def count_rows(database):
    return [await database.fetchval(f"SELECT count(*) FROM {table_name}") for table_name in EXPIRING_TABLES]


async def test_current_rows_are_kept(session_pool, populated_database):
    await delete_expired_rows(session_pool)

    assert await count_rows(populated_database) == [1, 1, 2, 1]


async def test_expired_rows_are_deleted(session_pool, populated_database):
    for table_name in ("sign_in_codes", "access_tokens", "rate_limit_counters"):
        await populated_database.execute(f"UPDATE {table_name} SET expires_at = now() - interval '1 minute'")
    await populated_database.execute("UPDATE daily_quotas SET day = day - 1")

    await delete_expired_rows(session_pool)

    assert await count_rows(populated_database) == [0, 0, 0, 0]


async def test_row_that_a_request_has_locked_is_skipped(session_pool, populated_database):
    await populated_database.execute(
        "UPDATE rate_limit_counters SET expires_at = now() - interval '1 minute'"
    )

    async with asyncio.timeout(15), populated_database.transaction():
        await populated_database.execute("SELECT FROM rate_limit_counters LIMIT 1 FOR UPDATE")
        await delete_expired_rows(session_pool)

    assert await count_rows(populated_database) == [1, 1, 1, 1]


async def test_cleanup_is_scheduled_every_ten_minutes(session_pool):
    with run_scheduler(session_pool) as scheduler:
        [job] = scheduler.get_jobs()

    assert (job.func, job.trigger.interval.total_seconds()) == (delete_expired_rows, 600)
