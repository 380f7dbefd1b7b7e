"""Hexagram lookup for a cast: six line values from 6 to 9, bottom line first."""

from collections.abc import Sequence
from typing import Literal

Topic = Literal["relationship", "work", "decision", "feeling", "other"]

HEXAGRAM_COUNT = 64
LINE_COUNT = 6
OLD_YIN = 6
YOUNG_YANG = 7
OLD_YANG = 9

# Indexed by lower trigram, then upper trigram. A trigram's bottom line is its highest bit.
_KING_WEN_NUMBERS = (
    (2, 23, 8, 20, 16, 35, 45, 12),
    (15, 52, 39, 53, 62, 56, 31, 33),
    (7, 4, 29, 59, 40, 64, 47, 6),
    (46, 18, 48, 57, 32, 50, 28, 44),
    (24, 27, 3, 42, 51, 21, 17, 25),
    (36, 22, 63, 37, 55, 30, 49, 13),
    (19, 41, 60, 61, 54, 38, 58, 10),
    (11, 26, 5, 9, 34, 14, 43, 1),
)


def get_primary_number(lines: Sequence[int]) -> int:
    """Return the King Wen number of the hexagram as cast."""
    return _get_king_wen_number([value in (YOUNG_YANG, OLD_YANG) for value in lines])


def get_resulting_number(lines: Sequence[int]) -> int | None:
    """Return the King Wen number after the changing lines flip, or None if no line changes."""
    if not get_changing_positions(lines):
        return None
    return _get_king_wen_number([value in (YOUNG_YANG, OLD_YIN) for value in lines])


def get_changing_positions(lines: Sequence[int]) -> list[int]:
    """Return the 1-based positions, bottom first, of the lines whose value is 6 or 9."""
    return [index + 1 for index, value in enumerate(lines) if value in (OLD_YIN, OLD_YANG)]


def _get_king_wen_number(yang_flags: Sequence[bool]) -> int:
    binary = "".join("1" if is_yang else "0" for is_yang in yang_flags)
    return _KING_WEN_NUMBERS[int(binary[:3], 2)][int(binary[3:], 2)]
