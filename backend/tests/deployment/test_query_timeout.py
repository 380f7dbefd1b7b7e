import asyncio

import httpx
import pytest

from app import resources
from app.main import create_app
from tests.support.api import get_error, send_push
from tests.support.records import build_reading


@pytest.fixture
async def short_timeout_client(app, client, monkeypatch):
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


async def test_push_that_waits_for_a_lock_times_out_and_releases_its_connection(
    short_timeout_client, database
):
    async with asyncio.timeout(15), database.transaction():
        await database.execute("SELECT FROM users FOR UPDATE")

        response = await send_push(short_timeout_client, build_reading())

        assert get_error(response) == (503, "storage_unavailable")
        assert (await short_timeout_client.get("/readyz")).status_code == 200
