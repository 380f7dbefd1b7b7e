"""The sockets are served by a second process, so every notification here crosses processes."""

import json

import pytest
from websockets.asyncio.client import connect

from tests.support.api import (
    get_token,
    open_event_socket,
    push_records,
    receive_event,
    sign_in,
    upload_backup,
    wait_for_close_code,
)
from tests.support.records import build_reading, encode_backup

CHANGED = {"type": "changed"}
NO_EVENT_TIMEOUT_SECONDS = 0.3


@pytest.fixture
async def websocket(server, client):
    async with open_event_socket(server, client) as connection:
        yield connection


@pytest.fixture
async def unauthenticated_websocket(server):
    async with connect(server.events_url, proxy=None) as connection:
        yield connection


async def test_authentication_is_answered_with_a_change(unauthenticated_websocket, client):
    await unauthenticated_websocket.send(json.dumps({"token": get_token(client)}))

    assert await receive_event(unauthenticated_websocket) == CHANGED


async def test_push_notifies_every_socket_of_the_user(websocket, server, client):
    async with open_event_socket(server, client) as second_websocket:
        await push_records(client, build_reading())

        assert [await receive_event(websocket), await receive_event(second_websocket)] == [CHANGED, CHANGED]


async def test_import_notifies_the_socket(websocket, client):
    await upload_backup(client, encode_backup([build_reading()]))

    assert await receive_event(websocket) == CHANGED


async def test_push_of_another_user_sends_nothing(websocket, other_user_client):
    await push_records(other_user_client, build_reading())

    with pytest.raises(TimeoutError):
        await receive_event(websocket, NO_EVENT_TIMEOUT_SECONDS)


async def test_push_that_changes_nothing_sends_nothing(websocket, client):
    await push_records(client, build_reading())
    await receive_event(websocket)

    await push_records(client, build_reading())

    with pytest.raises(TimeoutError):
        await receive_event(websocket, NO_EVENT_TIMEOUT_SECONDS)


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/signout"), ("DELETE", "/account")])
async def test_revocation_closes_the_socket(websocket, client, method, path):
    await client.request(method, path)

    assert await wait_for_close_code(websocket) == 1008


async def test_sign_out_of_another_device_keeps_the_socket_open(websocket, client, create_client, smtp_peer):
    second_device = await sign_in(create_client(), smtp_peer)

    await second_device.post("/auth/signout")
    await push_records(client, build_reading())

    assert await receive_event(websocket) == CHANGED


async def test_revoked_token_cannot_open_a_socket(unauthenticated_websocket, client):
    await client.post("/auth/signout")

    await unauthenticated_websocket.send(json.dumps({"token": get_token(client)}))

    assert await wait_for_close_code(unauthenticated_websocket) == 1008


@pytest.mark.parametrize("message", ['{"token": "invalid"}', '{"token": 1}', "[]", "not JSON", b"\xff"])
async def test_invalid_first_message_closes_the_socket(unauthenticated_websocket, message):
    await unauthenticated_websocket.send(message)

    assert await wait_for_close_code(unauthenticated_websocket) == 1008


async def test_message_over_four_kibibytes_closes_the_socket(unauthenticated_websocket):
    await unauthenticated_websocket.send("x" * 4097)

    assert await wait_for_close_code(unauthenticated_websocket) == 1009


async def test_client_that_disconnects_during_authentication_logs_no_error(server, client):
    for _ in range(10):
        async with connect(server.events_url, proxy=None) as connection:
            await connection.send(json.dumps({"token": get_token(client)}))

    async with open_event_socket(server, client):
        assert "Traceback" not in server.log_path.read_text()
