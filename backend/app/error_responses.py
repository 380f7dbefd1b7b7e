"""Converts exceptions to HTTP responses, and documents those responses in OpenAPI."""

import logging
import math
from datetime import UTC, datetime
from typing import Any

from fastapi import FastAPI, Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

from app.database import DATABASE_ERRORS, describe_database_error
from app.errors import ApiError, StorageUnavailableError
from app.schemas.errors import ErrorResponse

logger = logging.getLogger(__name__)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(ApiError)(_handle_api_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    for error_type in DATABASE_ERRORS:
        app.exception_handler(error_type)(_handle_database_error)


def document_errors(
    *error_types: type[ApiError], max_body_bytes: int | None = None
) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route that uses the database and raises `error_types`."""
    error_types += (StorageUnavailableError,)
    descriptions: dict[int, list[str]] = {}
    for error_type in error_types:
        description = f"`{error_type.code}`: {error_type.detail}"
        descriptions.setdefault(error_type.status_code, []).append(description)

    responses: dict[int | str, dict[str, Any]] = {
        status_code: {"model": ErrorResponse, "description": " ".join(sentences)}
        for status_code, sentences in descriptions.items()
    }
    if max_body_bytes is not None:
        responses[400] = {"description": "The body cannot be decoded."}
        responses[413] = {"description": f"The content exceeds {max_body_bytes:,} bytes. May be plain text."}
    return responses


async def _handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    headers = {}
    if error.status_code == status.HTTP_401_UNAUTHORIZED:
        headers["WWW-Authenticate"] = "Bearer"
    if error.retry_at is not None:
        delay = error.retry_at - datetime.now(UTC)
        headers["Retry-After"] = str(max(1, math.ceil(delay.total_seconds())))
    body = ErrorResponse(code=error.code, detail=error.detail)
    return JSONResponse(body.model_dump(), error.status_code, headers)


async def _handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    # FastAPI's default body echoes the input, which is private and may not be encodable as JSON.
    detail = [{key: item[key] for key in ("loc", "msg", "type")} for item in error.errors()]
    return JSONResponse({"detail": detail}, status.HTTP_422_UNPROCESSABLE_CONTENT)


async def _handle_database_error(request: Request, error: Exception) -> JSONResponse:
    logger.error("%s %s failed: %s", request.method, request.url.path, describe_database_error(error))
    return await _handle_api_error(request, StorageUnavailableError())
