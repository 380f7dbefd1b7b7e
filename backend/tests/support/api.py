"""Calls that many tests make."""

import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

EMAIL = "ada@example.com"
OTHER_EMAIL = "grace@example.com"
JSON_HEADERS = {"Content-Type": "application/json"}
EVENT_TIMEOUT_SECONDS = 15


async def request_code(client, email=EMAIL):
    return await client.post("/auth/request-code", json={"email": email})


async def receive_code(client, smtp_peer, email=EMAIL):
    (await request_code(client, email)).raise_for_status()
    return smtp_peer.get_latest_code()


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


async def sign_in(client, smtp_peer, email=EMAIL):
    """Sign `client` in, so that its later requests carry the token, and return it."""
    response = await verify_code(client, await receive_code(client, smtp_peer, email), email)
    client.headers["Authorization"] = f"Bearer {response.raise_for_status().json()['token']}"
    return client


def get_token(client):
    return client.headers["Authorization"].removeprefix("Bearer ")


def get_error(response):
    return response.status_code, response.json()["code"]


async def post_json(client, path, body):
    """Unlike httpx's `json` parameter, this can send NaN and lone surrogates."""
    return await client.post(path, content=json.dumps(body), headers=JSON_HEADERS)


async def send_push(client, *records):
    return await post_json(client, "/sync/push", {"readings": records})


async def push_records(client, *records):
    return (await send_push(client, *records)).raise_for_status().json()


async def pull_page(client, since=None):
    response = await client.get("/sync/pull", params={"since": since} if since else None)
    return response.raise_for_status().json()


async def pull_records(client, since=None):
    page = await pull_page(client, since)
    remaining_records = await pull_records(client, page["nextSince"]) if page["hasMore"] else []
    return page["readings"] + remaining_records


async def upload_backup(client, content):
    return await client.post("/account/import", files={"file": ("backup.json", content)})


@asynccontextmanager
async def open_event_socket(server, client):
    """Yield an authenticated WebSocket whose initial message has been consumed."""
    async with connect(server.events_url, proxy=None) as websocket:
        await websocket.send(json.dumps({"token": get_token(client)}))
        await receive_event(websocket)
        yield websocket


async def receive_event(websocket, timeout_seconds=EVENT_TIMEOUT_SECONDS):
    return json.loads(await asyncio.wait_for(websocket.recv(), timeout_seconds))


async def wait_for_close_code(websocket):
    await asyncio.wait_for(websocket.wait_closed(), EVENT_TIMEOUT_SECONDS)
    return websocket.close_code
