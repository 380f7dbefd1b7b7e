from fastapi import APIRouter, Request, status

from app import errors
from app.dependencies import AppResources, DatabaseSession, VerifiedClaims
from app.error_responses import document_errors
from app.limits import MAX_JSON_BODY_BYTES
from app.schemas.auth import CodeRequest, VerifyRequest, VerifyResponse
from app.services import sign_in as sign_in_service
from app.services import tokens as token_service

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/request-code",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=document_errors(
        errors.CodeRequestLimitError, errors.MailUnavailableError, max_body_bytes=MAX_JSON_BODY_BYTES
    ),
)
async def request_code(body: CodeRequest, request: Request, resources: AppResources) -> None:
    """Email a six-digit code. The response does not reveal whether the address has an account."""
    client_address = request.client.host if request.client else "unknown"
    await sign_in_service.send_code(resources, body.email, client_address)


@router.post(
    "/verify",
    responses=document_errors(
        errors.InvalidCodeError,
        errors.CodeAttemptLimitError,
        errors.DailyAttemptLimitError,
        max_body_bytes=MAX_JSON_BODY_BYTES,
    ),
)
async def verify_code(body: VerifyRequest, db: DatabaseSession, resources: AppResources) -> VerifyResponse:
    """Exchange a code for a bearer token, creating the account if necessary."""
    return await sign_in_service.verify_code(db, resources.signer, body.email, body.code)


@router.post(
    "/signout", status_code=status.HTTP_204_NO_CONTENT, responses=document_errors(errors.InvalidTokenError)
)
async def sign_out(claims: VerifiedClaims, db: DatabaseSession) -> None:
    """Revoke the request's token. The account's other tokens stay valid."""
    await token_service.revoke_token(db, claims)
