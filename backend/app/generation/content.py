"""Loads and validates the data files."""

from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated, TypeVar

import yaml
from pydantic import TypeAdapter, ValidationError

from app.generation.casting import HEXAGRAM_COUNT, Topic
from app.generation.hexagram_content import HexagramContent
from app.generation.parsing.grammar import Grammar, VocabularyData, build_vocabulary
from app.generation.parsing.lexicon import load_lexicon
from app.generation.parsing.parser import QuestionParser
from app.generation.parsing.question import Form
from app.generation.parsing.recovery import build_template_index
from app.generation.schema import require_keys
from app.generation.sensitivity.cue_content import CATEGORIES, CueData, WordData
from app.generation.sensitivity.scoring import CueScorer
from app.generation.template_content import (
    FormTemplates,
    InterpretationTemplates,
    SupportTemplates,
    TopicTemplates,
)

DataT = TypeVar("DataT")

DATA_DIRECTORY = Path(__file__).parent / "data"

_FORMS_SCHEMA: TypeAdapter[dict[Form, FormTemplates]] = TypeAdapter(
    Annotated[dict[Form, FormTemplates], require_keys(Form)]
)
_TOPICS_SCHEMA: TypeAdapter[dict[Topic, TopicTemplates]] = TypeAdapter(
    Annotated[dict[Topic, TopicTemplates], require_keys(Topic)]
)


@dataclass(frozen=True)
class GenerationContent:
    """All authored text and compiled rules. It is never modified, so requests can share it."""

    hexagrams: Mapping[int, HexagramContent]
    interpretation: InterpretationTemplates
    forms: Mapping[Form, FormTemplates]
    topics: Mapping[Topic, TopicTemplates]
    support: SupportTemplates
    cue_scorer: CueScorer
    parser: QuestionParser


def load_content(data_directory: Path = DATA_DIRECTORY) -> GenerationContent:
    """Read the data files and the lexicon. Raise ValueError, naming the file, if one is invalid."""
    load_lexicon()
    forms = _load_forms(data_directory / "forms")
    topics = _load_file(data_directory / "topics.yaml", _TOPICS_SCHEMA)
    support = _load_file(data_directory / "support.yaml", TypeAdapter(SupportTemplates))
    vocabulary_data = _load_file(data_directory / "vocabulary.yaml", TypeAdapter(VocabularyData))
    return GenerationContent(
        hexagrams=_load_hexagrams(data_directory / "hexagrams"),
        interpretation=_load_file(
            data_directory / "interpretation.yaml", TypeAdapter(InterpretationTemplates)
        ),
        forms=forms,
        topics=topics,
        support=support,
        cue_scorer=_load_cue_scorer(data_directory / "sensitivity"),
        parser=QuestionParser(
            vocabulary=build_vocabulary(vocabulary_data),
            grammar=_load_file(data_directory / "grammar.yaml", TypeAdapter(Grammar)),
            template_index=build_template_index(
                forms, topics.values(), [*support.advisories.values(), support.distress]
            ),
        ),
    )


def _load_file(path: Path, schema: TypeAdapter[DataT]) -> DataT:
    try:
        return schema.validate_python(yaml.load(path.read_text(encoding="utf-8"), Loader=yaml.CSafeLoader))
    except (ValidationError, yaml.YAMLError) as error:
        raise ValueError(f"invalid data file {path.name}: {error}") from error


def _load_forms(directory: Path) -> dict[Form, FormTemplates]:
    schema = TypeAdapter(dict[str, FormTemplates])
    forms: dict[str, FormTemplates] = {}
    for path in sorted(directory.glob("*.yaml")):
        forms |= _load_file(path, schema)
    return _FORMS_SCHEMA.validate_python(forms)


def _load_hexagrams(directory: Path) -> dict[int, HexagramContent]:
    schema = TypeAdapter(HexagramContent)
    hexagrams = {}
    for number in range(1, HEXAGRAM_COUNT + 1):
        path = directory / f"{number:02d}.yaml"
        hexagram = _load_file(path, schema)
        if hexagram.number != number:
            raise ValueError(f"invalid data file {path.name}: number must be {number}, got {hexagram.number}")
        hexagrams[number] = hexagram
    return hexagrams


def _load_cue_scorer(directory: Path) -> CueScorer:
    schema = TypeAdapter(CueData)
    cue_data = {
        category: [_load_file(path, schema) for path in sorted((directory / category).glob("*.yaml"))]
        for category in CATEGORIES
    }
    return CueScorer(_load_file(directory / "words.yaml", TypeAdapter(WordData)), cue_data)
