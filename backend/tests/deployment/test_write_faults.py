import pytest

from tests.support.api import get_error, pull_records, send_push, upload_backup
from tests.support.records import build_reading, build_readings, encode_backup


@pytest.fixture
async def failing_reading(database):
    """A valid reading whose insert fails with an error that quotes the whole row."""
    await database.execute("""
        CREATE FUNCTION fail_write() RETURNS trigger LANGUAGE plpgsql
            AS $$ BEGIN RAISE disk_full USING MESSAGE = NEW::text, DETAIL = NEW::text; END $$;
        CREATE TRIGGER fail_write BEFORE INSERT ON readings
            FOR EACH ROW WHEN (NEW.id = 'failing') EXECUTE FUNCTION fail_write();
    """)
    yield build_reading(id="failing", question="A private question?", notes="A private note.")
    await database.execute("DROP FUNCTION fail_write CASCADE")


async def test_failed_push_stores_nothing(client, failing_reading):
    response = await send_push(client, build_reading(), failing_reading)

    assert get_error(response) == (503, "storage_unavailable")
    assert await pull_records(client) == []


async def test_failed_push_is_logged_without_the_question_or_note(client, failing_reading, caplog):
    response = await send_push(client, failing_reading)

    assert "SQLSTATE 53100" in caplog.text
    assert "private" not in caplog.text + response.text


async def test_failure_halfway_through_an_import_stores_nothing(client, failing_reading):
    readings = [*build_readings(250, "before"), failing_reading, *build_readings(250, "after")]

    response = await upload_backup(client, encode_backup(readings))

    assert get_error(response) == (503, "storage_unavailable")
    assert await pull_records(client) == []


async def test_import_succeeds_when_retried_after_the_fault(client, failing_reading, database):
    backup = encode_backup([build_reading(), failing_reading])
    await upload_backup(client, backup)
    await database.execute("DROP TRIGGER fail_write ON readings")

    assert (await upload_backup(client, backup)).json()["storedCount"] == 2
