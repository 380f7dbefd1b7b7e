import codecs
import re
import tempfile
from unittest.mock import ANY

import pytest

from tests.support.api import pull_records, push_records, upload_backup
from tests.support.records import (
    EARLIER,
    LATER,
    build_reading,
    build_readings,
    build_tombstone,
    encode_backup,
)

INVALID_BACKUPS = {
    "empty": b"",
    "truncated": encode_backup([build_reading()])[:-20],
    "not UTF-8": b'{"format": "\xff"}',
    "deeply nested": b"[" * 100_000,
    "other format": encode_backup([build_reading()], format="other"),
    "newer version": encode_backup([build_reading()], version=2),
    "duplicate id": encode_backup([build_reading(), build_reading()]),
    "line value of 5": encode_backup([build_reading(), build_reading(id="b", lines=[5, 8, 9, 8, 7, 7])]),
    "contradictory number": encode_backup([build_reading(), build_reading(id="b", primaryNumber=1)]),
    "lone surrogate": encode_backup([build_reading(), build_reading(id="b", notes="\ud800")]),
    "tombstone": encode_backup([build_reading(), build_tombstone(id="b")]),
}


async def test_export_holds_the_readings_without_tombstones(client):
    await push_records(client, build_reading(notes="Über 乾"), build_tombstone(id="deleted"))

    assert (await client.get("/account/export")).json() == {
        "format": "sixfold-backup",
        "version": 1,
        "exportedAt": ANY,
        "readings": [build_reading(notes="Über 乾")],
    }


async def test_export_is_a_dated_json_attachment(client):
    headers = (await client.get("/account/export")).headers

    assert headers["Content-Type"] == "application/json"
    assert re.fullmatch(
        r'attachment; filename="sixfold-backup-[\d-]{10}\.json"', headers["Content-Disposition"]
    )


async def test_export_leaves_no_temporary_file(client, tmp_path, monkeypatch):
    monkeypatch.setattr(tempfile, "tempdir", str(tmp_path))

    (await client.get("/account/export")).raise_for_status()

    assert list(tmp_path.iterdir()) == []


async def test_exported_file_imports_into_another_account(client, other_user_client):
    readings = build_readings(250)
    await push_records(client, *readings[:200])
    await push_records(client, *readings[200:])

    await upload_backup(other_user_client, (await client.get("/account/export")).content)

    assert await pull_records(other_user_client) == readings


async def test_import_counts_the_outcomes_of_the_push_rule(client):
    await push_records(client, build_reading(id="same"), build_reading(id="older"), build_reading(id="newer"))
    readings = [
        build_reading(id="same"),
        build_reading(id="older", updatedAt=EARLIER),
        build_reading(id="newer", updatedAt=LATER),
        build_reading(id="added"),
    ]

    response = await upload_backup(client, encode_backup(readings))

    assert response.json() == {"storedCount": 2, "unchangedCount": 1, "staleCount": 1}


async def test_import_restores_a_deleted_reading_as_a_new_edit(client):
    await push_records(
        client, build_tombstone(updatedAt="2900-01-01T00:00:00.000Z", versions={"deleted": {"a": 4}})
    )

    await upload_backup(client, encode_backup([build_reading(versions={"created": {"a": 1}})]))

    [restored] = await pull_records(client)
    assert restored == build_reading(
        updatedAt="2900-01-01T00:00:00.001Z", versions={"created": ANY, "deleted": {"a": 4}}
    )
    assert len(restored["versions"]["created"].keys() - {"a"}) == 1


async def test_import_never_advances_a_timestamp_past_the_year_limit(client):
    tombstone = build_tombstone(updatedAt="2999-12-31T23:59:59.999Z")
    await push_records(client, tombstone)

    await upload_backup(client, encode_backup([build_reading()]))

    assert await pull_records(client) == [tombstone]


async def test_import_accepts_a_byte_order_mark_and_crlf(client):
    await upload_backup(client, codecs.BOM_UTF8 + encode_backup([build_reading()]).replace(b"\n", b"\r\n"))

    assert await pull_records(client) == [build_reading()]


@pytest.mark.parametrize("content", INVALID_BACKUPS.values(), ids=INVALID_BACKUPS.keys())
async def test_invalid_file_changes_nothing(client, content):
    assert (await upload_backup(client, content)).status_code == 422
    assert await pull_records(client) == []


async def test_import_error_locates_the_invalid_value(client):
    response = await upload_backup(client, INVALID_BACKUPS["line value of 5"])

    assert response.json()["detail"][0]["loc"] == ["body", "file", "readings", 1, "lines", 0]
