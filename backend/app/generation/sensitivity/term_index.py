"""Finds every term of the lexicons in one pass. data/sensitivity/words.yaml describes the notation."""

import re
from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Generic, TypeVar

from app.generation.parsing.lexicon import get_inflections
from app.generation.sensitivity.folding import CLAUSE_BOUNDARY

ValueT = TypeVar("ValueT")

_ANY_WORD = "*"
_ANY_NUMBER = "#"
_GAP = "~"
_GAP_SLOTS = "*? *? *?"
_DETERMINER_SLOT = re.compile(r"(?<= )(?:\S+/)?(?:my|<my>|the|<the>)(?:/[^\s?]+)? (?![*~¶]|<end>)")


@dataclass(eq=False)
class _Node(Generic[ValueT]):
    children: dict[str, "_Node[ValueT]"] = field(default_factory=dict)
    values: list[ValueT] = field(default_factory=list)


class TermIndex(Generic[ValueT]):
    """A trie of terms. Each edge is a slot, such as "cut/burn", which accepts one word of the text."""

    def __init__(
        self,
        terms: Iterable[tuple[str, ValueT]],
        word_classes: Mapping[str, str],
        synonyms: Mapping[str, str],
    ) -> None:
        self._root: _Node[ValueT] = _Node()
        slots = {_ANY_WORD, _ANY_NUMBER}
        for term, value in terms:
            term_slots = _split_slots(term)
            self._insert_term(term_slots, value)
            slots.update(slot.removesuffix("?") for slot in term_slots)
        self._slots_by_word = _index_slots(slots, word_classes, synonyms)

    def get_words(self) -> set[str]:
        """Return every word that a slot names, in all its inflections."""
        return set(self._slots_by_word)

    def find_matches(self, words: Sequence[str]) -> list[tuple[ValueT, range]]:
        """Return the value and the word indices of each occurrence of a term, overlapping ones included."""
        matches: list[tuple[ValueT, range]] = []
        partial_matches: list[tuple[int, _Node[ValueT]]] = []
        for index, word in enumerate(words):
            slots = self._get_slots(word)
            partial_matches = [
                (start, node.children[slot])
                for start, node in [*partial_matches, (index, self._root)]
                for slot in node.children.keys() & slots
            ]
            matches += [
                (value, range(start, index + 1)) for start, node in partial_matches for value in node.values
            ]
        return matches

    def _get_slots(self, word: str) -> set[str]:
        if word in self._slots_by_word:
            return self._slots_by_word[word]
        return self._slots_by_word[_ANY_NUMBER if word[0].isdigit() else _ANY_WORD]

    def _insert_term(self, slots: Sequence[str], value: ValueT) -> None:
        nodes = {self._root}
        for slot in slots:
            children = {node.children.setdefault(slot.removesuffix("?"), _Node()) for node in nodes}
            nodes = nodes | children if slot.endswith("?") else children
        for node in nodes:
            node.values.append(value)


def _split_slots(term: str) -> list[str]:
    """Return the slots of `term`, with an optional modifier after each determiner: "the steering wheel"."""
    return _DETERMINER_SLOT.sub(r"\g<0>*? ", term).replace(_GAP, _GAP_SLOTS).split()


def _index_slots(
    slots: Iterable[str], word_classes: Mapping[str, str], synonyms: Mapping[str, str]
) -> dict[str, set[str]]:
    """Return the slots that accept each word."""
    slots_by_word: defaultdict[str, set[str]] = defaultdict(lambda: {_ANY_WORD})
    for slot in slots:
        names = slot.split("/")
        names += [synonym for name in names for synonym in synonyms.get(name, "").split()]
        for word in _expand_names(names, word_classes):
            slots_by_word[word].add(slot)
    slots_by_word[CLAUSE_BOUNDARY].discard(_ANY_WORD)
    for number in [word for word in slots_by_word if word[0].isdigit()]:
        slots_by_word[number] |= slots_by_word[_ANY_NUMBER]
    return dict(slots_by_word)


def _expand_names(names: Iterable[str], word_classes: Mapping[str, str]) -> set[str]:
    words: set[str] = set()
    for name in names:
        if not name.startswith("<"):
            words |= get_inflections(name)
        elif name[1:-1] in word_classes:
            words |= _expand_names(word_classes[name[1:-1]].split(), word_classes)
        else:
            raise ValueError(f"word class {name} is not defined in words.yaml")
    return words
