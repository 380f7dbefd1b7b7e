import asyncio

import pytest

from tests.support.api import pull_page, pull_records, push_records, sign_in
from tests.support.records import BASE_TIME, EARLIER, build_reading, build_readings


async def test_empty_account_returns_the_initial_cursor(client):
    assert await pull_page(client) == {
        "readings": [],
        "nextSince": "1970-01-01T00:00:00.000Z",
        "hasMore": False,
    }


async def test_pull_with_nothing_new_keeps_the_cursor(client):
    await push_records(client, build_reading())
    cursor = (await pull_page(client))["nextSince"]

    assert await pull_page(client, cursor) == {"readings": [], "nextSince": cursor, "hasMore": False}


async def test_edit_dated_before_the_cursor_is_still_pulled(client):
    await push_records(client, build_reading(updatedAt="2020-01-01T07:00:00.000Z"))
    cursor = (await pull_page(client))["nextSince"]
    offline_edit = build_reading(notes="Edited offline", updatedAt="2020-01-01T08:00:00.000Z")

    await push_records(client, offline_edit)

    assert await pull_records(client, cursor) == [offline_edit]


async def test_cursor_advances_when_the_database_clock_moves_back(client, database):
    await push_records(client, build_reading(id="first"))
    await database.execute("UPDATE readings SET sync_cursor = sync_cursor + interval '1 hour'")
    cursor = (await pull_page(client))["nextSince"]

    await push_records(client, build_reading(id="second"))

    assert await pull_records(client, cursor) == [build_reading(id="second")]


async def test_records_are_returned_in_the_order_of_their_last_change(client):
    await push_records(client, *build_readings(3, updatedAt=EARLIER))
    await push_records(client, build_reading(id="reading-0", updatedAt=BASE_TIME))

    assert [record["id"] for record in await pull_records(client)] == ["reading-1", "reading-2", "reading-0"]


@pytest.mark.parametrize(("extra_count", "expected_has_more"), [(0, False), (1, True)])
async def test_page_holds_two_hundred_records(client, extra_count, expected_has_more):
    await push_records(client, *build_readings(200))
    await push_records(client, *build_readings(extra_count, "extra"))

    page = await pull_page(client)

    assert (len(page["readings"]), page["hasMore"]) == (200, expected_has_more)


async def test_page_ends_before_one_mebibyte(client):
    await push_records(client, *build_readings(3, notes="n" * 400_000))

    page = await pull_page(client)

    assert (len(page["readings"]), page["hasMore"]) == (2, True)


async def test_records_larger_than_a_page_are_all_returned(client):
    readings = build_readings(2, notes="乾" * 500_000)

    await push_records(client, *readings)

    assert await pull_records(client) == readings


@pytest.mark.parametrize("since", ["yesterday", "2027-01-09T09:00:00", "0001-01-01T00:00:00+14:00"])
async def test_invalid_cursor_is_refused(client, since):
    assert (await client.get("/sync/pull", params={"since": since})).status_code == 422


async def test_concurrent_pushes_never_hide_a_row_from_a_paging_pull(
    client, create_client, server, smtp_peer
):
    async def push_batches(writer, writer_index):
        for batch_index in range(10):
            await push_records(writer, *build_readings(1 + batch_index, f"{writer_index}-{batch_index}"))

    writers = [client, await sign_in(create_client(server), smtp_peer)] * 4
    pushes = asyncio.gather(*(push_batches(writer, index) for index, writer in enumerate(writers)))

    pulled_records = []
    cursor = None
    while not pushes.done():
        page = await pull_page(client, cursor)
        pulled_records += page["readings"]
        cursor = page["nextSince"]
    await pushes
    pulled_records += await pull_records(client, cursor)

    assert len({record["id"] for record in pulled_records}) == len(pulled_records) == 8 * 55
