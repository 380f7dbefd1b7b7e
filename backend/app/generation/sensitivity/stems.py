"""Compiles stem terms, which need no word splitting. data/sensitivity/words.yaml describes the notation."""

import re
from collections.abc import Iterable

_GAP = "~"
_ANY_PREFIX = "*"
_WORD_END = "_"
_GAP_PATTERN = r"[^.,;?!。]{0,24}"
# Optional, because Chinese and Japanese have no spaces.
_SUFFIX_AND_SPACE_PATTERN = r"(?:[^\s.?!。]{0,12}\s)?"


def compile_stem_terms(terms: Iterable[str]) -> re.Pattern[str]:
    """Return a pattern that matches any of `terms` in folded text."""
    return re.compile("|".join(map(_build_term_pattern, terms)))


def _build_term_pattern(term: str) -> str:
    return _SUFFIX_AND_SPACE_PATTERN.join(map(_build_slot_pattern, term.split()))


def _build_slot_pattern(slot: str) -> str:
    if slot == _GAP:
        return _GAP_PATTERN
    return f"(?:{'|'.join(map(_build_stem_pattern, slot.split('/')))})"


def _build_stem_pattern(stem: str) -> str:
    """Return the pattern of `stem`, anchored to a word start if it begins with a cased letter."""
    pattern = re.escape(stem.removeprefix(_ANY_PREFIX).removesuffix(_WORD_END))
    if stem[0].islower():
        # A trailing lookbehind is faster than a leading \b, since `re` skips a branch by its first literal.
        pattern += rf"(?<!\w{pattern})"
    return pattern + r"\b" if stem.endswith(_WORD_END) else pattern
