import asyncio
from datetime import UTC, datetime, timedelta
from unittest.mock import ANY, Mock

import pytest

from app import generation
from tests.support.api import get_error, push_records
from tests.support.records import build_reading, build_tombstone

QUESTION = "Should I move to Lisbon?"
CRISIS_QUESTION = "Should I kill myself?"
SUGGEST_BODY = {"kind": "suggest", "question": ""}
FOLLOWUP_BODY = {"kind": "followup", "question": QUESTION, "readingId": "reading-1"}
INTERPRET_BODY = {
    "readingId": "reading-1",
    "question": QUESTION,
    "lines": [8, 8, 9, 8, 7, 7],
    "primary": 53,
    "resulting": 20,
}
CRISIS_REQUESTS = [
    ("/coach", {"kind": "rephrase", "question": CRISIS_QUESTION}),
    ("/interpret", INTERPRET_BODY | {"question": CRISIS_QUESTION}),
]


@pytest.fixture
def followups_spy(monkeypatch):
    spy = Mock(wraps=generation.create_followups)
    monkeypatch.setattr(generation, "create_followups", spy)
    return spy


@pytest.fixture
async def exhausted_client(client, database):
    await client.post("/coach", json=SUGGEST_BODY)
    await database.execute("UPDATE daily_quotas SET request_count = 30")
    return client


async def get_request_count(database):
    return await database.fetchval("SELECT coalesce(sum(request_count), 0) FROM daily_quotas")


@pytest.mark.parametrize(("kind", "expected_count"), [("suggest", 5), ("rephrase", 3), ("followup", 3)])
async def test_coach_returns_the_questions_of_each_kind(client, kind, expected_count):
    response = await client.post("/coach", json={"kind": kind, "question": QUESTION})

    assert response.json() == {"items": [ANY] * expected_count, "notice": None}


@pytest.mark.parametrize(("question", "expected_status"), [("Go", 422), ("Go?", 200)])
async def test_rephrase_needs_three_characters(client, question, expected_status):
    response = await client.post("/coach", json={"kind": "rephrase", "question": question})

    assert response.status_code == expected_status


async def test_followup_prefers_the_lines_of_the_request(client, followups_spy):
    await push_records(client, build_reading())

    await client.post("/coach", json=FOLLOWUP_BODY | {"lines": [7, 7, 7, 7, 7, 9]})

    followups_spy.assert_called_once_with(ANY, QUESTION, None, (7, 7, 7, 7, 7, 9), ANY)


@pytest.mark.parametrize(
    ("record", "expected_lines"), [(build_reading(), (8, 8, 9, 8, 7, 7)), (build_tombstone(), None)]
)
async def test_followup_without_lines_uses_the_synced_record(client, followups_spy, record, expected_lines):
    await push_records(client, record)

    await client.post("/coach", json=FOLLOWUP_BODY)

    followups_spy.assert_called_once_with(ANY, QUESTION, None, expected_lines, ANY)


async def test_followup_ignores_the_reading_of_another_user(client, other_user_client, followups_spy):
    await push_records(other_user_client, build_reading())

    await client.post("/coach", json=FOLLOWUP_BODY)

    followups_spy.assert_called_once_with(ANY, QUESTION, None, None, ANY)


async def test_interpretation_names_the_subject_of_the_question(client):
    assert "Lisbon" in (await client.post("/interpret", json=INTERPRET_BODY)).json()["text"]


async def test_regenerated_interpretation_differs_from_the_previous_text(client):
    previous_text = (await client.post("/interpret", json=INTERPRET_BODY)).json()["text"]

    response = await client.post("/interpret", json=INTERPRET_BODY | {"previousText": previous_text})

    assert response.json()["text"] != previous_text


@pytest.mark.parametrize("overrides", [{"primary": 54}, {"resulting": 21}, {"resulting": None}])
async def test_numbers_that_contradict_the_lines_are_refused(client, overrides):
    assert (await client.post("/interpret", json=INTERPRET_BODY | overrides)).status_code == 422


async def test_both_routes_share_a_quota_that_is_exact_under_concurrency(client):
    requests = [("/coach", SUGGEST_BODY), ("/interpret", INTERPRET_BODY)] * 20

    responses = await asyncio.gather(*(client.post(path, json=body) for path, body in requests))

    assert sorted(response.status_code for response in responses) == [200] * 30 + [429] * 10


async def test_quota_refusal_says_to_retry_at_midnight_utc(exhausted_client):
    response = await exhausted_client.post("/coach", json=SUGGEST_BODY)

    retry_at = datetime.now(UTC) + timedelta(seconds=int(response.headers["Retry-After"]))
    assert get_error(response) == (429, "daily_quota")
    assert f"{retry_at:%H:%M}" == "00:00"


async def test_quota_restarts_on_the_next_day(exhausted_client, database):
    await database.execute("UPDATE daily_quotas SET day = day - 1")

    assert (await exhausted_client.post("/coach", json=SUGGEST_BODY)).status_code == 200


@pytest.mark.usefixtures("exhausted_client")
async def test_each_user_has_a_separate_quota(other_user_client):
    assert (await other_user_client.post("/coach", json=SUGGEST_BODY)).status_code == 200


async def test_failed_generation_is_refunded(client, database, monkeypatch):
    monkeypatch.setattr(generation, "interpret_cast", Mock(side_effect=KeyError))
    await client.post("/coach", json=SUGGEST_BODY)

    assert get_error(await client.post("/interpret", json=INTERPRET_BODY)) == (500, "generation_failed")
    assert await get_request_count(database) == 1


@pytest.mark.parametrize("function_name", ["find_crisis_notice", "interpret_cast"])
async def test_failed_generation_is_logged_without_the_question(client, caplog, monkeypatch, function_name):
    monkeypatch.setattr(generation, function_name, Mock(side_effect=KeyError(QUESTION)))

    await client.post("/interpret", json=INTERPRET_BODY)

    assert "KeyError" in caplog.text
    assert "Lisbon" not in caplog.text


@pytest.mark.parametrize("kind", ["suggest", "rephrase", "followup"])
async def test_crisis_question_gets_a_notice_and_no_questions(client, kind):
    response = await client.post("/coach", json={"kind": kind, "question": CRISIS_QUESTION})

    assert response.json() == {"items": [], "notice": {"kind": "crisis", "message": ANY}}


async def test_crisis_question_gets_the_support_message_as_its_interpretation(client):
    body = (await client.post("/interpret", json=INTERPRET_BODY | {"question": CRISIS_QUESTION})).json()

    assert body["notice"] == {"kind": "crisis", "message": body["text"]}


@pytest.mark.parametrize(("path", "body"), CRISIS_REQUESTS)
async def test_crisis_request_is_not_counted(client, database, path, body):
    (await client.post(path, json=body)).raise_for_status()

    assert await get_request_count(database) == 0


@pytest.mark.parametrize(("path", "body"), CRISIS_REQUESTS)
async def test_crisis_request_is_not_limited(exhausted_client, path, body):
    assert (await exhausted_client.post(path, json=body)).status_code == 200
