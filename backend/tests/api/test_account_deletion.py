import asyncio

import pytest

from app.models import Base
from tests.support.api import EMAIL, get_error, pull_records, push_records, request_code, sign_in
from tests.support.records import build_reading

BLOCKED_LOCK_COUNT_QUERY = (
    "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))"
)


async def test_deletion_removes_every_row_of_the_user(client, database):
    await push_records(client, build_reading())
    (await client.post("/coach", json={"kind": "suggest"})).raise_for_status()
    await request_code(client, EMAIL)
    # This counter belongs to the client address, not to the account.
    await database.execute("DELETE FROM rate_limit_counters WHERE limit_name = 'client_codes'")

    await client.delete("/account")

    assert [
        name for name in Base.metadata.tables if await database.fetchval(f"SELECT count(*) FROM {name}")
    ] == []


async def test_deletion_revokes_the_tokens_of_every_device(client, create_client, smtp_peer):
    second_device = await sign_in(create_client(), smtp_peer)

    await client.delete("/account")

    assert get_error(await second_device.get("/sync/pull")) == (401, "invalid_token")


async def test_signing_in_after_deletion_starts_an_empty_account(client, smtp_peer):
    await push_records(client, build_reading())
    await client.delete("/account")

    await sign_in(client, smtp_peer)

    assert await pull_records(client) == []


@pytest.mark.parametrize(
    ("path", "body"), [("/sync/push", {"readings": [build_reading()]}), ("/coach", {"kind": "suggest"})]
)
async def test_write_that_races_with_deletion_is_refused(client, database, path, body):
    async with asyncio.timeout(15), database.transaction():
        await database.execute("DELETE FROM users")
        request = asyncio.create_task(client.post(path, json=body))
        while not await database.fetchval(BLOCKED_LOCK_COUNT_QUERY):
            pass

    assert get_error(await request) == (401, "invalid_token")
