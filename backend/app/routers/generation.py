from fastapi import APIRouter

from app.dependencies import AppResources, DatabaseSession, VerifiedClaims
from app.error_responses import document_errors
from app.errors import DailyQuotaError, GenerationFailedError, InvalidTokenError
from app.limits import MAX_JSON_BODY_BYTES
from app.schemas.generation import CoachRequest, CoachResponse, InterpretRequest, InterpretResponse
from app.services import generation as generation_service

router = APIRouter(
    tags=["generation"],
    responses=document_errors(
        InvalidTokenError, DailyQuotaError, GenerationFailedError, max_body_bytes=MAX_JSON_BODY_BYTES
    ),
)


@router.post("/coach")
async def coach_question(
    body: CoachRequest, claims: VerifiedClaims, db: DatabaseSession, resources: AppResources
) -> CoachResponse:
    """Return five suggested questions, three rewrites or three follow-up questions."""
    result = await generation_service.coach_question(db, resources.generation_content, claims.user_id, body)
    return CoachResponse.model_validate(result, from_attributes=True)


@router.post("/interpret")
async def interpret_reading(
    body: InterpretRequest, claims: VerifiedClaims, db: DatabaseSession, resources: AppResources
) -> InterpretResponse:
    """Return plain text in sections that a blank line separates, each with its heading on its first line."""
    result = await generation_service.interpret_reading(
        db, resources.generation_content, claims.user_id, body
    )
    return InterpretResponse.model_validate(result, from_attributes=True)
