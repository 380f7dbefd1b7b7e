"""Reads a misspelt word as the cue word that it resembles. The result is never shown to the user."""

import re
from collections.abc import Collection, Iterator

from app.generation.parsing.lexicon import get_lexical_tags

_MIN_WORD_LENGTH = 6
_MIN_KEY_LENGTH = 4
_VOWEL_OR_DOUBLED_LETTER = re.compile(r"\B[aeiou]|(.)(?=\1)")


class SpellingIndex:
    """Maps likely misspellings to the longer words of `known_words`."""

    def __init__(self, known_words: Collection[str]) -> None:
        long_words = sorted((word for word in known_words if len(word) >= _MIN_WORD_LENGTH), reverse=True)
        keys = {word: _get_consonant_key(word) for word in long_words}
        self._known_words = frozenset(known_words)
        self._words_by_typo = {typo: word for word in long_words for typo in _iterate_typos(word)}
        self._words_by_key = {key: word for word, key in keys.items() if len(key) >= _MIN_KEY_LENGTH}

    def correct_word(self, word: str) -> str:
        """Return the known word that `word` resembles, unless `word` is itself an English word."""
        if word in self._known_words:
            return word
        candidate = self._words_by_typo.get(word)
        if candidate is None and len(word) >= _MIN_WORD_LENGTH:
            candidate = self._words_by_key.get(_get_consonant_key(word))
        return candidate if candidate and not get_lexical_tags(word) else word


def _get_consonant_key(word: str) -> str:
    """Return a key that ignores vowels and doubled letters, so "dissapear" and "disappear" share one."""
    return _VOWEL_OR_DOUBLED_LETTER.sub("", word)


def _iterate_typos(word: str) -> Iterator[str]:
    """Yield `word` with one letter after the first omitted, doubled or swapped with the next."""
    for index in range(1, len(word)):
        head, letter, tail = word[:index], word[index], word[index + 1 :]
        yield head + tail
        yield head + letter + letter + tail
        yield head + tail[:1] + letter + tail[1:]
