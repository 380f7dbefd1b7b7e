import pytest

from tests.support.api import JSON_HEADERS, post_json, push_records, send_push, upload_backup
from tests.support.records import build_interpretation, build_reading, build_readings, encode_backup

KIB = 1024
MIB = 1024 * KIB

# Field name, the last valid value, the first invalid value, and the limit that the reason names.
FIELD_LIMITS = [
    ("id", "a" * 64, "a" * 65, "64"),
    ("question", "🌱" * 500, "🌱" * 501, "500"),
    ("notes", "🌱" * 1_000_000, "n" * 1_000_001, "1000000"),
    ("outcome", "o" * 1_000_000, "o" * 1_000_001, "1000000"),
    (
        "interpretations",
        [build_interpretation(text="t" * 20_000)],
        [build_interpretation(text="t" * 20_001)],
        "20000",
    ),
    ("createdAt", "1900-01-01T00:00:00.000Z", "1899-12-31T23:59:59.999Z", "1900"),
    ("updatedAt", "2999-12-31T23:59:59.999Z", "3000-01-01T00:00:00.000Z", "2999"),
    ("reviewDate", "2999-12-31", "3000-01-01", "2999"),
]


@pytest.mark.parametrize(
    ("field_name", "valid_value", "invalid_value", "limit"),
    FIELD_LIMITS,
    ids=[row[0] for row in FIELD_LIMITS],
)
async def test_field_limit_is_exact_and_named(client, field_name, valid_value, invalid_value, limit):
    valid_result = await push_records(client, build_reading(**{field_name: valid_value}))
    invalid_result = await push_records(client, build_reading(**{field_name: invalid_value}))

    assert len(valid_result["acceptedIds"]) == 1
    assert limit in invalid_result["rejected"][0]["reason"]


async def test_batch_of_201_records_is_refused(client):
    response = await send_push(client, *build_readings(201))

    assert response.status_code == 422
    assert "at most 200" in response.json()["detail"][0]["msg"]


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
@pytest.mark.parametrize(
    ("path", "body", "limit_bytes"),
    [("/sync/push", b'{"readings": []}', 16 * MIB), ("/coach", b'{"kind": "suggest"}', 64 * KIB)],
)
async def test_body_limit_is_exact(client, path, body, limit_bytes, excess_bytes, expected_status):
    response = await client.post(path, content=body.ljust(limit_bytes + excess_bytes), headers=JSON_HEADERS)

    assert response.status_code == expected_status


async def test_body_limit_applies_without_a_content_length(client):
    async def generate_chunks():
        for _ in range(65):
            yield b" " * KIB

    response = await client.post("/coach", content=generate_chunks(), headers=JSON_HEADERS)

    assert response.status_code == 413


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413), (MIB, 413)])
async def test_backup_limit_is_exact(client, excess_bytes, expected_status):
    response = await upload_backup(client, encode_backup([]).ljust(128 * MIB + excess_bytes))

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    "question", ["private " * 100, "private \ud800", float("nan")], ids=["long", "surrogate", "NaN"]
)
async def test_validation_error_does_not_echo_the_input(client, question):
    response = await post_json(client, "/coach", {"kind": "rephrase", "question": question})

    assert response.status_code == 422
    assert response.json()["detail"][0].keys() == {"loc", "msg", "type"}
    assert "private" not in response.text
