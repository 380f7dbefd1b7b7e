"""Checks that a span has the grammatical shape which its form's templates need."""

from collections.abc import Callable

from app.generation.parsing.grammar import Shape
from app.generation.parsing.tokens import AUXILIARY_TAGS, Token, Tokens, get_token, skip_adverbs

_MAX_SUBJECT_WORDS = 7
_MAX_FRAGMENT_WORDS = 14
_FIRST_PERSON_WORDS = frozenset({"i", "me", "my", "us", "we", "i’m"})
_PARTICLES = frozenset({"up", "down", "out", "off", "back", "away"})
_UNCHANGED_PAST_FORMS = frozenset({"read", "put", "cut", "quit", "let", "set", "hurt", "split", "shut"})
_PAST_AUXILIARIES = frozenset({"was", "wasn’t", "did", "didn’t", "had", "hadn’t", "haven’t"})
_FUTURE_AUXILIARIES = frozenset({"will", "won’t", "might", "may", "shall"})


def has_shape(tokens: Tokens, shape: Shape) -> bool:
    """Return whether the non-empty `tokens` have `shape`."""
    return _SHAPE_CHECKS[shape](tokens)


def _is_verb_phrase(tokens: Tokens) -> bool:
    """Return whether `tokens` can follow "to". A word that is not in the lexicon counts as a verb."""
    verb = get_token(tokens, skip_adverbs(tokens))
    is_unknown = verb.word.isalpha() and not verb.has_tag("known", "name", "gerund")
    return get_token(tokens, 0).word != "not" and (verb.has_tag("verb") or is_unknown)


def is_imperative(tokens: Tokens) -> bool:
    """Return whether `tokens` are a verb phrase even without preceding context."""
    verb_index = skip_adverbs(tokens)
    verb, following = get_token(tokens, verb_index), get_token(tokens, verb_index + 1)
    if not verb.has_tag("verb") or not _is_verb_phrase(tokens) or following.has_tag(*AUXILIARY_TAGS):
        return False
    if following.has_tag("determiner", "object") and not get_token(tokens, verb_index + 2).has_tag("time"):
        return True
    if verb.has_tag("mental", "owned_noun"):
        return False
    if following.word in _PARTICLES:
        return True
    return verb.has_tag("common_verb") or not verb.has_tag("noun", "adjective")


def _is_wish(tokens: Tokens) -> bool:
    return _is_verb_phrase(tokens) and not any(token.has_tag("adverse") for token in tokens[:3])


def _is_subject_pronoun(token: Token) -> bool:
    return token.has_tag("pronoun") and not token.has_tag("determiner", "object")


def _has_time_clause(tokens: Tokens) -> bool:
    return any(token.word in ("when", "whenever") for token in tokens)


def _find_finite_index(tokens: Tokens) -> int | None:
    """Return the index of the main verb if `tokens` start with a subject."""
    first = get_token(tokens, 0)
    if first.has_tag("pronoun") and "’" in first.word:
        return 0
    if first.has_tag("function") and not first.has_tag("pronoun", "determiner", "object"):
        return None
    for index, token in enumerate(tokens[: _MAX_SUBJECT_WORDS + 1]):
        previous = get_token(tokens, index - 1)
        starts_relative_clause = _is_subject_pronoun(token)
        if index and (
            token.has_tag("wh", "subordinator") or (starts_relative_clause and previous.word != "and")
        ):
            return None
        if index and not previous.has_tag("determiner", "preposition") and _is_finite(tokens, index):
            return index
        if index == 1 and previous.has_tag("pronoun") and token.has_tag("present", *AUXILIARY_TAGS):
            return index
    return None


def _is_finite(tokens: Tokens, index: int) -> bool:
    token, following = tokens[index], get_token(tokens, index + 1)
    subject_end = next((item for item in reversed(tokens[:index]) if not item.has_tag("adverb")), token)
    if token.has_tag(*AUXILIARY_TAGS):
        return True
    if subject_end.has_tag("pronoun"):
        return token.has_tag("verb", "present", "past")
    if subject_end.has_tag("conjunction", "gerund") and not subject_end.has_tag("count_noun"):
        return False
    if token.has_tag("present", "past") and not token.has_tag("noun"):
        return True
    is_past = token.has_tag("past") or (token.word in _UNCHANGED_PAST_FORMS and subject_end.has_tag("person"))
    agrees = is_past or token.has_tag("present") or (token.has_tag("verb") and subject_end.has_tag("plural"))
    has_complement = following.has_tag("determiner", "object", "pronoun", "gerund", "adverb", "adjective")
    return agrees and (has_complement or following.word in ("to", "all") or subject_end.has_tag("person"))


def _is_clause(tokens: Tokens) -> bool:
    return _find_finite_index(tokens) is not None


def _is_habit(tokens: Tokens) -> bool:
    """Return whether the predicate `tokens` is in the present tense and can follow "when I"."""
    verb_index = skip_adverbs(tokens)
    verb = get_token(tokens, verb_index)
    is_perfect = verb.word == "have" and get_token(tokens, skip_adverbs(tokens, verb_index + 1)).has_tag(
        "past"
    )
    is_present = verb.has_tag("verb") or verb.word in ("am", "don’t", "can", "can’t")
    return is_present and not (is_perfect or _has_time_clause(tokens))


def _is_emotion(tokens: Tokens) -> bool:
    """Return whether `tokens` are a present-tense statement of the asker's own feeling."""
    if tokens[0].word == "i’m":
        is_present = not _has_time_clause(tokens)
    else:
        is_present = tokens[0].word == "i" and _is_habit(tokens[1:])
    has_start_date = any(token.word == "since" for token in tokens)
    return is_present and not has_start_date and any(token.has_tag("emotion") for token in tokens[1:5])


def _is_future(tokens: Tokens) -> bool:
    for index, token in enumerate(tokens):
        if index and token.has_tag("subordinator"):
            return False
        if token.word in _FUTURE_AUXILIARIES or token.word.endswith("’ll"):
            return True
        if token.word in ("going", "likely") and get_token(tokens, index + 1).word == "to":
            is_past = any(item.word in _PAST_AUXILIARIES for item in tokens[:index])
            return not is_past and _is_verb_phrase(tokens[index + 2 :])
    return False


def _is_about_other_mind(tokens: Tokens) -> bool:
    """Return whether the clause is about what another person thinks, or does towards the asker."""
    finite_index = _find_finite_index(tokens)
    if finite_index is None:
        return False
    subject = [tokens[0], *(token for token in tokens[1:finite_index] if not token.has_tag("adverb"))]
    predicate = tokens[finite_index:]
    if any(token.word in ("i", "me") or token.has_tag("preposition", "gerund") for token in subject):
        return False
    is_mental = any(token.has_tag("mental", "emotion") for token in predicate)
    involves_asker = any(token.word in _FIRST_PERSON_WORDS for token in predicate)
    is_about_suitability = any(token.word in ("right", "good", "one") for token in predicate)
    if subject[-1].word in ("he", "she") and not is_about_suitability and not _is_future(tokens):
        return True
    if subject[-1].word in ("anyone", "nobody", "everyone", "everybody", "people"):
        return is_mental
    if subject[-1].has_tag("person"):
        return is_mental or (involves_asker and not is_about_suitability)
    is_name = len(subject) == 1 and (subject[0].has_tag("name") or not subject[0].has_tag("known"))
    return is_name and (is_mental or (predicate[-1].word == "me" and not is_about_suitability))


def _is_noun_phrase(tokens: Tokens) -> bool:
    first = tokens[0]
    is_nominal = first.has_tag("determiner", "object") or not first.has_tag("function")
    return (is_nominal or first.word == "not") and not _is_clause(tokens)


def _takes_object(tokens: Tokens, index: int) -> bool:
    """Return whether the word at `index` is a finite verb with an object, as in "forgot my speech"."""
    token, following = tokens[index], get_token(tokens, index + 1)
    is_verb = token.has_tag("verb", "past", "present") and not token.text.endswith(",")
    is_time_phrase = get_token(tokens, index + 2).has_tag("time")
    return is_verb and following.has_tag("determiner", "object") and not is_time_phrase


def _is_fragment(tokens: Tokens) -> bool:
    """Return whether `tokens` are a noun phrase even without preceding context."""
    has_verb = any(
        token.has_tag("wh", *AUXILIARY_TAGS) or _takes_object(tokens, index)
        for index, token in enumerate(tokens)
    )
    has_subject = not tokens[0].has_tag("determiner") and any(map(_is_subject_pronoun, tokens))
    has_noun = any(token.has_tag("noun", "gerund", "time", "person", "object") for token in tokens)
    is_short = len(tokens) <= _MAX_FRAGMENT_WORDS
    return is_short and has_noun and not (has_verb or has_subject) and _is_noun_phrase(tokens)


_SHAPE_CHECKS: dict[Shape, Callable[[Tokens], bool]] = {
    "any": bool,
    "verb_phrase": _is_verb_phrase,
    "imperative": lambda tokens: len(tokens) > 1 and is_imperative(tokens),
    "wish": _is_wish,
    "clause": _is_clause,
    "habit": _is_habit,
    "emotion": _is_emotion,
    "future": _is_future,
    "other_mind": _is_about_other_mind,
    "noun_phrase": _is_noun_phrase,
    "fragment": _is_fragment,
}
