from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from app.models.base import Base, UserReference


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class AccessToken(Base):
    """One row per issued JWT, keyed by its `jti`. Deleting the row revokes the token."""

    __tablename__ = "access_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SignInCode(Base):
    """The latest code sent to an address, which need not have an account yet."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[bytes]
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]
