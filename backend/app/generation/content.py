"""Loads and validates the data files."""

from collections.abc import Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated, TypeVar

import yaml
from pydantic import TypeAdapter, ValidationError

from app.generation.casting import Topic
from app.generation.hexagram_content import HexagramContent
from app.generation.parsing.grammar import Grammar, VocabularyData, build_vocabulary
from app.generation.parsing.lexicon import load_lexicon
from app.generation.parsing.parser import QuestionParser
from app.generation.parsing.question import Form
from app.generation.parsing.recovery import build_template_index
from app.generation.schema import require_keys
from app.generation.sensitivity_content import (
    AdvisoryFamilyData,
    CrisisFamilyData,
    SensitivityRules,
    SharedSensitivityData,
    compile_sensitivity_rules,
)
from app.generation.template_content import (
    FormTemplates,
    InterpretationTemplates,
    SupportTemplates,
    TopicTemplates,
)

DataT = TypeVar("DataT")

DATA_DIRECTORY = Path(__file__).parent / "data"
HEXAGRAM_COUNT = 64

# In order of precedence: the first matching family selects the support message.
_CRISIS_FILE_NAMES = (
    "self_harm.yaml",
    "danger_to_others.yaml",
    "abuse.yaml",
    "keywords.yaml",
    "cues.yaml",
    "unexplained_words.yaml",
)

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
    sensitivity: SensitivityRules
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
        sensitivity=_load_sensitivity_rules(data_directory / "sensitivity"),
        parser=QuestionParser(
            vocabulary=build_vocabulary(vocabulary_data),
            grammar=_load_file(data_directory / "grammar.yaml", TypeAdapter(Grammar)),
            template_index=build_template_index(forms, topics.values(), support.advisories.values()),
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


def _load_sensitivity_rules(directory: Path) -> SensitivityRules:
    crisis_schema = TypeAdapter(dict[str, CrisisFamilyData])
    return compile_sensitivity_rules(
        _load_file(directory / "terms.yaml", TypeAdapter(SharedSensitivityData)),
        [
            data
            for name in _CRISIS_FILE_NAMES
            for data in _load_file(directory / name, crisis_schema).values()
        ],
        _load_file(directory / "advisory.yaml", TypeAdapter(dict[str, AdvisoryFamilyData])).values(),
    )
