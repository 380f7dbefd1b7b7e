"""Schema of the files in data/sensitivity, and their compilation into regular expressions."""

import re
import unicodedata
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from app.generation.results import AdvisoryKind
from app.generation.schema import DataModel
from app.generation.template_content import CrisisAudience

LabelT = TypeVar("LabelT")

MASK = " _"

_TERM_REFERENCE = re.compile(r"<([a-z_]+)>")
_CAPTURING_GROUP = re.compile(r"\((?!\?)")
_ALTERNATIVE_SEPARATOR = re.compile(r"\| ")
_VOWEL_OR_DOUBLED_LETTER = re.compile(r"\B[aeiou]|(.)(?=\1)")
_MIN_KEY_LENGTH = 4
_DIACRITIC = re.compile(r"[\u0300-\u036f]")
# Up to four words of one sentence. The bound keeps matching linear in the length of the text.
_WORD_GAP = r"(?: \w+){0,4} "


class FamilyData(DataModel):
    """A kind of sensitive text.

    A text belongs to the family if, without the parts that match `ignores`, it matches at least
    `min_match_count` of `patterns`, one of `requires` (when given) and none of `unless`.
    """

    patterns: tuple[str, ...]
    min_match_count: int = 1
    ignores: tuple[str, ...] = ()
    requires: tuple[str, ...] = ()
    unless: tuple[str, ...] = ()
    matches_whole_words: bool = True


class CrisisFamilyData(FamilyData):
    """One entry of a crisis file."""

    label: CrisisAudience


class AdvisoryFamilyData(FamilyData):
    """One entry of advisory.yaml."""

    label: AdvisoryKind


class SharedSensitivityData(DataModel):
    """Contents of terms.yaml."""

    expansions: dict[str, str]
    misspelt_words: str
    terms: dict[str, str]
    idioms: tuple[str, ...]


@dataclass(frozen=True)
class Family(Generic[LabelT]):
    """A compiled `FamilyData`."""

    label: LabelT
    pattern: re.Pattern[str]
    min_match_count: int
    ignored_pattern: re.Pattern[str] | None
    required_pattern: re.Pattern[str] | None
    excluded_pattern: re.Pattern[str] | None

    def matches_text(self, text: str) -> bool:
        """Return whether the folded `text` belongs to the family."""
        if not self.pattern.search(text):
            return False
        if self.ignored_pattern:
            text = self.ignored_pattern.sub(MASK, text)
        matched_groups = {match.lastindex for match in self.pattern.finditer(text)}
        return bool(
            len(matched_groups) >= self.min_match_count
            and (self.required_pattern is None or self.required_pattern.search(text))
            and not (self.excluded_pattern and self.excluded_pattern.search(text))
        )


@dataclass(frozen=True)
class SensitivityRules:
    """Everything that classification needs. Families are in order of precedence."""

    canonical_words: Mapping[str, str]
    words_by_consonant_key: Mapping[str, str]
    idiom_pattern: re.Pattern[str]
    crisis_families: Sequence[Family[CrisisAudience]]
    advisory_families: Sequence[Family[AdvisoryKind]]


def compile_sensitivity_rules(
    shared: SharedSensitivityData,
    crisis_families: Iterable[CrisisFamilyData],
    advisory_families: Iterable[AdvisoryFamilyData],
) -> SensitivityRules:
    """Expand the terms in every pattern and compile each family into one expression."""
    words = shared.misspelt_words.split()
    misspellings = {typo: word for word in words for typo in _iterate_typos(word)}
    consonant_keys = {word: get_consonant_key(word) for word in words}
    return SensitivityRules(
        canonical_words=misspellings | shared.expansions,
        words_by_consonant_key={
            key: word for word, key in consonant_keys.items() if len(key) >= _MIN_KEY_LENGTH
        },
        idiom_pattern=_compile_patterns(shared.idioms, shared.terms),
        crisis_families=[_compile_family(data.label, data, shared.terms) for data in crisis_families],
        advisory_families=[_compile_family(data.label, data, shared.terms) for data in advisory_families],
    )


def remove_diacritics(text: str) -> str:
    """Return `text` in compatibility form, without accents on Latin, Greek or Cyrillic letters."""
    return unicodedata.normalize("NFC", _DIACRITIC.sub("", unicodedata.normalize("NFKD", text)))


def get_consonant_key(word: str) -> str:
    """Return a key that ignores vowels and doubled letters, so "dissapear" and "disappear" share one."""
    return _VOWEL_OR_DOUBLED_LETTER.sub("", word)


def _iterate_typos(word: str) -> Iterator[str]:
    """Yield `word` with one letter after the first omitted, doubled or swapped with the next."""
    for index in range(1, len(word)):
        head, letter, tail = word[:index], word[index], word[index + 1 :]
        yield head + tail
        yield head + letter + letter + tail
        yield head + tail[:1] + letter + tail[1:]


def _compile_family(label: LabelT, data: FamilyData, terms: Mapping[str, str]) -> Family[LabelT]:
    patterns = data.patterns
    if data.min_match_count > 1:
        patterns = tuple(f"(?P<cue{index}>{pattern})" for index, pattern in enumerate(patterns))
    return Family(
        label=label,
        pattern=_compile_patterns(patterns, terms, matches_whole_words=data.matches_whole_words),
        min_match_count=data.min_match_count,
        ignored_pattern=_compile_patterns(data.ignores, terms) if data.ignores else None,
        required_pattern=_compile_patterns(data.requires, terms) if data.requires else None,
        excluded_pattern=_compile_patterns(data.unless, terms) if data.unless else None,
    )


def _compile_patterns(
    patterns: Sequence[str], terms: Mapping[str, str], *, matches_whole_words: bool = True
) -> re.Pattern[str]:
    source = _expand_terms("|".join(patterns), terms)
    # YAML folds a line break after "|" into a space, which is not part of the pattern.
    source = _ALTERNATIVE_SEPARATOR.sub("|", source)
    source = _CAPTURING_GROUP.sub("(?:", remove_diacritics(source)).replace(" ~ ", _WORD_GAP)
    # Folded text has a space on each side of every word. A literal first character speeds up the search.
    return re.compile(f" (?:{source})(?= )" if matches_whole_words else source)


def _expand_terms(source: str, terms: Mapping[str, str]) -> str:
    return _TERM_REFERENCE.sub(lambda match: f"({_expand_terms(terms[match.group(1)], terms)})", source)
