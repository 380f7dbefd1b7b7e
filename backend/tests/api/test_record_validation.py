import pytest

from tests.support.api import pull_records, push_records
from tests.support.records import build_interpretation, build_minimal_reading, build_reading


async def test_every_field_survives_a_round_trip(client):
    reading = build_reading(
        id="0b0e6c0e-6f0a-4f43-9f43-3a5d0c8f7a11",
        method="app_yarrow",
        topic=None,
        notes='Über 乾, "yes" \\u0000 🌱\r\n\ttext ',
        utcOffsetMinutes=-480,
        reviewDate="2027-02-09",
        parentReadingId="reading_0",
        interpretations=[build_interpretation(), build_interpretation(id="second", kind="followups")],
        versions={"created": {"k3f9a1c2": 1}, "notes": {"p7d2e0b4": 3}},
    )

    await push_records(client, reading)

    assert await pull_records(client) == [reading]


async def test_optional_fields_get_their_defaults(client):
    await push_records(client, build_minimal_reading())

    assert await pull_records(client) == [
        build_minimal_reading(
            utcOffsetMinutes=0, reviewDate=None, parentReadingId=None, interpretations=[], versions={}
        )
    ]


async def test_unknown_keys_are_ignored(client):
    await push_records(client, build_reading(syncState="pending"))

    assert await pull_records(client) == [build_reading()]


@pytest.mark.parametrize(
    ("timestamp", "expected"),
    [
        ("2027-01-09T07:12:00.000Z", "2027-01-09T07:12:00.000Z"),
        ("2027-01-09T07:15:03.120Z", "2027-01-09T07:15:03.120Z"),
        ("2027-01-09T08:12:00+01:00", "2027-01-09T07:12:00.000Z"),
        ("2027-01-09T07:12:00.123999Z", "2027-01-09T07:12:00.123Z"),
    ],
)
async def test_timestamps_are_returned_in_utc_with_milliseconds(client, timestamp, expected):
    await push_records(client, build_reading(createdAt=timestamp, updatedAt=timestamp))

    assert await pull_records(client) == [build_reading(createdAt=expected, updatedAt=expected)]


async def test_invalid_record_blocks_no_other(client):
    invalid = build_reading(id="invalid", createdAt="0001-01-01T00:00:00Z")

    result = await push_records(client, build_reading(id="first"), invalid, build_reading(id="last"))

    assert result == {
        "acceptedIds": ["first", "last"],
        "rejected": [{"id": "invalid", "reason": "createdAt: year must be between 1900 and 2999"}],
    }
    assert [record["id"] for record in await pull_records(client)] == ["first", "last"]


@pytest.mark.parametrize(
    ("overrides", "expected_reason_prefix"),
    [
        ({"id": "with space"}, "id:"),
        ({"id": "newline\n"}, "id:"),
        ({"id": "\ud800"}, "id:"),
        ({"question": ""}, "question:"),
        ({"notes": "a\x00b"}, "notes:"),
        ({"outcome": "a\ud800b"}, "outcome:"),
        ({"topic": "weather"}, "topic:"),
        ({"lines": [5, 8, 9, 8, 7, 7]}, "lines.0:"),
        ({"lines": [8, 8, 9, 8, 7]}, "lines.5:"),
        ({"primaryNumber": 54}, "the primary hexagram number contradicts lines"),
        ({"resultingNumber": None}, "the resulting hexagram number contradicts lines"),
        ({"changingPositions": [2]}, "changingPositions contradicts lines"),
        ({"updatedAt": "2027-01-09T09:00:00"}, "updatedAt: must end in Z or a UTC offset"),
        ({"updatedAt": 1_800_000_000}, "updatedAt: must be an ISO 8601 timestamp"),
        ({"deletedAt": "yesterday"}, "deletedAt: must be an ISO 8601 timestamp"),
        ({"reviewDate": "2027-02-30"}, "reviewDate: must be an ISO 8601 date"),
        ({"utcOffsetMinutes": float("nan")}, "utcOffsetMinutes:"),
        ({"interpretations": [build_interpretation()] * 2}, "interpretations must hold at most one"),
        ({"versions": {"status": {"a": 1}}}, "versions.status"),
        ({"versions": {"notes": {"a": "1"}}}, "versions.notes.a:"),
        ({"versions": {"notes": {"\ud800": 1}}}, "versions.notes."),
    ],
    ids=ascii,
)
async def test_invalid_record_is_rejected_with_its_cause(client, overrides, expected_reason_prefix):
    [rejection] = (await push_records(client, build_reading(**overrides)))["rejected"]

    assert rejection["reason"].startswith(expected_reason_prefix)


async def test_record_without_a_string_id_is_rejected_with_an_empty_id(client):
    result = await push_records(client, None, 7, [], {}, {"id": 7})

    assert [rejection["id"] for rejection in result["rejected"]] == [""] * 5
