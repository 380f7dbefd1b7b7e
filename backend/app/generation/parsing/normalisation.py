"""Normalises typed text without correcting its spelling."""

import re
import unicodedata

from app.generation.parsing.grammar import Vocabulary
from app.generation.parsing.tokens import is_english, tokenise_text

# Symbols (emoji), modifiers, enclosing marks, controls, surrogates and unassigned code points.
_REMOVED_CATEGORIES = frozenset({"So", "Sk", "Me", "Cc", "Cs", "Co", "Cn"})
_MIN_TITLE_CASE_WORDS = 4
_MAX_ABBREVIATION_LENGTH = 4
_UPPER_CASE_RATIO = 0.7

_APOSTROPHE = re.compile(r"['`\u00b4\u02bc]|(?<=\w)‘")
_LINE_BREAK = re.compile(r"(?<=\w) ?[\r\n]")
_SUBSTITUTIONS = tuple(
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (r"[\u00ad\u200b\u200d-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff]", ""),
        (r"(?<!\S)(?:[:;]-?[()/DP]{1,3}|</?3)(?!\S)", " "),
        (r"\s+", " "),
        (r'(?<![^ (])"', "“"),
        (r'"', "”"),
        (r"(?<![^ (])’(?=\w)", "‘"),
        (r" ?(?:—|--) ?| [-–] ", ", "),
        (r" (?=[.,;:?!])", ""),
        (r"!+", "."),
        (r"\.?\?[?.]*", "?"),
        (r"\.{2,}", ". "),
        (r",+(?=[^\d\s”])", ", "),
        (r"\?(?=\w)", "? "),
        (r" +", " "),
    )
)


def normalise_text(vocabulary: Vocabulary, text: str) -> str:
    """Return `text` on one line, without emoji, all-capitals text or the abbreviations in `vocabulary`."""
    text = unicodedata.normalize("NFC", _APOSTROPHE.sub("’", text)).replace("…", "...")
    text = _LINE_BREAK.sub(". ", text)
    text = "".join(" " if unicodedata.category(char) in _REMOVED_CATEGORIES else char for char in text)
    for pattern, replacement in _SUBSTITUTIONS:
        text = pattern.sub(replacement, text)
    text = _normalise_case(text.strip(" ,;:").lstrip(".? "))
    expanded_text = vocabulary.replacement_pattern.sub(
        lambda match: vocabulary.replacements.get(match.group().lower(), match.group()), text
    )
    if not is_english(tokenise_text(vocabulary, expanded_text[:1].lower() + expanded_text[1:])):
        return text
    return expanded_text


def _normalise_case(text: str) -> str:
    letters = [char for char in text if char.isalpha()]
    upper_case_count = sum(char.isupper() for char in letters)
    is_upper_case = upper_case_count > max(_MAX_ABBREVIATION_LENGTH, _UPPER_CASE_RATIO * len(letters))
    words = text.split()
    is_title_case = len(words) >= _MIN_TITLE_CASE_WORDS and not any(word[0].islower() for word in words)
    return text.lower() if is_upper_case or is_title_case else text
