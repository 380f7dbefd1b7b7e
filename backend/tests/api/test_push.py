import pytest

from tests.support.api import pull_page, pull_records, push_records
from tests.support.records import BASE_TIME, EARLIER, LATER, LATEST, build_reading, build_tombstone

ACCEPTED = {"acceptedIds": ["reading-1"], "rejected": []}
STALE = {"acceptedIds": [], "rejected": []}


async def test_new_record_is_accepted(client):
    assert await push_records(client, build_reading()) == ACCEPTED


async def test_empty_batch_succeeds(client):
    assert await push_records(client) == {"acceptedIds": [], "rejected": []}


async def test_repeated_push_is_accepted_without_a_new_change(client):
    await push_records(client, build_reading())
    cursor = (await pull_page(client))["nextSince"]

    assert await push_records(client, build_reading()) == ACCEPTED
    assert await pull_records(client, cursor) == []


async def test_order_of_version_entries_does_not_affect_identity(client):
    await push_records(client, build_reading(versions={"created": {"a": 1}, "notes": {"a": 2, "b": 1}}))

    reordered = build_reading(versions={"notes": {"b": 1, "a": 2}, "created": {"a": 1}})

    assert await push_records(client, reordered) == ACCEPTED


async def test_later_record_replaces_the_stored_one(client):
    await push_records(client, build_reading())
    edited = build_reading(notes="Two boxes a day.", updatedAt=LATER)

    assert await push_records(client, edited) == ACCEPTED
    assert await pull_records(client) == [edited]


@pytest.mark.parametrize("updated_at", [EARLIER, BASE_TIME])
async def test_different_record_that_is_not_later_is_stale(client, updated_at):
    await push_records(client, build_reading())

    assert await push_records(client, build_reading(notes="Other text", updatedAt=updated_at)) == STALE
    assert await pull_records(client) == [build_reading()]


@pytest.mark.parametrize(
    ("incoming_versions", "expected"),
    [
        ({"notes": {"a": 2}}, ACCEPTED),
        ({"notes": {"a": 3}}, ACCEPTED),
        ({"notes": {"a": 2, "b": 1}}, ACCEPTED),
        ({"deleted": {"a": 2}}, ACCEPTED),
        ({"notes": {"a": 1}}, STALE),
        ({"notes": {"b": 5}}, STALE),
        ({"outcome": {"a": 2}}, STALE),
        ({}, STALE),
    ],
)
async def test_later_record_must_include_every_stored_vector(client, incoming_versions, expected):
    await push_records(client, build_reading(versions={"notes": {"a": 2}}))

    assert await push_records(client, build_reading(updatedAt=LATER, versions=incoming_versions)) == expected


async def test_offline_edits_of_notes_and_outcome_both_survive(client):
    notes_edit = build_reading(notes="From A", versions={"notes": {"a": 1}})
    outcome_edit = build_reading(outcome="From B", updatedAt=LATER, versions={"outcome": {"b": 1}})
    merged = outcome_edit | {"notes": "From A", "versions": {"notes": {"a": 1}, "outcome": {"b": 1}}}
    await push_records(client, notes_edit)

    await push_records(client, outcome_edit)
    assert await pull_records(client) == [notes_edit]

    await push_records(client, merged)
    assert await pull_records(client) == [merged]


@pytest.mark.parametrize("timestamps", [(BASE_TIME, LATER), (LATER, BASE_TIME)])
async def test_batch_with_a_repeated_id_keeps_the_later_record(client, timestamps):
    await push_records(client, *(build_reading(updatedAt=timestamp) for timestamp in timestamps))

    assert await pull_records(client) == [build_reading(updatedAt=LATER)]


async def test_tombstone_replaces_the_reading(client):
    await push_records(client, build_reading(versions={"created": {"a": 1}, "notes": {"b": 2}}))
    tombstone = build_tombstone(versions={"deleted": {"a": 1, "b": 2}})

    await push_records(client, tombstone)

    assert await pull_records(client) == [tombstone]


async def test_soft_deleted_reading_is_stored_without_its_content(client, database):
    await push_records(client, build_reading())

    await push_records(client, build_reading(updatedAt=LATER, deletedAt=LATER))

    assert await pull_records(client) == [build_tombstone()]
    assert "One box a day." not in await database.fetchval("SELECT readings::text FROM readings")


async def test_delete_loses_to_an_edit_that_it_has_not_seen(client):
    await push_records(client, build_reading(versions={"created": {"a": 1}, "notes": {"b": 1}}))

    assert await push_records(client, build_tombstone(versions={"deleted": {"a": 1}})) == STALE


async def test_later_copy_without_a_new_edit_does_not_undo_a_delete(client):
    await push_records(client, build_tombstone(versions={"deleted": {"a": 1}}))

    assert (
        await push_records(client, build_reading(updatedAt=LATEST, versions={"created": {"a": 1}})) == STALE
    )
