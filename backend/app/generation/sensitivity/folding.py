"""Reduces typed text to the lower-case words that the cue lexicons are written in."""

import re
import unicodedata
from collections.abc import Mapping
from dataclasses import dataclass

CLAUSE_BOUNDARY = "¶"

_IGNORED_CHARACTER = re.compile(r"['’‘`\u00b4\u02bc\u00ad\u200b-\u200f\u2060\ufeff]")
_DIACRITIC = re.compile(r"[\u0300-\u036f\u0640\u064b-\u0655\u093c]")
# Variants with no decomposition. The escapes are dotless i, teh marbuta, alef maksura and candrabindu.
_BASE_LETTERS = str.maketrans(
    {"ł": "l", "ß": "ss", "\u0131": "i", "\u0629": "\u0647", "\u0649": "\u064a", "\u0901": "\u0902"}
)
_AMBIGUOUS_CONTRACTION = re.compile(r"\b(i|he|she|we)['’](ll|d)\b")
_SUBSTITUTED_LETTER = re.compile(r"(?<=[a-z])[0134!@$*](?=[a-z0134])|(?<=[a-z]{2})3\b|(?<!\S)\$(?=[a-z])")
_LETTERS_BY_SYMBOL = {"0": "o", "1": "i", "3": "e", "4": "a", "!": "i", "@": "a", "$": "s", "*": ""}
_SPACED_LETTERS = re.compile(r"\b(?:[a-z][ .-]){3,20}[a-z]\b")
_STRETCHED_LETTER = re.compile(r"([a-z])\1{2,}")
_CLAUSE_END = re.compile(r"(?<!\.)[.,:;?!](?!\.)")
_WORD = re.compile(rf"[\w\u0900-\u0e7f]+|{CLAUSE_BOUNDARY}")


@dataclass(frozen=True)
class WordSplitter:
    """Splits folded text. A key of `replacements` has one or two words."""

    replacements: Mapping[str, str]
    filler_words: frozenset[str]

    def split_words(self, folded_text: str) -> list[str]:
        """Return the words after replacement, without fillers and with a clause boundary at each end."""
        words = [CLAUSE_BOUNDARY]
        for word in _WORD.findall(_CLAUSE_END.sub(CLAUSE_BOUNDARY, folded_text)):
            pair = f"{words[-1]} {word}"
            if pair in self.replacements:
                words[-1:] = self.replacements[pair].split()
            elif word not in self.filler_words:
                words += self.replacements.get(word, word).split()
        return [*words, CLAUSE_BOUNDARY]


def fold_text(text: str) -> str:
    """Return `text` in lower case, without accents, apostrophes or disguised letters."""
    text = _AMBIGUOUS_CONTRACTION.sub(_expand_contraction, text.lower())
    text = remove_diacritics(_IGNORED_CHARACTER.sub("", text)).lower()
    text = _SUBSTITUTED_LETTER.sub(lambda match: _LETTERS_BY_SYMBOL[match.group()], text)
    text = _SPACED_LETTERS.sub(lambda match: match.group()[::2], text)
    return " ".join(_STRETCHED_LETTER.sub(r"\1", text).split())


def remove_diacritics(text: str) -> str:
    """Return `text` in compatibility form, without the accents and marks that writers often omit."""
    decomposed_text = unicodedata.normalize("NFKD", text).translate(_BASE_LETTERS)
    return unicodedata.normalize("NFC", _DIACRITIC.sub("", decomposed_text))


def _expand_contraction(match: re.Match[str]) -> str:
    return f"{match.group(1)} {'will' if match.group(2) == 'll' else 'would'}"
