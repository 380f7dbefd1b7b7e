import asyncio

import pytest

from tests.support.api import EMAIL, OTHER_EMAIL, get_error, receive_code, request_code, verify_code


@pytest.fixture
async def code(anonymous_client, smtp_peer):
    return await receive_code(anonymous_client, smtp_peer)


def create_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def submit_concurrently(client, code, attempt_count):
    responses = await asyncio.gather(*(verify_code(client, code) for _ in range(attempt_count)))
    return sorted(response.status_code for response in responses)


async def exhaust_daily_attempts(client, smtp_peer):
    for _ in range(2):
        await submit_concurrently(client, create_wrong_code(await receive_code(client, smtp_peer)), 5)


async def test_code_is_exchanged_for_a_working_token(anonymous_client, code):
    token = (await verify_code(anonymous_client, code)).json()["token"]

    response = await anonymous_client.get("/sync/pull", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


async def test_email_is_addressed_to_the_requester(code, smtp_peer):
    [message] = smtp_peer.messages

    assert message["To"] == EMAIL
    assert message["From"] == "Sixfold <sign-in@example.com>"
    assert message["Subject"] == f"{code} is your Sixfold sign-in code"


@pytest.mark.parametrize("subtype", ["plain", "html"])
async def test_email_part_states_the_code_and_its_lifetime(code, smtp_peer, subtype):
    content = smtp_peer.messages[0].get_body([subtype]).get_content()

    assert code in content
    assert "10 minutes" in content


async def test_addresses_that_differ_in_case_share_an_account(anonymous_client, smtp_peer, code):
    first_response = await verify_code(anonymous_client, code)

    second_code = await receive_code(anonymous_client, smtp_peer, "Ada@Example.com")
    second_response = await verify_code(anonymous_client, second_code, "ADA@example.com")

    assert second_response.json()["userId"] == first_response.json()["userId"]


async def test_known_and_unknown_addresses_get_the_same_response(client):
    responses = [await request_code(client, email) for email in (EMAIL, "unknown@example.com")]

    assert [(response.status_code, response.content) for response in responses] == [(204, b""), (204, b"")]


@pytest.mark.usefixtures("code")
async def test_requesting_a_code_creates_no_user(database):
    assert await database.fetchval("SELECT count(*) FROM users") == 0


async def test_code_is_stored_as_a_hash(code, database):
    code_hash = await database.fetchval("SELECT code_hash FROM sign_in_codes")

    assert len(code_hash) == 32
    assert code.encode() not in code_hash


@pytest.mark.parametrize(
    "email", ["", "ada", "ada@example.com\r\nBcc: eve@example.com", "=?utf-8?q?a=0Ab?=@example.com"]
)
async def test_invalid_address_is_refused(anonymous_client, email):
    assert (await request_code(anonymous_client, email)).status_code == 422


async def test_wrong_code_is_refused(anonymous_client, code):
    assert get_error(await verify_code(anonymous_client, create_wrong_code(code))) == (401, "invalid_code")


async def test_code_of_another_address_is_refused(anonymous_client, code):
    assert get_error(await verify_code(anonymous_client, code, OTHER_EMAIL)) == (401, "invalid_code")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 401)])
async def test_code_expires_after_ten_minutes(anonymous_client, code, database, age_minutes, expected_status):
    await database.execute(
        "UPDATE sign_in_codes SET expires_at = expires_at - make_interval(mins => $1)", age_minutes
    )

    assert (await verify_code(anonymous_client, code)).status_code == expected_status


async def test_resend_replaces_the_code(anonymous_client, smtp_peer, code):
    new_code = await receive_code(anonymous_client, smtp_peer)

    assert (await verify_code(anonymous_client, code)).status_code == 401
    assert (await verify_code(anonymous_client, new_code)).status_code == 200


async def test_code_works_once_under_concurrent_use(anonymous_client, code):
    assert await submit_concurrently(anonymous_client, code, 10) == [200] + [401] * 9


async def test_concurrent_guesses_get_exactly_five_attempts(anonymous_client, code):
    assert await submit_concurrently(anonymous_client, create_wrong_code(code), 12) == [401] * 5 + [429] * 7


async def test_correct_code_is_refused_after_five_failures(anonymous_client, code):
    await submit_concurrently(anonymous_client, create_wrong_code(code), 5)

    assert get_error(await verify_code(anonymous_client, code)) == (429, "code_attempt_limit")


async def test_new_code_works_after_five_failures(anonymous_client, smtp_peer, code):
    await submit_concurrently(anonymous_client, create_wrong_code(code), 5)

    response = await verify_code(anonymous_client, await receive_code(anonymous_client, smtp_peer))

    assert response.status_code == 200


async def test_ten_failures_block_the_address_for_a_day(anonymous_client, smtp_peer):
    await exhaust_daily_attempts(anonymous_client, smtp_peer)

    response = await verify_code(anonymous_client, await receive_code(anonymous_client, smtp_peer))

    assert get_error(response) == (429, "daily_attempt_limit")
    assert int(response.headers["Retry-After"]) == pytest.approx(86_400, abs=60)


async def test_daily_failure_count_outlives_the_code_row(anonymous_client, smtp_peer, database):
    await exhaust_daily_attempts(anonymous_client, smtp_peer)
    await database.execute("DELETE FROM sign_in_codes")

    response = await verify_code(anonymous_client, await receive_code(anonymous_client, smtp_peer))

    assert response.status_code == 429


async def test_address_is_unblocked_when_the_day_has_passed(anonymous_client, smtp_peer, database):
    await exhaust_daily_attempts(anonymous_client, smtp_peer)
    await database.execute("UPDATE rate_limit_counters SET expires_at = expires_at - interval '24 hours'")

    response = await verify_code(anonymous_client, await receive_code(anonymous_client, smtp_peer))

    assert response.status_code == 200
