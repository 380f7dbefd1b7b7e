"""Field types that several schemas share."""

from typing import Annotated, Literal

from pydantic import Field, StrictInt

from app.generation.casting import get_primary_number, get_resulting_number
from app.limits import MAX_INTERPRETATION_LENGTH, MAX_QUESTION_LENGTH

Identifier = Annotated[str, Field(min_length=1, max_length=64, pattern=r"^[A-Za-z0-9_-]+$")]

# PostgreSQL cannot store NUL or a lone surrogate. Pydantic refuses the latter in any constrained string.
StorableText = Annotated[str, Field(pattern=r"^[^\x00]*$")]
Question = Annotated[StorableText, Field(min_length=1, max_length=MAX_QUESTION_LENGTH)]
InterpretationText = Annotated[StorableText, Field(max_length=MAX_INTERPRETATION_LENGTH)]

LineValue = Literal[6, 7, 8, 9]
Lines = tuple[LineValue, LineValue, LineValue, LineValue, LineValue, LineValue]
HexagramNumber = Annotated[StrictInt, Field(ge=1, le=64)]


def validate_hexagram_numbers(lines: Lines, primary_number: int, resulting_number: int | None) -> None:
    if primary_number != get_primary_number(lines):
        raise ValueError("the primary hexagram number contradicts lines")
    if resulting_number != get_resulting_number(lines):
        raise ValueError("the resulting hexagram number contradicts lines")
