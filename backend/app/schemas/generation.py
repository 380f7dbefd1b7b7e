from typing import Literal, Self

from pydantic import Field, model_validator

from app.generation.casting import Topic
from app.limits import MAX_QUESTION_LENGTH, MIN_REPHRASE_LENGTH
from app.schemas.base import ApiModel
from app.schemas.fields import (
    HexagramNumber,
    Identifier,
    InterpretationText,
    Lines,
    Question,
    StorableText,
    validate_hexagram_numbers,
)

_MIN_QUESTION_LENGTHS = {"suggest": 0, "rephrase": MIN_REPHRASE_LENGTH, "followup": 1}


class Notice(ApiModel):
    kind: Literal["crisis", "medical", "legal", "financial"]
    message: str


class CoachRequest(ApiModel):
    kind: Literal["suggest", "rephrase", "followup"]
    question: StorableText = Field(default="", max_length=MAX_QUESTION_LENGTH)
    """May be empty for `suggest`. `rephrase` needs at least 3 characters."""
    topic: Topic | None = None
    reading_id: Identifier | None = None
    lines: Lines | None = None
    """The cast for `followup`. Defaults to that of the synced reading `readingId`."""

    @model_validator(mode="after")
    def validate_question_length(self) -> Self:
        min_length = _MIN_QUESTION_LENGTHS[self.kind]
        if len(self.question) < min_length:
            raise ValueError(f"question length must be at least {min_length} when kind is {self.kind}")
        return self


class CoachResponse(ApiModel):
    items: list[str]
    """Empty with a `crisis` notice."""
    notice: Notice | None


class InterpretRequest(ApiModel):
    reading_id: Identifier
    question: Question
    lines: Lines
    primary: HexagramNumber
    resulting: HexagramNumber | None = None
    topic: Topic | None = None
    previous_text: InterpretationText | None = None
    """The text to replace, which the response does not repeat."""

    @model_validator(mode="after")
    def validate_derived_fields(self) -> Self:
        validate_hexagram_numbers(self.lines, self.primary, self.resulting)
        return self


class InterpretResponse(ApiModel):
    text: str
    """The support message with a `crisis` notice. Includes the message of any other notice."""
    notice: Notice | None
