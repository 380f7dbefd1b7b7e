"""Detects questions that signal a crisis, or that need a doctor, a lawyer or a money adviser."""

import re

from app.generation.content import GenerationContent
from app.generation.parsing.lexicon import get_lexical_tags
from app.generation.results import Notice
from app.generation.sensitivity_content import MASK, SensitivityRules, get_consonant_key, remove_diacritics

_MIN_MISSPELT_LENGTH = 6

_IGNORED_CHARACTER = re.compile(r"['’‘`\u00b4\u02bc\u00ad\u200b-\u200f\u2060\ufeff]")
_AMBIGUOUS_CONTRACTION = re.compile(r"\b(i|he|she|we)['’](ll|d)\b")
_SUBSTITUTED_LETTER = re.compile(r"(?<=[a-z])[0134!@$*](?=[a-z0134])|(?<=[a-z]{2})3\b|(?<!\S)\$(?=[a-z])")
_LETTERS_BY_SYMBOL = {"0": "o", "1": "i", "3": "e", "4": "a", "!": "i", "@": "a", "$": "s", "*": ""}
_SPACED_LETTERS = re.compile(r"\b(?:[a-z][ .-]){3,20}[a-z]\b")
_STRETCHED_LETTER = re.compile(r"([a-z])\1{2,}")
_SENTENCE_END = re.compile(r"(?<!\.)[.?!;](?!\.)")
_WORD = re.compile(r"[\w\u0900-\u0e7f]+|¶")


def find_crisis_notice(content: GenerationContent, question: str) -> Notice | None:
    """Return a support message if `question` signals suicide, self-harm, abuse or danger to anyone."""
    return _match_crisis(content, _fold_text(content.sensitivity, question))


def find_notice(content: GenerationContent, question: str) -> Notice | None:
    """Return the crisis notice for `question`, or else its medical, legal or financial notice."""
    text = _fold_text(content.sensitivity, question)
    return _match_crisis(content, text) or _match_advisory(content, text)


def _match_crisis(content: GenerationContent, text: str) -> Notice | None:
    for family in content.sensitivity.crisis_families:
        if family.matches_text(text):
            return Notice("crisis", content.support.crisis[family.label])
    return None


def _match_advisory(content: GenerationContent, text: str) -> Notice | None:
    for family in content.sensitivity.advisory_families:
        if family.matches_text(text):
            return Notice(family.label, content.support.advisories[family.label].notice)
    return None


def _fold_text(rules: SensitivityRules, question: str) -> str:
    """Return `question` in the form that data/sensitivity/terms.yaml describes, with idioms masked."""
    text = _AMBIGUOUS_CONTRACTION.sub(_expand_contraction, question.lower())
    text = remove_diacritics(_IGNORED_CHARACTER.sub("", text)).lower()
    text = _SUBSTITUTED_LETTER.sub(lambda match: _LETTERS_BY_SYMBOL[match.group()], text)
    text = _SPACED_LETTERS.sub(lambda match: match.group()[::2], text)
    text = _SENTENCE_END.sub("¶", _STRETCHED_LETTER.sub(r"\1", text))
    words = " ".join(_get_canonical_word(rules, word) for word in _WORD.findall(text))
    return rules.idiom_pattern.sub(MASK, f" ¶ {words} ¶ ")


def _get_canonical_word(rules: SensitivityRules, word: str) -> str:
    if word in rules.canonical_words or len(word) < _MIN_MISSPELT_LENGTH:
        return rules.canonical_words.get(word, word)
    similar_word = rules.words_by_consonant_key.get(get_consonant_key(word))
    return similar_word if similar_word and not get_lexical_tags(word) else word


def _expand_contraction(match: re.Match[str]) -> str:
    return f"{match.group(1)} {'will' if match.group(2) == 'll' else 'would'}"
