from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from app.schemas.base import ApiModel


def _normalize_email(email: str) -> str:
    # Mail software decodes an RFC 2047 encoded word, which would turn this address into another.
    if "=?" in email:
        raise ValueError('email must not contain "=?"')
    return email.lower()


EmailAddress = Annotated[EmailStr, AfterValidator(_normalize_email)]


class CodeRequest(ApiModel):
    email: EmailAddress


class VerifyRequest(ApiModel):
    email: EmailAddress
    code: str = Field(pattern=r"^[0-9]{6}$")


class VerifyResponse(ApiModel):
    token: str
    user_id: UUID
