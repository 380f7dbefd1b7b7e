import re

import httpx
import pytest

from dev.application import create_development_app
from dev.server_process import find_free_port, run_server_process
from tests.support.api import EMAIL, request_code, verify_code
from tests.support.modules import run_module

TEMPORARY_SERVER_ARGUMENTS = ["dev", "--temporary-database"]


@pytest.fixture
def development_app(monkeypatch, database_url, signing_secret):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("SIGNING_SECRET", signing_secret)
    return create_development_app()


async def send_get_request(app, path, client_address="127.0.0.1", headers=None):
    transport = httpx.ASGITransport(app, client=(client_address, 50000))
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
        return await client.get(path, headers=headers)


async def test_code_from_the_mailbox_signs_in(create_client):
    with run_server_process({}, TEMPORARY_SERVER_ARGUMENTS) as server:
        client = create_client(server)
        await request_code(client)

        code = (await client.get("/dev/mailbox", params={"email": EMAIL.upper()})).json()["code"]

        assert (await verify_code(client, code)).status_code == 200


async def test_temporary_database_is_dropped_on_sigterm(database):
    count_query = "SELECT count(*) FROM pg_database WHERE datname = $1"

    with run_server_process({}, TEMPORARY_SERVER_ARGUMENTS) as server:
        database_name = re.search(r"sixfold_tmp_\w+", server.log_path.read_text()).group()
        assert await database.fetchval(count_query, database_name) == 1

    assert await database.fetchval(count_query, database_name) == 0


async def test_mailbox_refuses_clients_on_the_network(development_app):
    response = await send_get_request(
        development_app, f"/dev/mailbox?email={EMAIL}", client_address="192.0.2.1"
    )

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8082", True),
        ("http://127.0.0.1:49152", True),
        ("http://localhost.example.com", False),
    ],
)
async def test_cors_allows_only_loopback_origins(development_app, origin, is_allowed):
    response = await send_get_request(development_app, "/healthz", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed


def test_unreachable_database_is_reported_in_one_line():
    result = run_module("dev", {"DATABASE_URL": f"postgresql://127.0.0.1:{find_free_port()}/sixfold"})

    [line] = result.stderr.splitlines()
    assert result.returncode == 1
    assert "DATABASE_URL" in line
