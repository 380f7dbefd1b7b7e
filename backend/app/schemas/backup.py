from typing import Literal, Self

from pydantic import Field, StrictInt, model_validator

from app.schemas.base import ApiModel
from app.schemas.records import ReadingRecord
from app.schemas.timestamps import Timestamp

BACKUP_FORMAT = "sixfold-backup"
BACKUP_VERSION = 1


class Backup(ApiModel):
    format: Literal["sixfold-backup"]
    version: StrictInt = Field(ge=1, le=BACKUP_VERSION)
    exported_at: Timestamp
    readings: list[ReadingRecord] = Field(fail_fast=True)

    @model_validator(mode="after")
    def validate_unique_ids(self) -> Self:
        if len({reading.id for reading in self.readings}) < len(self.readings):
            raise ValueError("readings contains a duplicate id")
        return self


class ImportResponse(ApiModel):
    stored_count: int
    """Readings that were added, updated or restored."""
    unchanged_count: int
    """Readings identical to the account's."""
    stale_count: int
    """Readings that were skipped because they do not supersede the account's."""
