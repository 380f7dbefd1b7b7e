"""Issues, checks and revokes bearer tokens."""

from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import InvalidTokenError
from app.limits import TOKEN_LIFETIME
from app.models import AccessToken
from app.security.signer import Signer, TokenClaims
from app.services.change_notifications import publish_change


def issue_token(db: AsyncSession, signer: Signer, user_id: UUID) -> str:
    """Return a new token, which becomes valid when the caller commits."""
    claims = TokenClaims(user_id=user_id, token_id=uuid4())
    expires_at = datetime.now(UTC) + TOKEN_LIFETIME
    db.add(AccessToken(id=claims.token_id, user_id=user_id, expires_at=expires_at))
    return signer.encode_token(claims, expires_at)


async def authenticate_token(db: AsyncSession, signer: Signer, token: str) -> TokenClaims:
    claims = signer.decode_token(token)
    owner_id = await db.scalar(select(AccessToken.user_id).where(AccessToken.id == claims.token_id))
    if owner_id != claims.user_id:
        raise InvalidTokenError
    return claims


async def revoke_token(db: AsyncSession, claims: TokenClaims) -> None:
    await db.execute(delete(AccessToken).where(AccessToken.id == claims.token_id))
    await publish_change(db, claims.user_id)
    await db.commit()
