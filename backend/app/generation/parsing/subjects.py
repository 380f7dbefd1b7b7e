"""Finds where the subject of an inverted question ends and its predicate starts."""

from app.generation.parsing.tokens import (
    AUXILIARY_TAGS,
    PERSONAL_PRONOUNS,
    Token,
    Tokens,
    get_token,
    skip_adverbs,
)

_MAX_SUBJECT_WORDS = 10


def find_predicate_index(auxiliary: Token, tokens: Tokens, *, needs_verb: bool = False) -> int | None:
    """Return the index at which the predicate starts in `tokens`, the words after `auxiliary`.

    With `needs_verb`, a form of "be" takes only a participle as its predicate, because the
    question word is its complement otherwise ("Where is my lost ring?").
    """
    if _has_pronoun_subject(auxiliary, tokens):
        return 2 if get_token(tokens, 1).word in ("all", "both", "else") else 1
    end_index = min(len(tokens), _MAX_SUBJECT_WORDS + 1)
    indices = [index for index in range(1, end_index) if _can_end_subject(tokens, index - 1)]
    if auxiliary.has_tag("do", "modal"):
        return _find_verb_index(tokens, indices)
    if auxiliary.has_tag("have"):
        return next((index for index in indices if is_participle(_get_head(tokens, index))), None)
    if needs_verb:
        return _find_participle_index(tokens, indices)
    return _find_complement_index(tokens, indices)


def _get_head(tokens: Tokens, index: int) -> Token:
    return get_token(tokens, skip_adverbs(tokens, index))


def is_participle(token: Token) -> bool:
    """Return whether `token` can be a past participle."""
    return token.has_tag("past") or token.word in ("been", "come", "become", "run", "put", "let", "had")


def _has_pronoun_subject(auxiliary: Token, tokens: Tokens) -> bool:
    first, second = get_token(tokens, 0), get_token(tokens, 1)
    if not first.has_tag("pronoun") or second.word == "and" or second.word in PERSONAL_PRONOUNS:
        return False
    if not first.has_tag("determiner") or second.has_tag("function") or len(tokens) <= 2:
        return True
    # "This" is the subject of "Is this right for me?" and a determiner in "Is this job right?".
    if auxiliary.has_tag("be"):
        return second.has_tag("predicative", "gerund") and not get_token(tokens, 2).has_tag("noun", "gerund")
    return second.has_tag("common_verb") and not _get_head(tokens, 2).has_tag("common_verb")


def _can_end_subject(tokens: Tokens, index: int) -> bool:
    """Return whether the word at `index` can be the last word of a noun phrase."""
    token, previous = tokens[index], get_token(tokens, index - 1)
    if previous.has_tag("gerund") and (token.has_tag("object") or token.word == "no"):
        return True
    if token.has_tag("preposition"):
        # Only a relative clause ends with one: "the job I applied for".
        is_stranded = previous.has_tag("past", "gerund") or (
            token.word == "to" and _is_verbal_complement(tokens, index + 1)
        )
        return is_stranded and any(item.has_tag("pronoun") for item in tokens[1:index])
    if token.has_tag("pronoun") and previous.has_tag("noun", "determiner", "wh", "pronoun"):
        return False
    is_adjective = token.has_tag("adjective", "past") and not token.has_tag("noun", "person")
    is_superlative = token.word.endswith("est") and get_token(tokens, index + 1).has_tag("gerund")
    if is_adjective and not is_superlative and (index == 0 or previous.has_tag("determiner", "adverb")):
        return False
    return not token.has_tag("determiner", "conjunction", "adverb", "wh", *AUXILIARY_TAGS)


def _find_verb_index(tokens: Tokens, indices: list[int]) -> int | None:
    """Return the index of "look like", or else of the first verb that is not part of a compound noun."""
    verb_indices = [index for index in indices if _get_head(tokens, index).has_tag("verb")]
    for index in verb_indices:
        if tokens[index].word == "look" and get_token(tokens, index + 1).word == "like":
            return index
    return next((index for index in verb_indices if not _is_compound_noun(tokens, index, verb_indices)), None)


def _is_compound_noun(tokens: Tokens, index: int, verb_indices: list[int]) -> bool:
    """Return whether the word at `index` is a noun here, as "interview" is in "job interview go"."""
    token, following = tokens[index], _get_head(tokens, index + 1)
    if not token.has_tag("noun"):
        return False
    if (token.word, following.word) == ("love", "life"):
        return True
    if token.has_tag("common_verb"):
        return following.has_tag("common_verb") and (
            token.has_tag("count_noun") or not following.has_tag("noun")
        )
    if token.has_tag("count_noun", "owned_noun", "person", "time") and index + 1 in verb_indices:
        return True
    return not following.has_tag("determiner", "object") and any(
        _get_head(tokens, verb_index).has_tag("common_verb")
        for verb_index in verb_indices
        if verb_index > index
    )


def _is_verbal_complement(tokens: Tokens, index: int) -> bool:
    head = _get_head(tokens, index)
    return head.word in ("able", "unable", "likely") or (
        head.has_tag("gerund", "past") and not head.has_tag("count_noun", "verb")
    )


def _find_participle_index(tokens: Tokens, indices: list[int]) -> int | None:
    """Return the index of a participle or a final preposition that is outside any relative clause."""
    for index in indices:
        token = tokens[index]
        if token.word == "to" or token.has_tag("pronoun", "wh"):
            return None
        is_final_preposition = index == len(tokens) - 1 and (
            token.has_tag("preposition") or token.word == "like"
        )
        if is_final_preposition or _is_verbal_complement(tokens, index):
            return index
    return None


def _find_complement_index(tokens: Tokens, indices: list[int]) -> int | None:
    """Return the start of what follows "be", preferring unambiguous words to ambiguous ones."""
    strong_indices = [index for index in indices if _is_strong_complement(tokens, index)]
    unambiguous_indices = [index for index in strong_indices if not _may_start_object(tokens, index)]
    weak_indices = [index for index in indices if _is_weak_complement(tokens[index])]
    return next(iter(unambiguous_indices or strong_indices or weak_indices), None)


def _is_strong_complement(tokens: Tokens, index: int) -> bool:
    token, following = tokens[index], get_token(tokens, index + 1)
    is_adjective = token.has_tag("predicative") or (
        token.has_tag("adjective") and not token.has_tag("noun") and not following.has_tag("noun")
    )
    if is_adjective or token.has_tag("adverb") or _is_verbal_complement(tokens, index):
        return True
    return token.has_tag("determiner") and token.has_tag("function") and not following.has_tag("time")


def _may_start_object(tokens: Tokens, index: int) -> bool:
    """Return whether `index` may start an object inside the subject, as in "who runs my choir"."""
    opener = get_token(tokens, index - 2)
    follows_relative_verb = opener.word in PERSONAL_PRONOUNS or opener.has_tag("wh")
    follows_gerund = index == 1 and tokens[0].has_tag("gerund")
    return tokens[index].has_tag("determiner") and (follows_relative_verb or follows_gerund)


def _is_weak_complement(token: Token) -> bool:
    return token.has_tag("adjective", "preposition") and token.word != "of"
