"""Values that the coach and the interpretation generator return."""

from dataclasses import dataclass
from typing import Literal

AdvisoryKind = Literal["medical", "legal", "financial"]
NoticeKind = Literal["crisis", AdvisoryKind]


@dataclass(frozen=True)
class Notice:
    """A support message (`crisis`) or a pointer to a qualified person (the other kinds)."""

    kind: NoticeKind
    message: str


@dataclass(frozen=True)
class CoachResult:
    """Questions to offer. `items` is empty when `notice.kind` is `crisis`."""

    items: list[str]
    notice: Notice | None


@dataclass(frozen=True)
class InterpretationResult:
    """Plain text in headed sections, or the support message when `notice.kind` is `crisis`."""

    text: str
    notice: Notice | None
