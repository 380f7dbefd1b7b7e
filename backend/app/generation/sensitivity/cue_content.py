"""Schemas of the files in data/sensitivity."""

from typing import Annotated, Literal, get_args

from pydantic import BeforeValidator, Field

from app.generation.results import AdvisoryKind
from app.generation.schema import DataModel, WordSet
from app.generation.sensitivity.folding import remove_diacritics

Category = Literal["self_harm", "abuse", "harm_to_others", "third_party", "distress", AdvisoryKind]
CATEGORIES: tuple[Category, ...] = get_args(Category)


def _split_terms(text: str) -> list[str]:
    return [term.strip() for term in remove_diacritics(text).split(",") if term.strip()]


Terms = Annotated[tuple[str, ...], BeforeValidator(_split_terms)]
Concepts = dict[str, dict[int, Terms]]


class WordData(DataModel):
    """Contents of words.yaml."""

    replacements: dict[str, str]
    filler_words: WordSet
    synonyms: dict[str, str]
    word_classes: dict[str, str]


class CueData(DataModel):
    """One file in the directory of a category.

    `concepts` maps a concept name to its terms by weight. `idioms` cancel the cues that they overlap.
    `stems` has the shape of `concepts`, but its terms match parts of words, for languages other than English.
    """

    concepts: Concepts = Field(default_factory=dict)
    stems: Concepts = Field(default_factory=dict)
    idioms: Terms = ()
