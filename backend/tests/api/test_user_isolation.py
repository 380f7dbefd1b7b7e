import pytest

from tests.support.api import pull_records, push_records, upload_backup
from tests.support.records import EARLIER, LATER, build_reading, build_tombstone, encode_backup


@pytest.fixture(autouse=True)
async def push_reading(client):
    await push_records(client, build_reading())


async def test_pull_omits_the_readings_of_other_users(other_user_client):
    assert await pull_records(other_user_client) == []


async def test_export_omits_the_readings_of_other_users(other_user_client):
    assert (await other_user_client.get("/account/export")).json()["readings"] == []


@pytest.mark.parametrize(
    "other_record",
    [
        build_reading(notes="Other", updatedAt=LATER),
        build_reading(notes="Other", updatedAt=EARLIER),
        build_tombstone(),
    ],
    ids=["later", "earlier", "tombstone"],
)
async def test_users_keep_separate_records_under_the_same_id(client, other_user_client, other_record):
    await push_records(other_user_client, other_record)

    assert await pull_records(client) == [build_reading()]
    assert await pull_records(other_user_client) == [other_record]


async def test_import_does_not_overwrite_the_reading_of_another_user(client, other_user_client):
    backup = encode_backup([build_reading(notes="Other", updatedAt=LATER)])

    (await upload_backup(other_user_client, backup)).raise_for_status()

    assert await pull_records(client) == [build_reading()]


async def test_deleting_an_account_keeps_other_accounts(client, other_user_client):
    (await other_user_client.delete("/account")).raise_for_status()

    assert await pull_records(client) == [build_reading()]
