"""Schemas of vocabulary.yaml and grammar.yaml."""

import re
from functools import cached_property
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


class Vocabulary(DataModel):
    """Closed word lists. Each list is one string of words separated by white space."""

    replacements: dict[str, str]
    function_words: dict[FunctionTag, str]
    content_words: dict[Tag, str]

    @cached_property
    def tags_by_word(self) -> dict[str, set[Tag]]:
        """Return the listed tags of each word. Every function word is also tagged `function`."""
        tags: dict[str, set[Tag]] = {}
        for function_tag, words in self.function_words.items():
            for word in words.split():
                tags.setdefault(word, set()).update((function_tag, "function", "known"))
        for content_tag, words in self.content_words.items():
            for word in words.split():
                tags.setdefault(word, set()).update((content_tag, "known"))
        return tags

    @cached_property
    def replacement_pattern(self) -> re.Pattern[str]:
        """Return a pattern that matches any key of `replacements` as whole words, longest first."""
        keys = sorted(self.replacements, key=len, reverse=True)
        return re.compile(rf"(?<![\w’/&-])(?:{'|'.join(map(re.escape, keys))})(?![\w’&-])", re.IGNORECASE)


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
