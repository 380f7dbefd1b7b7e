"""Splits a span at "or" into two sides that each fit a template alone."""

from app.generation.parsing.question import ParsedQuestion
from app.generation.parsing.shapes import is_imperative
from app.generation.parsing.tokens import Tokens, get_token, join_tokens

_MAX_OPTION_WORDS = 6


def parse_action(tokens: Tokens) -> ParsedQuestion:
    """Return the verb phrase `tokens` as one action, two alternatives or a wider choice."""
    sides = _split_sides(tokens)
    if len(sides) == 1:
        return ParsedQuestion("action", join_tokens(tokens))
    span = " or ".join(map(join_tokens, sides))
    second = _complete_second_action(sides[0], sides[1]) if _is_pair(sides) else None
    if second is None:
        return ParsedQuestion("open_choice", f"whether to {span}")
    return ParsedQuestion("alternatives", span, join_tokens(sides[0]), join_tokens(second))


def parse_noun_phrase(tokens: Tokens) -> ParsedQuestion:
    """Return the noun phrase `tokens` as one subject or two options."""
    sides = _split_sides(tokens)
    if _is_pair(sides) and all(len(side) <= _MAX_OPTION_WORDS for side in sides):
        first, second = map(_add_determiner, sides)
        return ParsedQuestion("options", f"{first} or {second}", first, second)
    return ParsedQuestion("noun_phrase", _add_determiner(tokens))


def _split_sides(tokens: Tokens) -> list[Tokens]:
    sides = []
    start = 0
    for index, token in enumerate(tokens):
        if token.word == "or" and get_token(tokens, index + 1).word not in ("two", "so", "three"):
            sides.append(tokens[start:index])
            start = index + 1
    return [*sides, tokens[start:]]


def _is_pair(sides: list[Tokens]) -> bool:
    return len(sides) == 2 and all(sides) and "," not in join_tokens(sides[0])


def _complete_second_action(first: Tokens, second: Tokens) -> Tokens | None:
    """Return `second` as a verb phrase, with the words of `first` that it elides: "move to Leeds or York"."""
    opener = second[0]
    if is_imperative(second) or (opener.has_tag("verb") and len(first) == 1):
        return second
    if opener.has_tag("name") and first[-1].has_tag("name"):
        shared_length = max(index + 1 for index, token in enumerate(first) if not token.has_tag("name"))
        return [*first[:shared_length], *second]
    if first[-1].word in ("now", "today") and second[-1].has_tag("time"):
        return [*first[:-1], *second]
    for tag in ("determiner", "preposition"):
        indices = [index for index, token in enumerate(first) if tag in token.tags]
        if tag in opener.tags and indices:
            return [*first[: indices[0]], *second]
    if len(first) == 2 and len(second) == 1 and not first[1].has_tag("function"):
        return [first[0], opener]
    return None


def _add_determiner(tokens: Tokens) -> str:
    """Return the noun phrase with "my" or "the" before a bare singular noun such as "new job"."""
    text = join_tokens(tokens)
    head_length = next(
        (index for index, token in enumerate(tokens) if token.has_tag("function", "time")), None
    )
    head_words = tokens[:head_length]
    if not head_words or any(token.has_tag("determiner") for token in head_words):
        return text
    if len(head_words) > 1 and head_words[0].has_tag("gerund") and not head_words[0].has_tag("count_noun"):
        return text
    if head_words[-1].has_tag("owned_noun") and head_words[0].word != "new":
        return f"my {text}"
    return f"the {text}" if head_words[-1].has_tag("count_noun", "owned_noun") else text
