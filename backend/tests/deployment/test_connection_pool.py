import asyncio

import httpx
import pytest
from sqlalchemy import select

from app import resources
from app.database import SessionPool, create_database_engine
from app.main import create_app
from tests.support.api import get_error, request_code, send_push
from tests.support.records import build_reading


@pytest.fixture
async def small_pool_client(app, client, monkeypatch):
    """A signed-in client of an application with one pooled connection and a query timeout of 1 second."""
    app_resources = app.state.resources
    monkeypatch.setattr(resources, "load_content", lambda: app_resources.generation_content)
    settings = app_resources.settings.model_copy(update={"database_pool_size": 1, "query_timeout_seconds": 1})
    application = create_app(settings, app_resources.mailer)
    transport = httpx.ASGITransport(application)
    async with (
        application.router.lifespan_context(application),
        httpx.AsyncClient(
            transport=transport, base_url=client.base_url, headers=client.headers
        ) as new_client,
    ):
        yield new_client


async def test_push_that_waits_for_a_lock_times_out_and_releases_its_connection(small_pool_client, database):
    async with asyncio.timeout(15), database.transaction():
        await database.execute("SELECT FROM users FOR UPDATE")

        response = await send_push(small_pool_client, build_reading())

        assert get_error(response) == (503, "storage_unavailable")
        assert (await small_pool_client.get("/readyz")).status_code == 200


async def test_connection_is_available_while_a_code_is_mailed(small_pool_client, app, monkeypatch):
    responses = []

    async def request_readiness(_email, _code):
        responses.append(await asyncio.wait_for(small_pool_client.get("/readyz"), 15))

    monkeypatch.setattr(app.state.resources.mailer, "send_sign_in_code", request_readiness)

    await request_code(small_pool_client)

    assert [response.status_code for response in responses] == [200]


async def test_new_session_does_not_overtake_a_waiting_one(database_url):
    engine = create_database_engine(database_url, pool_size=1)
    session_pool = SessionPool(engine, size=1)
    task_names = []

    async def run_two_sessions(task_name):
        for _ in range(2):
            async with session_pool.open_session() as db:
                await db.execute(select(1))
                task_names.append(task_name)

    await asyncio.gather(run_two_sessions("a"), run_two_sessions("b"))
    await engine.dispose()

    assert task_names == ["a", "b", "a", "b"]
