import json
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest
from websockets.asyncio.client import connect

from dev.databases import prepare_database
from dev.server_process import run_server_process
from tests.support.api import (
    get_error,
    get_token,
    open_event_socket,
    pull_records,
    push_records,
    receive_event,
    send_push,
    sign_in,
    wait_for_close_code,
)
from tests.support.outage import suspend_service
from tests.support.postgres_cluster import PostgresCluster, find_binary_directory
from tests.support.records import build_reading


@pytest.fixture(scope="module")
def cluster():
    binary_directory = find_binary_directory()
    if binary_directory is None:
        pytest.skip("initdb is neither on PATH nor in `pg_config --bindir`")
    # The parents of pytest's tmp_path are private, and under root the cluster runs as another user.
    with TemporaryDirectory(prefix="sixfold-cluster-") as root_directory:
        postgres_cluster = PostgresCluster(binary_directory, Path(root_directory))
        postgres_cluster.create_data_directory()
        try:
            postgres_cluster.start_server()
            prepare_database(postgres_cluster.database_url)
            yield postgres_cluster
        finally:
            postgres_cluster.stop_server()


@pytest.fixture(scope="module")
def server(cluster, production_environment):
    with run_server_process(production_environment | {"DATABASE_URL": cluster.database_url}) as process:
        yield process


@pytest.fixture
async def client(server, create_client, smtp_peer):
    signed_in_client = await sign_in(create_client(server), smtp_peer)
    yield signed_in_client
    await signed_in_client.delete("/account")


def restart_cluster(cluster):
    cluster.stop_server()
    cluster.start_server()


async def test_server_is_alive_but_not_ready_during_an_outage(client, cluster):
    with suspend_service(cluster):
        assert (await client.get("/healthz")).status_code == 200
        assert (await client.get("/readyz")).status_code == 503


async def test_push_during_an_outage_is_reported_as_unavailable(client, cluster):
    with suspend_service(cluster):
        assert get_error(await send_push(client, build_reading())) == (503, "storage_unavailable")


async def test_socket_opened_during_an_outage_is_told_to_retry(client, cluster, server):
    with suspend_service(cluster):
        async with connect(server.events_url, proxy=None) as websocket:
            await websocket.send(json.dumps({"token": get_token(client)}))

            assert await wait_for_close_code(websocket) == 1013


async def test_first_request_after_a_restart_succeeds(client, cluster):
    await push_records(client, build_reading())

    restart_cluster(cluster)

    assert await pull_records(client) == [build_reading()]


async def test_open_socket_resumes_after_a_restart(client, cluster, server):
    async with open_event_socket(server, client) as websocket:
        restart_cluster(cluster)
        assert await receive_event(websocket) == {"type": "changed"}

        await push_records(client, build_reading())
        assert await receive_event(websocket) == {"type": "changed"}


async def test_revocation_before_the_listener_reconnects_still_closes_the_socket(client, cluster, server):
    async with open_event_socket(server, client) as websocket:
        restart_cluster(cluster)

        await client.post("/auth/signout")

        assert await wait_for_close_code(websocket) == 1008
