import pytest
from pydantic import ValidationError

from app.settings import Settings, SmtpSettings
from tests.support.api import EMAIL, get_token, open_event_socket, push_records, sign_in
from tests.support.modules import run_module
from tests.support.records import build_reading


@pytest.mark.parametrize("path", ["/healthz", "/readyz"])
async def test_probe_succeeds(create_client, server, path):
    assert (await create_client(server).get(path)).json() == {"status": "ok"}


async def test_mailbox_route_is_absent(create_client, server, smtp_peer):
    client = await sign_in(create_client(server), smtp_peer)

    assert (await client.get("/dev/mailbox", params={"email": EMAIL})).status_code == 404


async def test_log_holds_no_code_token_question_or_note(create_client, server, smtp_peer):
    log_offset = len(server.log_path.read_text())
    client = await sign_in(create_client(server), smtp_peer)
    async with open_event_socket(server, client):
        await push_records(client, build_reading(question="A private question?", notes="A private note."))
        await client.post("/coach", json={"kind": "rephrase", "question": "A private question?"})

    log = server.log_path.read_text()[log_offset:]
    assert "POST /sync/push" in log
    assert [text for text in (smtp_peer.get_latest_code(), get_token(client), "private") if text in log] == []


@pytest.mark.parametrize("names", [("DATABASE_URL", "SIGNING_SECRET"), ("SMTP_HOST", "SMTP_SENDER")])
def test_server_refuses_to_start_without_required_settings(production_environment, names):
    result = run_module("app", production_environment | dict.fromkeys(names, ""))

    assert result.returncode == 1
    assert result.stderr == f"Invalid settings. {names[0]}: Field required; {names[1]}: Field required\n"


def test_short_signing_secret_is_refused_without_being_printed():
    with pytest.raises(ValidationError, match="at least 32") as error:
        Settings(database_url="postgresql://localhost/sixfold", signing_secret="s" * 31)

    assert "sss" not in str(error.value)


def test_database_url_of_another_engine_is_refused(signing_secret):
    with pytest.raises(ValidationError, match="DATABASE_URL must start with"):
        Settings(database_url="sqlite:///sixfold.db", signing_secret=signing_secret)


@pytest.mark.parametrize("character", "/?#")
def test_unencoded_database_password_is_refused_without_being_printed(signing_secret, character):
    database_url = f"postgresql://user:private{character}1@localhost/sixfold"

    with pytest.raises(ValidationError, match="must percent-encode") as error:
        Settings(database_url=database_url, signing_secret=signing_secret)

    assert "private" not in str(error.value)


def test_smtp_username_requires_a_password(smtp_peer):
    with pytest.raises(ValidationError, match="must be set together"):
        SmtpSettings(**smtp_peer.get_settings(), smtp_username="user")
