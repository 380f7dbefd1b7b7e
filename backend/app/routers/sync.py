import json
from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import Response

from app.dependencies import DatabaseSession, VerifiedClaims
from app.error_responses import document_errors
from app.errors import InvalidTokenError
from app.limits import MAX_PUSH_BODY_BYTES
from app.schemas.sync import PullResponse, PushRequest, PushResponse
from app.schemas.timestamps import Timestamp, format_timestamp
from app.services import sync as sync_service

router = APIRouter(prefix="/sync", tags=["sync"])

SinceParameter = Annotated[
    Timestamp | None, Query(description="The last `nextSince`. Omit it to start over.")
]


@router.post(
    "/push",
    max_body_size=MAX_PUSH_BODY_BYTES,
    responses=document_errors(InvalidTokenError, max_body_bytes=MAX_PUSH_BODY_BYTES),
)
async def push_readings(body: PushRequest, claims: VerifiedClaims, db: DatabaseSession) -> PushResponse:
    """Accept each record that is new, identical to the stored one, or supersedes it."""
    return await sync_service.push_records(db, claims.user_id, body.readings)


@router.get("/pull", response_model=PullResponse, responses=document_errors(InvalidTokenError))
async def pull_readings(
    claims: VerifiedClaims, db: DatabaseSession, since: SinceParameter = None
) -> Response:
    """Return one page of the records whose sync cursor is later than `since`."""
    page = await sync_service.list_changed_records(db, claims.user_id, since)
    # Records are validated and encoded when stored. Repeating either would dominate the time of a pull.
    paging = json.dumps({"nextSince": format_timestamp(page.next_cursor), "hasMore": page.has_more})
    body = paging.removesuffix("}") + ', "readings": [' + ",".join(page.encoded_records) + "]}"
    return Response(body, media_type="application/json")
