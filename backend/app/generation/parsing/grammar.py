"""Schemas of vocabulary.yaml and grammar.yaml."""

import re
from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Annotated, Literal

from pydantic import BeforeValidator

from app.generation.parsing.lexicon import LexicalTag
from app.generation.parsing.question import Form
from app.generation.schema import DataModel

FunctionTag = Literal[
    "determiner",
    "pronoun",
    "object",
    "preposition",
    "adverb",
    "conjunction",
    "subordinator",
    "wh",
    "be",
    "do",
    "have",
    "modal",
]
SemanticTag = Literal[
    "common_verb",
    "predicative",
    "person",
    "given_name",
    "mental",
    "emotion",
    "adverse",
    "anaphor",
    "generic",
    "time",
    "owned_noun",
    "count_noun",
]
Tag = Literal[FunctionTag, SemanticTag, LexicalTag, "name", "function"]
Shape = Literal[
    "any",
    "verb_phrase",
    "imperative",
    "wish",
    "clause",
    "habit",
    "emotion",
    "future",
    "other_mind",
    "noun_phrase",
    "fragment",
]

CaseInsensitivePattern = Annotated[
    re.Pattern[str], BeforeValidator(lambda pattern: re.compile(pattern, re.IGNORECASE))
]


class VocabularyData(DataModel):
    """Closed word lists. Each list is one string of words separated by white space."""

    replacements: dict[str, str]
    function_words: dict[FunctionTag, str]
    content_words: dict[Tag, str]


@dataclass(frozen=True, eq=False)
class Vocabulary:
    """`VocabularyData` indexed for lookup. It hashes by identity, so that it can be a cache key."""

    replacements: Mapping[str, str]
    replacement_pattern: re.Pattern[str]
    tags_by_word: Mapping[str, set[Tag]]


def build_vocabulary(data: VocabularyData) -> Vocabulary:
    """Index `data` by word. Every function word is also tagged `function`."""
    tags_by_word: defaultdict[str, set[Tag]] = defaultdict(set)
    for function_tag, words in data.function_words.items():
        for word in words.split():
            tags_by_word[word].update((function_tag, "function", "known"))
    for content_tag, words in data.content_words.items():
        for word in words.split():
            tags_by_word[word].update((content_tag, "known"))
    alternatives = "|".join(map(re.escape, sorted(data.replacements, key=len, reverse=True)))
    pattern = re.compile(rf"(?<![\w’/&-])(?:{alternatives})(?![\w’&-])", re.IGNORECASE)
    return Vocabulary(data.replacements, pattern, dict(tags_by_word))


class LeadIn(DataModel):
    """Replaces the start of a sentence with a canonical wording."""

    pattern: CaseInsensitivePattern
    replacement: str


class FormRule(DataModel):
    """Selects `form` when `pattern` matches the start of a text and the rest has `shape`."""

    form: Form
    pattern: CaseInsensitivePattern
    shape: Shape = "any"
    prefix: str = ""


class Grammar(DataModel):
    """Contents of grammar.yaml."""

    leading_filler: CaseInsensitivePattern
    trailing_filler: CaseInsensitivePattern
    lead_ins: tuple[LeadIn, ...]
    rules: tuple[FormRule, ...]
