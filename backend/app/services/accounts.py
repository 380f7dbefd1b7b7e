"""Creates, locks and deletes accounts."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.errors import InvalidTokenError
from app.models import RateLimitCounter, SignInCode, User
from app.services.change_notifications import publish_change


async def upsert_user(db: AsyncSession, email: str) -> UUID:
    # DO NOTHING would return no row for an existing user.
    statement = (
        insert(User)
        .values(email=email)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
    )
    return (await db.scalars(statement.returning(User.id))).one()


async def lock_user(db: AsyncSession, user_id: UUID) -> None:
    """Block other writers of the user's readings until the transaction ends."""
    locked_id = await db.scalar(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
    if locked_id is None:
        # The account was deleted after this request was authenticated.
        raise InvalidTokenError


async def delete_account(db: AsyncSession, user_id: UUID) -> None:
    """Delete every row of the user. Tokens, readings and quotas follow by cascade."""
    email = select(User.email).where(User.id == user_id).scalar_subquery()
    # Sign-in locks these tables in the same order, which prevents a deadlock.
    await db.execute(delete(SignInCode).where(SignInCode.email == email))
    await db.execute(delete(RateLimitCounter).where(RateLimitCounter.subject == email))
    await db.execute(delete(User).where(User.id == user_id))
    await publish_change(db, user_id)
    await db.commit()
