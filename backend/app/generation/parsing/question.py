"""The result of parsing a question."""

from dataclasses import dataclass
from typing import Literal

Form = Literal[
    "action",
    "joint_action",
    "abstention",
    "alternatives",
    "options",
    "open_choice",
    "prediction",
    "duration",
    "outlook",
    "third_person",
    "state",
    "why",
    "goal",
    "worry",
    "feeling",
    "statement",
    "noun_phrase",
    "inquiry",
    "fallback",
]


@dataclass(frozen=True)
class ParsedQuestion:
    """A question's form and the user's words that fill the form's templates in data/forms.

    `first` and `second` are the two sides of `span` for `alternatives` and `options`.
    `context` is background that names the subject when `span` does not. It ends with a full stop,
    or with a comma when it is a condition.
    """

    form: Form
    span: str
    first: str = ""
    second: str = ""
    context: str = ""
