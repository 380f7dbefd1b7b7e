"""Schemas of the data files that hold templates shared by all hexagrams."""

from itertools import combinations
from typing import Annotated, Literal, get_args

from pydantic import Field, field_validator

from app.generation.casting import Topic
from app.generation.hexagram_content import Stance
from app.generation.results import AdvisoryKind, NoticeKind
from app.generation.schema import DataModel, Question, Sentence, WordSet, allow_placeholders, require_keys

LineRelation = Literal["first", "same", "opposed", "warning", "neutral"]
CrisisAudience = Literal["self", "abuse", "other_person", "harm_to_others"]

Variants = tuple[str, ...]
Sentences = Annotated[tuple[Sentence, ...], Field(min_length=2)]
HexagramTemplates = Annotated[Variants, allow_placeholders("number", "name")]
ImageTemplates = Annotated[Variants, allow_placeholders("image")]
ConnectorTemplates = Annotated[Variants, allow_placeholders("image", "count")]
ThemeTemplates = Annotated[
    Variants, allow_placeholders("first", "second", "first_position", "second_position")
]
SpanTemplates = Annotated[Variants, allow_placeholders("span", "first", "second")]
MatterTemplates = Annotated[Variants, allow_placeholders("matter")]


class Headings(DataModel):
    """Section headings, apart from those of single lines."""

    question: str
    situation: str
    unchanging: str
    combined_lines: str
    all_lines: str
    relating: str
    notice: str
    reflection: str
    support: str


class InterpretationTemplates(DataModel):
    """Contents of interpretation.yaml."""

    headings: Headings
    primary: HexagramTemplates
    unchanging: Sentences
    relating: HexagramTemplates
    plain_relating: str
    gentle_primary: Annotated[Variants, allow_placeholders("theme")]
    gentle_relating: Annotated[Variants, allow_placeholders("theme")]
    meanings: Annotated[Variants, allow_placeholders("meaning")]
    single_line: ImageTemplates
    restraining_line: ImageTemplates
    encouraging_line: ImageTemplates
    plain_line: str
    all_lines: ImageTemplates
    connectors: Annotated[dict[LineRelation, ConnectorTemplates], require_keys(LineRelation)]
    agreements: Annotated[dict[Stance, ThemeTemplates], require_keys(Stance)]
    contrasts: ThemeTemplates
    reconciliations: dict[str, Sentences]
    applications: Annotated[
        dict[Stance, Annotated[dict[Topic, Sentences], require_keys(Topic)]], require_keys(Stance)
    ]

    @field_validator("reconciliations")
    @classmethod
    def validate_stance_pairs(cls, reconciliations: dict[str, Sentences]) -> dict[str, Sentences]:
        """Require one key for each pair of different stances."""
        expected_keys = {"+".join(pair) for pair in combinations(sorted(get_args(Stance)), 2)}
        if set(reconciliations) != expected_keys:
            raise ValueError(f"reconciliations must have the keys {sorted(expected_keys)}")
        return reconciliations


class FormTemplates(DataModel):
    """One entry of a file in data/forms."""

    matter: str | None = None
    rewrites: tuple[SpanTemplates, SpanTemplates, SpanTemplates] | tuple[()]
    openings: SpanTemplates
    closings: Annotated[Variants, allow_placeholders("span", "first", "second", "reflection")]
    followups: SpanTemplates


class TopicTemplates(DataModel):
    """One entry of topics.yaml."""

    keywords: WordSet
    weak_keywords: WordSet = frozenset()
    fallbacks: tuple[SpanTemplates, SpanTemplates, SpanTemplates]
    suggestions: tuple[Question, ...] = Field(min_length=30)


class SensitiveTemplates(DataModel):
    """Text that replaces a form's templates for an advisory question or one that shows distress."""

    notice: str
    uses_gentle_images: bool = False
    rewrites: tuple[MatterTemplates, MatterTemplates, MatterTemplates]
    disclaimers: Sentences
    closings: Annotated[Variants, allow_placeholders()]
    followups: MatterTemplates
    support_followups: tuple[Question, ...] = Field(min_length=2)


class SupportTemplates(DataModel):
    """Contents of support.yaml."""

    crisis: Annotated[dict[CrisisAudience, str], require_keys(CrisisAudience)]
    matter_openings: MatterTemplates
    quoted_openings: SpanTemplates
    distress: SensitiveTemplates
    advisories: Annotated[dict[NoticeKind, SensitiveTemplates], require_keys(AdvisoryKind)]
