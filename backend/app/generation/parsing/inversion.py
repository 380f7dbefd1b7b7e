"""Turns a direct question into an embedded one: "does he care" into "whether he cares"."""

from app.generation.parsing.lexicon import inflect_verb
from app.generation.parsing.subjects import find_predicate_index, is_participle
from app.generation.parsing.tokens import (
    AUXILIARY_TAGS,
    PERSONAL_PRONOUNS,
    Token,
    Tokens,
    get_token,
    join_tokens,
    skip_adverbs,
)

_MAX_WH_PHRASE_WORDS = 7
_SUBJECT_WH_WORDS = frozenset({"what", "who", "which", "whose"})
_IRREGULAR_POSITIVES = {"won’t": "will", "can’t": "can", "cannot": "can", "shan’t": "shall"}


def embed_question(tokens: Tokens) -> str | None:
    """Return `tokens` in statement order, or None for a question whose subject cannot be found.

    Text that is not a direct question is returned unchanged.
    """
    first = get_token(tokens, 0)
    if first.has_tag(*AUXILIARY_TAGS):
        # "Isn't it time?" and "Is it time?" both ask whether it is time.
        positive = _IRREGULAR_POSITIVES.get(first.word, first.word.removesuffix("n’t"))
        clause = _undo_inversion(first._replace(text=positive, word=positive), tokens[1:])
        return clause and f"whether {clause}"
    auxiliary_index = _find_auxiliary_index(tokens) if first.has_tag("wh") else None
    if auxiliary_index is None or _is_wh_subject(tokens, auxiliary_index):
        return join_tokens(tokens)
    return _embed_wh_question(
        tokens[:auxiliary_index], tokens[auxiliary_index], tokens[auxiliary_index + 1 :]
    )


def _find_auxiliary_index(tokens: Tokens) -> int | None:
    """Return the index of the auxiliary that directly follows the question phrase, if any."""
    second = get_token(tokens, 1)
    is_main_verb = second.has_tag("present", "past") and not get_token(tokens, 2).has_tag(*AUXILIARY_TAGS)
    if second.has_tag("determiner", "name") or (is_main_verb and get_token(tokens, 2).word != "of"):
        return None
    takes_noun = tokens[0].word in ("what", "which", "whose")
    if not (takes_noun or second.has_tag("function", "adjective") or second.word in ("else", "exactly")):
        return None
    for index, token in enumerate(tokens[: _MAX_WH_PHRASE_WORDS + 1]):
        if token.has_tag(*AUXILIARY_TAGS):
            return index
        if token.word == "to" or (token.has_tag("pronoun") and not tokens[index - 1].has_tag("preposition")):
            return None
    return None


def _is_wh_subject(tokens: Tokens, auxiliary_index: int) -> bool:
    """Return whether the question phrase is the subject, as in "What is holding me back?"."""
    auxiliary = tokens[auxiliary_index]
    head_index = skip_adverbs(tokens, auxiliary_index + 1)
    head, following = get_token(tokens, head_index), get_token(tokens, head_index + 1)
    if tokens[0].word not in _SUBJECT_WH_WORDS:
        return False
    if auxiliary.has_tag("have"):
        return is_participle(head) or not any(map(is_participle, tokens[head_index:]))
    if head.has_tag("pronoun", "determiner", "name"):
        return False
    if auxiliary.has_tag("do", "modal"):
        return head.has_tag("verb") and not (head.has_tag("noun") and following.has_tag("common_verb"))
    follows_adverb = head_index > auxiliary_index + 1
    return follows_adverb or head.has_tag("gerund", "past", "preposition", "adjective", "predicative")


def _embed_wh_question(wh_phrase: Tokens, auxiliary: Token, tokens: Tokens) -> str | None:
    wh_text = join_tokens(wh_phrase)
    clause = _undo_inversion(auxiliary, tokens, needs_verb=wh_text != "why")
    if clause:
        return f"{wh_text} {clause}"
    if not auxiliary.has_tag("be") or wh_text == "why" or not tokens:
        return None
    if wh_text == "what" or len(tokens) > _MAX_WH_PHRASE_WORDS:
        return f"about {join_tokens(tokens)}"
    return f"{wh_text} {join_tokens(tokens)} {auxiliary.word}"


def _undo_inversion(auxiliary: Token, tokens: Tokens, *, needs_verb: bool = False) -> str | None:
    predicate_index = find_predicate_index(auxiliary, tokens, needs_verb=needs_verb)
    if predicate_index is None:
        return None
    subject, predicate = join_tokens(tokens[:predicate_index]), tokens[predicate_index:]
    if tokens[predicate_index - 1].text.endswith(",") or not (predicate or needs_verb):
        return None
    if get_token(predicate, 0).word == "or" or _contains_inversion(predicate, auxiliary):
        return None
    if auxiliary.word in ("do", "does", "did") and predicate and predicate[0].word != "not":
        finite_predicate = _merge_do_support(auxiliary, predicate)
        return finite_predicate and f"{subject} {finite_predicate}"
    auxiliary_text = "am not" if (subject, auxiliary.word) == ("I", "aren’t") else auxiliary.word
    return f"{subject} {auxiliary_text} {join_tokens(predicate)}".strip()


def _contains_inversion(predicate: Tokens, auxiliary: Token) -> bool:
    """Return whether a second question runs on without punctuation: "will he call should I wait"."""
    return any(
        token.has_tag("modal")
        and token.word != auxiliary.word
        and get_token(predicate, index + 1).word in PERSONAL_PRONOUNS
        for index, token in enumerate(predicate)
    )


def _merge_do_support(auxiliary: Token, predicate: Tokens) -> str | None:
    """Move the tense of "do", "does" or "did" onto the main verb and any verb coordinated with it."""
    verb_index = skip_adverbs(predicate)
    if not get_token(predicate, verb_index).has_tag("verb"):
        return None
    if auxiliary.word == "do":
        return join_tokens(predicate)
    verb_indices = [verb_index]
    for index, token in enumerate(predicate):
        if token.word == "to" or token.word in PERSONAL_PRONOUNS or token.has_tag("subordinator", "wh"):
            break
        next_index = skip_adverbs(predicate, index + 1)
        if token.has_tag("conjunction") and get_token(predicate, next_index).has_tag("common_verb"):
            verb_indices.append(next_index)
    words = [token.text for token in predicate]
    for index in verb_indices:
        verb = predicate[index].word
        words[index] = words[index].replace(
            verb, inflect_verb(verb, "VBD" if auxiliary.word == "did" else "VBZ")
        )
    return " ".join(words)
