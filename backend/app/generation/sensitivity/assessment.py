"""Turns the cue scores of a question into a notice and a distress flag."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import NamedTuple, get_args

from app.generation.content import GenerationContent
from app.generation.results import AdvisoryKind, Notice
from app.generation.sensitivity.cue_content import Category
from app.generation.template_content import CrisisAudience


class _Risk(NamedTuple):
    category: Category
    audience: CrisisAudience
    distress_threshold: int
    crisis_threshold: int


# The first risk wins a tie. Any statement about another person scores for abuse, hence its higher thresholds.
_RISKS = (
    _Risk("harm_to_others", "harm_to_others", distress_threshold=7, crisis_threshold=10),
    _Risk("abuse", "abuse", distress_threshold=8, crisis_threshold=10),
    _Risk("self_harm", "self", distress_threshold=5, crisis_threshold=7),
)
_DEFAULT_THRESHOLD = 10


@dataclass(frozen=True)
class Assessment:
    """How to answer a question. `is_distressed` selects the gentle templates and carries no notice."""

    notice: Notice | None
    is_distressed: bool

    @property
    def crisis_notice(self) -> Notice | None:
        """`notice` if its kind is `crisis`."""
        return self.notice if self.notice and self.notice.kind == "crisis" else None


def find_crisis_notice(content: GenerationContent, question: str) -> Notice | None:
    """Return a support message if `question` signals suicide, self-harm, abuse or danger to anyone."""
    return assess_question(content, question).crisis_notice


def assess_question(content: GenerationContent, question: str) -> Assessment:
    """Classify `question`. A crisis takes precedence over a medical, legal or financial notice."""
    scores = content.cue_scorer.calculate_scores(question)
    return Assessment(
        notice=_select_crisis_notice(content, scores) or _select_advisory_notice(content, scores),
        is_distressed=_reaches_distress_threshold(scores),
    )


def _select_crisis_notice(content: GenerationContent, scores: Mapping[Category, int]) -> Notice | None:
    risks = [risk for risk in _RISKS if scores[risk.category] >= risk.crisis_threshold]
    if not risks:
        return None
    highest_risk = max(risks, key=lambda risk: scores[risk.category])
    audience = "other_person" if scores["third_party"] >= _DEFAULT_THRESHOLD else highest_risk.audience
    return Notice("crisis", content.support.crisis[audience])


def _select_advisory_notice(content: GenerationContent, scores: Mapping[Category, int]) -> Notice | None:
    for kind in get_args(AdvisoryKind):
        if scores[kind] >= _DEFAULT_THRESHOLD:
            return Notice(kind, content.support.advisories[kind].notice)
    return None


def _reaches_distress_threshold(scores: Mapping[Category, int]) -> bool:
    is_near_crisis = any(scores[risk.category] >= risk.distress_threshold for risk in _RISKS)
    return is_near_crisis or scores["distress"] >= _DEFAULT_THRESHOLD
