"""English word forms. This is the only module that imports lemminflect."""

from functools import lru_cache
from typing import Literal

import lemminflect

LexicalTag = Literal["noun", "plural", "adjective", "verb", "gerund", "past", "present", "known"]
Tense = Literal["VBZ", "VBD"]

_CACHE_SIZE = 10_000


@lru_cache(maxsize=_CACHE_SIZE)
def get_lexical_tags(word: str) -> frozenset[LexicalTag]:
    """Return every class that the lower-case `word` can belong to. `verb` is the base form."""
    lemmas: dict[str, tuple[str, ...]] = lemminflect.getAllLemmas(word)
    tags: set[LexicalTag] = {"known"} if lemmas else set()
    if "NOUN" in lemmas:
        tags.add("noun")
        if word not in lemmas["NOUN"]:
            tags.add("plural")
    if "ADJ" in lemmas:
        tags.add("adjective")
    tags.update(_classify_verb_form(word, lemma) for lemma in lemmas.get("VERB", ()) if "-" not in lemma)
    return frozenset(tags)


@lru_cache(maxsize=_CACHE_SIZE)
def get_inflections(word: str) -> frozenset[str]:
    """Return `word` and, if it is the base form of a noun or a verb, its plural and its tenses."""
    forms_by_tag: dict[str, tuple[str, ...]] = lemminflect.getAllInflections(word)
    return frozenset({word}).union(
        *(forms for tag, forms in forms_by_tag.items() if tag.startswith(("N", "V")))
    )


def inflect_verb(verb: str, tense: Tense) -> str:
    """Return the third-person present (VBZ) or the simple past (VBD) of the base form `verb`."""
    inflections: tuple[str, ...] = lemminflect.getInflection(verb, tense)
    # The longest regular form is the British one ("cancelled"), and "lied" rather than "lay".
    regular_forms = [form for form in inflections if form.endswith("ed")]
    return max(regular_forms, key=len) if regular_forms else next(iter(inflections), verb)


def load_lexicon() -> None:
    """Make lemminflect read its tables, which takes about 0.4 s on first use."""
    get_lexical_tags("think")
    inflect_verb("think", "VBZ")
    inflect_verb("unfriend", "VBD")


def _classify_verb_form(word: str, lemma: str) -> LexicalTag:
    if word == lemma:
        return "verb"
    if word.endswith("ing"):
        return "gerund"
    return "present" if word.endswith("s") else "past"
