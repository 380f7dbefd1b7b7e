import secrets
import time

import jwt
import pytest

from tests.support.api import get_error, get_token, sign_in

PUBLIC_ROUTES = {
    ("get", "/healthz"),
    ("get", "/readyz"),
    ("post", "/auth/request-code"),
    ("post", "/auth/verify"),
}
PROTECTED_ROUTES = [
    ("post", "/auth/signout"),
    ("post", "/sync/push"),
    ("get", "/sync/pull"),
    ("delete", "/account"),
    ("get", "/account/export"),
    ("post", "/account/import"),
    ("post", "/coach"),
    ("post", "/interpret"),
]


def decode_claims(client):
    return jwt.decode(get_token(client), options={"verify_signature": False})


def sign_claims(claims, secret):
    return jwt.encode(claims, jwt.Key.load(secret, "HS256"), "HS256")


async def get_pull_status(client, token):
    return (await client.get("/sync/pull", headers={"Authorization": f"Bearer {token}"})).status_code


async def test_every_route_is_listed_as_public_or_protected(app):
    routes = {(method, path) for path, operations in app.openapi()["paths"].items() for method in operations}

    assert routes == PUBLIC_ROUTES | set(PROTECTED_ROUTES)


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
async def test_request_without_a_token_is_refused(anonymous_client, method, path):
    assert get_error(await anonymous_client.request(method, path)) == (401, "invalid_token")


@pytest.mark.parametrize(("method", "path"), PROTECTED_ROUTES)
async def test_revoked_token_is_refused(client, method, path):
    await client.post("/auth/signout")

    assert get_error(await client.request(method, path)) == (401, "invalid_token")


async def test_sign_out_keeps_the_tokens_of_other_devices(client, create_client, smtp_peer):
    second_device = await sign_in(create_client(), smtp_peer)

    assert (await client.post("/auth/signout")).status_code == 204
    assert (await second_device.get("/sync/pull")).status_code == 200


async def test_token_lasts_ninety_days(client):
    assert decode_claims(client)["exp"] - time.time() == pytest.approx(90 * 86_400, abs=60)


@pytest.mark.parametrize(("remaining_seconds", "expected_status"), [(60, 200), (-1, 401)])
async def test_token_works_until_its_expiry(client, signing_secret, remaining_seconds, expected_status):
    claims = decode_claims(client) | {"exp": int(time.time()) + remaining_seconds}

    assert await get_pull_status(client, sign_claims(claims, signing_secret)) == expected_status


@pytest.mark.parametrize("claim_name", ["sub", "jti", "exp"])
async def test_token_without_a_required_claim_is_refused(client, signing_secret, claim_name):
    claims = decode_claims(client)
    del claims[claim_name]

    assert await get_pull_status(client, sign_claims(claims, signing_secret)) == 401


async def test_token_signed_with_another_secret_is_refused(client):
    assert await get_pull_status(client, sign_claims(decode_claims(client), secrets.token_urlsafe(32))) == 401


async def test_unsigned_token_is_refused(client):
    assert await get_pull_status(client, jwt.encode(decode_claims(client), None, "none")) == 401


async def test_token_id_of_another_user_is_refused(client, other_user_client, signing_secret):
    claims = decode_claims(client) | {"sub": decode_claims(other_user_client)["sub"]}

    assert await get_pull_status(client, sign_claims(claims, signing_secret)) == 401
