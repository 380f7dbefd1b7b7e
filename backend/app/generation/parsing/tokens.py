"""Splits text into words tagged with every class that they can belong to."""

from collections.abc import Sequence
from functools import lru_cache
from typing import NamedTuple

from app.generation.parsing.grammar import Tag, Vocabulary
from app.generation.parsing.lexicon import get_lexical_tags

AUXILIARY_TAGS: tuple[Tag, ...] = ("be", "do", "have", "modal")
PERSONAL_PRONOUNS = frozenset({"i", "we", "he", "she", "they"})

_CACHE_SIZE = 10_000
_PUNCTUATION = ".,;:?()[]“”‘…*"


class Token(NamedTuple):
    """`text` is as typed, with its punctuation. `word` is in lower case, without it."""

    text: str
    word: str
    tags: frozenset[Tag]

    def has_tag(self, *tags: Tag) -> bool:
        """Return whether the token has at least one of `tags`."""
        return not self.tags.isdisjoint(tags)


Tokens = Sequence[Token]

_EMPTY_TOKEN = Token("", "", frozenset())


def tokenise_text(vocabulary: Vocabulary, text: str) -> list[Token]:
    """Return one token for each run of characters between spaces."""
    return [_create_token(vocabulary, token_text) for token_text in text.split()]


def get_token(tokens: Tokens, index: int) -> Token:
    """Return `tokens[index]`, or an untagged empty token when `index` is negative or too large."""
    return tokens[index] if 0 <= index < len(tokens) else _EMPTY_TOKEN


def join_tokens(tokens: Tokens) -> str:
    """Return the text of `tokens` without a trailing comma."""
    return " ".join(token.text for token in tokens).rstrip(",")


def skip_adverbs(tokens: Tokens, index: int = 0) -> int:
    """Return the first index from `index` whose token is not an adverb."""
    while get_token(tokens, index).has_tag("adverb"):
        index += 1
    return index


def count_content_words(tokens: Tokens) -> int:
    """Return how many tokens could name the subject of a question."""
    return sum(not token.has_tag("function", "generic") for token in tokens)


def is_english(tokens: Tokens) -> bool:
    """Return whether more than half of the words, apart from names and numbers, are in the lexicon."""
    words = [token for token in tokens if token.word[:1].isalpha() and not token.has_tag("name")]
    return 2 * sum(token.has_tag("known") for token in words) > len(words)


@lru_cache(maxsize=_CACHE_SIZE)
def _create_token(vocabulary: Vocabulary, text: str) -> Token:
    word = text.strip(_PUNCTUATION).lower()
    tags = set(vocabulary.tags_by_word.get(word, ()))
    if "function" in tags:
        return Token(text, word, frozenset(tags))
    tags.update(get_lexical_tags(word.rsplit("-", 1)[-1]))
    if word.endswith(("’s", "s’")):
        tags.update(("determiner", "known"))
    elif text[0].isupper() and text[0].isascii():
        tags = {"name", "noun", *(tags & {"known", "time", "person"})}
    elif word.endswith("ly") and tags.isdisjoint(("noun", "verb", "adjective")):
        tags.add("adverb")
    elif word.endswith("ing") and tags.isdisjoint(("known",)):
        tags.add("gerund")
    return Token(text, word, frozenset(tags))
