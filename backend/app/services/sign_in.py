"""Sign-in by email code."""

import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import (
    CodeAttemptLimitError,
    CodeRequestLimitError,
    DailyAttemptLimitError,
    InvalidCodeError,
    MailUnavailableError,
)
from app.limits import CODE_LIFETIME, MAX_FAILURES_PER_CODE, MAX_FAILURES_PER_DAY
from app.models import SignInCode
from app.resources import Resources
from app.schemas.auth import VerifyResponse
from app.security.signer import Signer
from app.services.accounts import upsert_user
from app.services.rate_limits import RateLimit, record_event, refund_event, require_capacity
from app.services.tokens import issue_token

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


async def send_code(resources: Resources, email: str, client_address: str) -> None:
    """Mail a new code to `email`. If the mail fails, the previous code stays valid."""
    settings = resources.settings
    client_limit = RateLimit(
        "client_codes", client_address, settings.hourly_codes_per_client, HOUR, CodeRequestLimitError
    )
    email_limit = RateLimit(
        "email_codes", email, settings.hourly_codes_per_email, HOUR, CodeRequestLimitError
    )
    # No session is open while the mail is sent, so that a slow SMTP server cannot exhaust the pool.
    async with resources.session_pool.open_session() as db:
        await record_event(db, client_limit)
        await record_event(db, email_limit)
        await db.commit()

    code = f"{secrets.randbelow(1_000_000):06d}"
    try:
        await resources.mailer.send_sign_in_code(email, code)
    except MailUnavailableError:
        # Retries during an outage must not lock the address out. `client_limit` still bounds them.
        async with resources.session_pool.open_session() as db:
            await refund_event(db, email_limit)
            await db.commit()
        raise

    async with resources.session_pool.open_session() as db:
        await _replace_code(db, email, resources.signer.hash_code(email, code))
        await db.commit()


async def verify_code(db: AsyncSession, signer: Signer, email: str, code: str) -> VerifyResponse:
    """Exchange `code` for a token, creating the account on its first sign-in."""
    # The row lock serializes attempts, so that a code works once and every failure is counted.
    stored_code = await db.get(SignInCode, email, with_for_update=True)
    failure_limit = RateLimit("failed_attempts", email, MAX_FAILURES_PER_DAY, DAY, DailyAttemptLimitError)
    await require_capacity(db, failure_limit)

    if stored_code is None or stored_code.expires_at <= datetime.now(UTC):
        raise InvalidCodeError
    if stored_code.failure_count >= MAX_FAILURES_PER_CODE:
        raise CodeAttemptLimitError
    if not signer.is_matching_code(email, code, stored_code.code_hash):
        stored_code.failure_count += 1
        await record_event(db, failure_limit)
        await db.commit()
        raise InvalidCodeError

    await db.delete(stored_code)
    user_id = await upsert_user(db, email)
    token = issue_token(db, signer, user_id)
    await db.commit()
    return VerifyResponse(token=token, user_id=user_id)


async def _replace_code(db: AsyncSession, email: str, code_hash: bytes) -> None:
    values = {"code_hash": code_hash, "failure_count": 0, "expires_at": datetime.now(UTC) + CODE_LIFETIME}
    statement = insert(SignInCode).values(email=email, **values)
    await db.execute(statement.on_conflict_do_update(index_elements=[SignInCode.email], set_=values))
