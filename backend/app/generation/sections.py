"""Formats headed sections as plain text within a word limit."""

from collections.abc import Sequence
from enum import IntEnum, auto
from typing import NamedTuple

MAX_WORD_COUNT = 350


class Priority(IntEnum):
    """Optional parts of an interpretation, in the order in which a long text omits them."""

    RELATING_FRAMING = auto()
    COUNSEL = auto()
    ADVICE = auto()
    CLOSING_SUBJECT = auto()
    PICTURE = auto()
    APPLICATION = auto()
    BACKGROUND = auto()
    CONNECTOR = auto()
    QUESTION_FRAMING = auto()
    SITUATION = auto()


class OptionalText(NamedTuple):
    """Text that `short_text` replaces when its priority is omitted."""

    priority: Priority
    text: str
    short_text: str = ""


Part = str | OptionalText


class Section(NamedTuple):
    """A heading and the parts of its paragraph."""

    heading: str
    parts: list[Part]


def format_sections(sections: Sequence[Section]) -> str:
    """Return the sections, omitting as few priorities as it takes to fit `MAX_WORD_COUNT`."""
    text = ""
    for omitted_priority in range(len(Priority) + 1):
        text = "\n\n".join(filter(None, (_format_section(section, omitted_priority) for section in sections)))
        if len(text.split()) <= MAX_WORD_COUNT:
            break
    return text


def _format_section(section: Section, omitted_priority: int) -> str:
    paragraph = " ".join(filter(None, (_get_text(part, omitted_priority) for part in section.parts)))
    return f"{section.heading}\n{paragraph}" if paragraph else ""


def _get_text(part: Part, omitted_priority: int) -> str:
    if isinstance(part, str):
        return part
    return part.text if part.priority > omitted_priority else part.short_text
