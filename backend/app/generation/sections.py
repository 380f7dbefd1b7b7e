"""Formats headed sections as plain text within a word limit."""

from collections import Counter
from collections.abc import Sequence
from enum import IntEnum, auto
from typing import NamedTuple

MAX_WORD_COUNT = 350


class Priority(IntEnum):
    """Optional parts of an interpretation, from the least to the most important."""

    RELATING_FRAMING = auto()
    COUNSEL = auto()
    ADVICE = auto()
    PICTURE = auto()
    MEANING_FRAMING = auto()
    CLOSING_SUBJECT = auto()
    APPLICATION = auto()
    BACKGROUND = auto()
    CONNECTOR = auto()
    QUESTION_FRAMING = auto()
    SITUATION = auto()
    RELATING = auto()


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
    """Return the sections, with the most important optional parts that fit `MAX_WORD_COUNT`."""
    priorities = _select_priorities(sections)
    return "\n\n".join(filter(None, (_format_section(section, priorities) for section in sections)))


def _select_priorities(sections: Sequence[Section]) -> set[Priority]:
    word_count = sum(_count_words(section.heading) for section in sections)
    extra_word_counts: Counter[Priority] = Counter()
    for part in (part for section in sections for part in section.parts):
        if isinstance(part, str):
            word_count += _count_words(part)
        else:
            word_count += _count_words(part.short_text)
            extra_word_counts[part.priority] += _count_words(part.text) - _count_words(part.short_text)
    priorities = set()
    for priority, extra_word_count in sorted(extra_word_counts.items(), reverse=True):
        if word_count + extra_word_count <= MAX_WORD_COUNT:
            priorities.add(priority)
            word_count += extra_word_count
    return priorities


def _count_words(text: str) -> int:
    return text.count(" ") + 1 if text else 0


def _format_section(section: Section, priorities: set[Priority]) -> str:
    paragraph = " ".join(filter(None, (_get_text(part, priorities) for part in section.parts)))
    return f"{section.heading}\n{paragraph}" if paragraph else ""


def _get_text(part: Part, priorities: set[Priority]) -> str:
    if isinstance(part, str):
        return part
    return part.text if part.priority in priorities else part.short_text
