import pytest

from tests.support.api import receive_code, verify_code


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "/sync/pull", None),
        ("GET", "/account/export", None),
        ("POST", "/sync/push", {"readings": []}),
        ("POST", "/coach", {"kind": "rephrase", "question": "Should I move to Lisbon?"}),
    ],
)
async def test_response_with_journal_data_is_not_cacheable(client, method, path, body):
    response = await client.request(method, path, json=body)

    assert response.raise_for_status().headers["Cache-Control"] == "no-store"


async def test_response_with_a_token_is_not_cacheable(anonymous_client, smtp_peer):
    response = await verify_code(anonymous_client, await receive_code(anonymous_client, smtp_peer))

    assert response.raise_for_status().headers["Cache-Control"] == "no-store"
