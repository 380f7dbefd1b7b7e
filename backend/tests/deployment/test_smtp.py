import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult

from app.errors import MailUnavailableError
from app.services.mailer import SmtpMailer
from app.settings import SmtpSettings
from tests.support.api import EMAIL, get_error, receive_code, request_code, verify_code
from tests.support.outage import suspend_service
from tests.support.smtp_peer import SmtpPeer


def create_server_context(certificate_authority):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    certificate_authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def trusted_context(monkeypatch):
    certificate_authority = trustme.CA()
    with certificate_authority.cert_pem.tempfile() as certificate_path:
        monkeypatch.setenv("SSL_CERT_FILE", certificate_path)
        yield create_server_context(certificate_authority)


async def send_code(peer, **settings):
    await SmtpMailer(SmtpSettings(**peer.get_settings(), **settings)).send_sign_in_code(EMAIL, "012345")


async def test_outage_is_reported_as_unavailable(anonymous_client, smtp_peer):
    with suspend_service(smtp_peer):
        assert get_error(await request_code(anonymous_client)) == (503, "mail_unavailable")


async def test_failed_resend_keeps_the_previous_code(anonymous_client, smtp_peer):
    code = await receive_code(anonymous_client, smtp_peer)

    with suspend_service(smtp_peer):
        await request_code(anonymous_client)

    assert (await verify_code(anonymous_client, code)).status_code == 200


async def test_retries_during_an_outage_do_not_use_up_the_hourly_limit(anonymous_client, smtp_peer):
    with suspend_service(smtp_peer):
        for _ in range(6):
            await request_code(anonymous_client)

    assert (await request_code(anonymous_client)).status_code == 204


async def test_peer_without_tls_is_refused_by_default(smtp_peer):
    with pytest.raises(MailUnavailableError):
        await send_code(smtp_peer)


async def test_untrusted_certificate_is_refused():
    with (
        SmtpPeer(tls_context=create_server_context(trustme.CA())) as peer,
        pytest.raises(MailUnavailableError),
    ):
        await send_code(peer)


async def test_code_is_delivered_over_starttls_with_credentials(trusted_context):
    def check_credentials(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=tuple(credentials) == (b"user", b"password"))

    with SmtpPeer(tls_context=trusted_context, auth_required=True, authenticator=check_credentials) as peer:
        await send_code(peer, smtp_username="user", smtp_password="password")

    assert peer.get_latest_code() == "012345"


async def test_code_is_delivered_over_implicit_tls(trusted_context):
    with SmtpPeer(ssl_context=trusted_context) as peer:
        await send_code(peer, smtp_security="tls")

    assert peer.get_latest_code() == "012345"
