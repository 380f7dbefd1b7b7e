"""Chooses template variants and fills them with the user's words."""

from collections.abc import Sequence
from random import Random

from app.generation.parsing.pronouns import shift_to_second_person
from app.generation.parsing.question import ParsedQuestion

_SENTENCE_ENDINGS = (".", "?", "!", "…", "。", "？", "؟")  # noqa: RUF001


class VariantSelector:
    """Picks variants at random, avoiding those already picked and those in `previous_text`."""

    def __init__(self, random_source: Random, previous_text: str) -> None:
        self._random_source = random_source
        self._previous_text = previous_text.lower()
        self._used_variants: set[str] = set()

    def select_text(self, variants: Sequence[str], **arguments: object) -> str:
        """Return one of `variants`, formatted with `arguments`."""
        candidates = [variant for variant in variants if variant not in self._used_variants] or variants
        if self._previous_text:
            candidates = [
                variant
                for variant in candidates
                if variant.format_map(arguments).lower() not in self._previous_text
            ] or candidates
        selected = self._random_source.choice(candidates)
        self._used_variants.add(selected)
        return selected.format_map(arguments)


def get_first_person_arguments(question: ParsedQuestion) -> dict[str, str]:
    """Return the format arguments for a first-person template."""
    return {"span": question.span, "first": question.first, "second": question.second}


def get_second_person_arguments(question: ParsedQuestion) -> dict[str, str]:
    """Return the format arguments for a second-person template."""
    return {name: shift_to_second_person(text) for name, text in get_first_person_arguments(question).items()}


def quote_text(text: str, max_length: int) -> str:
    """Return `text` as a quoted sentence, truncated at a word to about `max_length` characters."""
    if len(text) > max_length:
        text = text[:max_length].rsplit(" ", 1)[0].rstrip(".,;:") + "…"
    if not text.endswith(_SENTENCE_ENDINGS):
        text += "."
    return "“" + capitalise_first(text).replace("“", "‘").replace("”", "’") + "”"


def capitalise_first(text: str) -> str:
    """Return `text` with its first character in upper case and the rest unchanged."""
    return text[:1].upper() + text[1:]


def lowercase_first(text: str) -> str:
    """Return `text` with its first character in lower case and the rest unchanged."""
    return text[:1].lower() + text[1:]
