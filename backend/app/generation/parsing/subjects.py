"""Finds where the subject of an inverted question ends and its predicate starts."""

from collections.abc import Iterator

from app.generation.parsing.tokens import AUXILIARY_TAGS, Token, Tokens, get_token, skip_adverbs

_MAX_SUBJECT_WORDS = 10


def find_predicate_index(auxiliary: Token, tokens: Tokens, *, needs_verb: bool = False) -> int | None:
    """Return the index at which the predicate starts in `tokens`, the words after `auxiliary`.

    With `needs_verb`, a form of "be" takes only a participle as its predicate, because the
    question word is its complement otherwise ("Where is my lost ring?").
    """
    if _has_pronoun_subject(auxiliary, tokens):
        return 2 if get_token(tokens, 1).word in ("all", "both", "else") else 1
    indexes = list(_iterate_candidate_indexes(tokens))
    if auxiliary.has_tag("do", "modal"):
        return _find_verb_index(tokens, indexes)
    if auxiliary.has_tag("have"):
        return next((index for index in indexes if _is_participle(_get_head(tokens, index))), None)
    if needs_verb:
        return next((index for index in indexes if _is_verbal_complement(tokens, index)), None)
    return _find_complement_index(tokens, indexes)


def _get_head(tokens: Tokens, index: int) -> Token:
    return get_token(tokens, skip_adverbs(tokens, index))


def _is_participle(token: Token) -> bool:
    return token.has_tag("past") or token.word in ("been", "come", "become", "run", "put", "let", "had")


def _has_pronoun_subject(auxiliary: Token, tokens: Tokens) -> bool:
    first, second = get_token(tokens, 0), get_token(tokens, 1)
    if not first.has_tag("pronoun") or second.word == "and":
        return False
    if not first.has_tag("determiner") or second.has_tag("function") or len(tokens) <= 2:
        return True
    # "This" is the subject of "Is this right for me?" and a determiner in "Is this job right?".
    if auxiliary.has_tag("be"):
        return second.has_tag("predicative", "gerund") and not get_token(tokens, 2).has_tag("noun")
    return second.has_tag("common_verb") and not _get_head(tokens, 2).has_tag("common_verb")


def _iterate_candidate_indexes(tokens: Tokens) -> Iterator[int]:
    """Yield each index that follows a word which can end a noun phrase."""
    for index in range(1, min(len(tokens), _MAX_SUBJECT_WORDS + 1)):
        previous, earlier = tokens[index - 1], get_token(tokens, index - 2)
        is_relative_subject = previous.has_tag("pronoun") and earlier.has_tag("noun", "determiner", "wh")
        is_modifier = (
            earlier.has_tag("determiner")
            and previous.has_tag("adjective", "past")
            and not previous.has_tag("noun", "person")
        )
        is_open = previous.has_tag("determiner", "conjunction", "adverb", "wh", *AUXILIARY_TAGS)
        is_stranded = any(token.has_tag("pronoun") for token in tokens[max(1, index - 4) : index - 2])
        takes_object = previous.has_tag("preposition") and not (is_stranded and earlier.has_tag("past"))
        if not (is_open or is_modifier or takes_object or (is_relative_subject and earlier.word[-3:] != "ing")):
            yield index


def _find_verb_index(tokens: Tokens, indexes: list[int]) -> int | None:
    """Return the first verb that is not the noun of a compound, as in "job interview go"."""
    verb_indexes = [index for index in indexes if _get_head(tokens, index).has_tag("verb")]
    for index in verb_indexes:
        token, following = tokens[index], _get_head(tokens, index + 1)
        if not token.has_tag("noun"):
            return index
        if token.has_tag("common_verb"):
            is_compound = following.has_tag("common_verb") and (
                token.has_tag("count_noun") or not following.has_tag("noun")
            )
            is_compound = is_compound or (token.word, following.word) == ("love", "life")
        else:
            is_compound = not following.has_tag("determiner", "object") and any(
                _get_head(tokens, later).has_tag("common_verb") for later in verb_indexes if later > index
            )
        if not is_compound:
            return index
    return None


def _is_verbal_complement(tokens: Tokens, index: int) -> bool:
    head = _get_head(tokens, index)
    return head.has_tag("gerund", "past") and not head.has_tag("count_noun", "verb")


def _find_complement_index(tokens: Tokens, indexes: list[int]) -> int | None:
    """Return the start of what follows "be", preferring unambiguous words to ambiguous ones."""
    for index in indexes:
        token, following = tokens[index], get_token(tokens, index + 1)
        is_adjective = token.has_tag("predicative") or (
            token.has_tag("adjective") and not token.has_tag("noun") and not following.has_tag("noun")
        )
        if is_adjective or token.has_tag("adverb") or _is_verbal_complement(tokens, index):
            return index
        if token.has_tag("determiner") and token.has_tag("function") and not following.has_tag("time"):
            return index
    return next((index for index in indexes if _is_weak_complement(tokens[index])), None)


def _is_weak_complement(token: Token) -> bool:
    return token.has_tag("adjective", "preposition") and token.word != "of"
