"""Rewrites first-person text in the second person."""

import re

_SECOND_PERSON_FORMS = {
    "i": "you",
    "i’m": "you’re",
    "i’ve": "you’ve",
    "i’ll": "you’ll",
    "i’d": "you’d",
    "me": "you",
    "my": "your",
    "mine": "yours",
    "myself": "yourself",
    "we": "you",
    "we’re": "you’re",
    "we’ve": "you’ve",
    "we’ll": "you’ll",
    "we’d": "you’d",
    "us": "you",
    "our": "your",
    "ours": "yours",
    "ourselves": "yourselves",
    "am": "are",
}
_PAST_FORMS = {"was": "were", "wasn’t": "weren’t"}
_ADVERBS = frozenset({"really", "just", "never", "always", "still", "ever", "actually", "once", "also"})
# After these words, "mine", "us" and "am" are nouns or parts of a time.
_NOUN_MARKERS = frozenset({"a", "the", "gold", "coal"})
# "Sam and I" at the start of a clause becomes "you and Sam".
_NAMED_PAIR = re.compile(r"^((?:whether |how |why |when |what )?)((?:my \w+|[A-Z]\w+)) and I\b(?!’)")
_QUOTATION_OR_WORD = re.compile(r"“[^“”]*”|[\w’-]+")


def shift_to_second_person(text: str) -> str:
    """Return `text` with first-person words replaced. Quotations and abbreviations are kept."""
    previous_word = ""

    def replace_word(match: re.Match[str]) -> str:
        nonlocal previous_word
        replacement = _get_second_person_form(match.group(), previous_word)
        if match.group() not in _ADVERBS:
            previous_word = match.group().lower()
        return replacement

    return _QUOTATION_OR_WORD.sub(replace_word, _NAMED_PAIR.sub(r"\1I and \2", text))


def _get_second_person_form(word: str, previous_word: str) -> str:
    is_abbreviation = len(word) > 1 and word.isupper()
    is_time_suffix = word == "am" and previous_word.isdigit()
    if is_abbreviation or is_time_suffix or previous_word in _NOUN_MARKERS:
        return word
    if previous_word == "i" and word in _PAST_FORMS:
        return _PAST_FORMS[word]
    return _SECOND_PERSON_FORMS.get(word.lower(), word)
