from collections.abc import Iterator
from datetime import UTC, datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, UploadFile, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import FileResponse
from pydantic import ValidationError

from app.dependencies import DatabaseSession, VerifiedClaims
from app.error_responses import document_errors
from app.errors import InvalidTokenError
from app.limits import MAX_BACKUP_BYTES, MAX_IMPORT_BODY_BYTES, MIB
from app.schemas.backup import Backup, ImportResponse
from app.services import accounts as account_service
from app.services import backup as backup_service

router = APIRouter(prefix="/account", tags=["account"])


def create_output_directory() -> Iterator[Path]:
    """Yield a private directory that is removed after the response, even if the download is aborted."""
    with TemporaryDirectory(prefix="sixfold-export-") as directory:
        yield Path(directory)


OutputDirectory = Annotated[Path, Depends(create_output_directory)]


@router.delete("", status_code=status.HTTP_204_NO_CONTENT, responses=document_errors(InvalidTokenError))
async def delete_account(claims: VerifiedClaims, db: DatabaseSession) -> None:
    """Delete the account with its readings and tokens."""
    await account_service.delete_account(db, claims.user_id)


@router.get("/export", response_model=Backup, responses=document_errors(InvalidTokenError))
async def export_backup(
    claims: VerifiedClaims, db: DatabaseSession, output_directory: OutputDirectory
) -> FileResponse:
    """Download the account's readings as a backup file."""
    output_path = output_directory / f"sixfold-backup-{datetime.now(UTC):%Y-%m-%d}.json"
    await backup_service.export_backup(db, claims.user_id, output_path)
    return FileResponse(output_path, filename=output_path.name)


@router.post(
    "/import",
    max_body_size=MAX_IMPORT_BODY_BYTES,
    responses=document_errors(InvalidTokenError, max_body_bytes=MAX_BACKUP_BYTES),
)
async def import_backup(file: UploadFile, claims: VerifiedClaims, db: DatabaseSession) -> ImportResponse:
    """Add a backup file's readings to the account. An invalid file changes nothing."""
    if file.size is not None and file.size > MAX_BACKUP_BYTES:
        raise HTTPException(
            status.HTTP_413_CONTENT_TOO_LARGE, f"file must be at most {MAX_BACKUP_BYTES // MIB} MiB"
        )
    try:
        backup = await backup_service.parse_backup(await file.read())
    except ValidationError as error:
        raise RequestValidationError(
            [{**item, "loc": ("body", "file", *item["loc"])} for item in error.errors()]
        ) from None
    return await backup_service.import_backup(db, claims.user_id, backup)
