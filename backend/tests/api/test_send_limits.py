import asyncio

import pytest

from tests.support.api import EMAIL, get_error, request_code


async def request_codes(client, emails):
    responses = await asyncio.gather(*(request_code(client, email) for email in emails))
    return sorted(response.status_code for response in responses)


async def test_address_receives_exactly_five_codes_an_hour(anonymous_client, smtp_peer):
    assert await request_codes(anonymous_client, [EMAIL] * 8) == [204] * 5 + [429] * 3
    assert len(smtp_peer.messages) == 5


async def test_refusal_says_when_to_retry(anonymous_client):
    await request_codes(anonymous_client, [EMAIL] * 5)

    response = await request_code(anonymous_client)

    assert get_error(response) == (429, "code_request_limit")
    assert int(response.headers["Retry-After"]) == pytest.approx(3600, abs=60)


async def test_limit_restarts_after_an_hour(anonymous_client, database):
    await request_codes(anonymous_client, [EMAIL] * 5)
    await database.execute("UPDATE rate_limit_counters SET expires_at = expires_at - interval '1 hour'")

    assert await request_codes(anonymous_client, [EMAIL] * 6) == [204] * 5 + [429]


async def test_each_client_address_requests_sixty_codes_an_hour(create_client):
    emails = [f"user-{index}@example.com" for index in range(61)]

    assert await request_codes(create_client(client_address="192.0.2.1"), emails) == [204] * 60 + [429]
    assert await request_codes(create_client(client_address="192.0.2.2"), [EMAIL]) == [204]


async def test_client_address_comes_from_the_trusted_proxy(create_client, server, database):
    proxy_client = create_client(server)
    proxy_client.headers["X-Forwarded-For"] = "192.0.2.7"

    await request_code(proxy_client)

    subject = await database.fetchval(
        "SELECT subject FROM rate_limit_counters WHERE limit_name = 'client_codes'"
    )
    assert subject == "192.0.2.7"
