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

_TERM_REFERENCE = re.compile(r"<([a-z_]+)>")
_CAPTURING_GROUP = re.compile(r"\((?!\?)")
_ALTERNATIVE_SEPARATOR = re.compile(r"\| ")
_DIACRITIC = re.compile(r"[\u0300-\u036f]")
# Up to four words of one sentence. The bound keeps matching linear in the length of the text.
_WORD_GAP = r"(?: \w+){0,4} "


class FamilyData(DataModel):
    """Patterns that give `label`, if one of `requires` matches too and none of `unless` does."""

    patterns: tuple[str, ...]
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
    required_pattern: re.Pattern[str] | None
    excluded_pattern: re.Pattern[str] | None

    def matches_text(self, text: str) -> bool:
        """Return whether the folded `text` belongs to the family."""
        return bool(
            self.pattern.search(text)
            and (self.required_pattern is None or self.required_pattern.search(text))
            and not (self.excluded_pattern and self.excluded_pattern.search(text))
        )


@dataclass(frozen=True)
class SensitivityRules:
    """Everything that classification needs. Families are in order of precedence."""

    canonical_words: Mapping[str, str]
    idiom_pattern: re.Pattern[str]
    crisis_families: Sequence[Family[CrisisAudience]]
    advisory_families: Sequence[Family[AdvisoryKind]]


def compile_sensitivity_rules(
    shared: SharedSensitivityData,
    crisis_families: Iterable[CrisisFamilyData],
    advisory_families: Iterable[AdvisoryFamilyData],
) -> SensitivityRules:
    """Expand the terms in every pattern and compile each family into one expression."""
    misspellings = {typo: word for word in shared.misspelt_words.split() for typo in _iterate_typos(word)}
    return SensitivityRules(
        canonical_words=misspellings | shared.expansions,
        idiom_pattern=_compile_patterns(shared.idioms, shared.terms),
        crisis_families=[_compile_family(data.label, data, shared.terms) for data in crisis_families],
        advisory_families=[_compile_family(data.label, data, shared.terms) for data in advisory_families],
    )


def remove_diacritics(text: str) -> str:
    """Return `text` in compatibility form, without accents on Latin, Greek or Cyrillic letters."""
    return unicodedata.normalize("NFC", _DIACRITIC.sub("", unicodedata.normalize("NFKD", text)))


def _iterate_typos(word: str) -> Iterator[str]:
    """Yield `word` with one letter after the first omitted, doubled or swapped with the next."""
    for index in range(1, len(word)):
        head, letter, tail = word[:index], word[index], word[index + 1 :]
        yield head + tail
        yield head + letter + letter + tail
        yield head + tail[:1] + letter + tail[1:]


def _compile_family(label: LabelT, data: FamilyData, terms: Mapping[str, str]) -> Family[LabelT]:
    return Family(
        label=label,
        pattern=_compile_patterns(data.patterns, terms, matches_whole_words=data.matches_whole_words),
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
