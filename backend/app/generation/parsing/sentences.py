"""Splits normalised text into segments that each hold one statement or one question."""

import re
from typing import NamedTuple

from app.generation.parsing.grammar import Grammar, Vocabulary
from app.generation.parsing.tokens import (
    AUXILIARY_TAGS,
    PERSONAL_PRONOUNS,
    Token,
    Tokens,
    get_token,
    join_tokens,
    tokenise_text,
)

_SENTENCE_END = re.compile(
    r"(?<!\b(?:mr|ms|dr|st|vs))(?<!\bmrs)(?<!\b\w\.\w)[.?;:]+(?: |$)(?![^“”]{0,80}”)", re.IGNORECASE
)
_INDIRECT_QUESTION = re.compile(
    r"(?:I (?:don’t know|can’t decide|wonder)|I’m (?:not sure|wondering)) (?:if|whether|how|what)\b"
)
_MAX_WH_PHRASE_WORDS = 3
_ALTERNATIVE_OPENERS = frozenset({"should i", "do i", "shall i", "should we", "do we"})


class Segment(NamedTuple):
    """A statement or a question, without filler words or closing punctuation."""

    tokens: Tokens
    is_question: bool
    is_condition: bool

    @property
    def text(self) -> str:
        """Return the segment's words."""
        return join_tokens(self.tokens)


def split_segments(vocabulary: Vocabulary, grammar: Grammar, text: str) -> list[Segment]:
    """Split `text` at sentence ends, and wherever a question starts or ends within a sentence."""
    segments = []
    for sentence in _SENTENCE_END.split(text):
        sentence_tokens = tokenise_text(vocabulary, _normalise_sentence(vocabulary, grammar, sentence))
        for part in _split_sentence(sentence_tokens):
            tokens = tokenise_text(vocabulary, _remove_fillers(grammar, join_tokens(part)))
            if tokens:
                is_question = _starts_question(tokens)
                is_condition = not is_question and tokens[0].has_tag("subordinator", "preposition")
                segments.append(Segment(tokens, is_question, is_condition))
    return segments


def _remove_fillers(grammar: Grammar, text: str) -> str:
    return grammar.trailing_filler.sub("", grammar.leading_filler.sub("", text)).strip(" ,")


def _normalise_sentence(vocabulary: Vocabulary, grammar: Grammar, sentence: str) -> str:
    """Remove fillers and the capitals that do not mark a name, so that the rest mark names."""
    sentence = _remove_fillers(grammar, sentence)
    words = sentence.split()
    for index, token in enumerate(tokenise_text(vocabulary, sentence.lower())):
        is_opening_word = index == 0 and _is_dictionary_word(token) and words[0][1:] == token.text[1:]
        is_upper_case = (
            token.has_tag("function") and words[index].isupper() and token.word not in ("us", "it")
        )
        if (is_opening_word or (is_upper_case and len(token.word) > 1)) and not _is_first_person(token):
            words[index] = token.text
    return " ".join(words)


def _is_dictionary_word(token: Token) -> bool:
    return token.has_tag("known") and not token.has_tag("given_name")


def _is_first_person(token: Token) -> bool:
    return token.word == "i" or token.word.startswith("i’")


def _starts_question(tokens: Tokens) -> bool:
    first, second = get_token(tokens, 0), get_token(tokens, 1)
    if first.has_tag("wh"):
        return not (first.word == "when" and second.has_tag("pronoun", "determiner"))
    return first.has_tag(*AUXILIARY_TAGS) and second.word not in ("to", "been", "know", "decide", "stop")


def _split_sentence(tokens: Tokens) -> list[Tokens]:
    parts = []
    start = 0
    for index in range(1, len(tokens)):
        if _is_boundary(tokens[start:index], tokens[index:]):
            parts.append(tokens[start:index])
            start = index
    return [*parts, tokens[start:]]


def _is_boundary(before: Tokens, after: Tokens) -> bool:
    previous = before[-1]
    if not after[0].has_tag("wh", "pronoun", *AUXILIARY_TAGS):
        is_bare_choice = after[0].has_tag("common_verb") and any(token.word == "or" for token in after[1:4])
        return is_bare_choice and previous.text.endswith(",") and not _starts_question(before)
    if previous.has_tag("conjunction") and _INDIRECT_QUESTION.match(join_tokens(after[:5])):
        return True
    follows_question = _starts_question(before)
    if previous.word == "or":
        is_alternative = join_tokens(after[:2]).lower() in _ALTERNATIVE_OPENERS
        is_choice = join_tokens(before[:2]).lower() in _ALTERNATIVE_OPENERS
        return _is_inverted(after) and not (is_alternative and is_choice)
    if previous.text.endswith(","):
        return _is_inverted(after) or (follows_question and after[0].has_tag("pronoun"))
    if previous.has_tag("conjunction"):
        has_own_subject = after[0].has_tag("wh") or get_token(after, 1).has_tag("pronoun")
        return has_own_subject and _is_inverted(after) and not _is_verb_with_object(after)
    return not follows_question and _starts_unpunctuated_question(before, after)


def _is_verb_with_object(tokens: Tokens) -> bool:
    """Return whether `tokens` start like "do it" or "have this", and unlike "do I"."""
    return (
        tokens[0].word in ("do", "did", "have", "had") and get_token(tokens, 1).word not in PERSONAL_PRONOUNS
    )


def _starts_unpunctuated_question(before: Tokens, after: Tokens) -> bool:
    if any(token.has_tag("wh") for token in before[-_MAX_WH_PHRASE_WORDS:]):
        return False
    auxiliary_index = 1 if after[0].has_tag("wh") else 0
    auxiliary, subject = get_token(after, auxiliary_index), get_token(after, auxiliary_index + 1)
    if auxiliary_index == 0 and auxiliary.word in ("is", "was", "had", "did"):
        # "The trouble is I care" is a statement, and "is he angry" is a question.
        return subject.word in ("he", "she") and not get_token(after, 2).has_tag("present", *AUXILIARY_TAGS)
    return auxiliary.has_tag(*AUXILIARY_TAGS) and subject.word in PERSONAL_PRONOUNS


def _is_inverted(tokens: Tokens) -> bool:
    """Return whether `tokens` start like a direct question."""
    if tokens[0].has_tag("wh"):
        if tokens[0].word in ("who", "which") and not get_token(tokens, 2).has_tag("pronoun"):
            return False
        if tokens[0].word == "what" and get_token(tokens, 1).has_tag("present"):
            return True
        for token in tokens[1 : _MAX_WH_PHRASE_WORDS + 1]:
            if token.has_tag("pronoun", "determiner", *AUXILIARY_TAGS):
                return token.has_tag(*AUXILIARY_TAGS)
        return len(tokens) <= _MAX_WH_PHRASE_WORDS
    has_subject = get_token(tokens, 1).has_tag("pronoun", "determiner", "name")
    return tokens[0].has_tag(*AUXILIARY_TAGS) and has_subject and not _is_verb_with_object(tokens)
