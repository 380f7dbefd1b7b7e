import re
import shutil
from collections import Counter

import pytest

from app.generation import load_content
from app.generation.content import DATA_DIRECTORY
from app.generation.sensitivity.assessment import assess_question


def collect_strings(value):
    if isinstance(value, dict):
        return collect_strings(tuple(value.values()))
    if isinstance(value, tuple):
        return [text for item in value for text in collect_strings(item)]
    return [value] if isinstance(value, str) else []


def collect_texts(models):
    return collect_strings(tuple(model.model_dump() for model in models))


@pytest.fixture
def authored_questions(content):
    questions = [question for topic in content.topics.values() for question in topic.suggestions]
    for hexagram in content.hexagrams.values():
        questions += [hexagram.followups.insight, hexagram.followups.action]
        questions += [line.followup for line in hexagram.lines]
    return questions


def test_no_sentence_occurs_twice_in_the_hexagram_files(content):
    texts = [text for text in collect_texts(content.hexagrams.values()) if text.endswith((".", "?"))]

    counts = Counter(sentence for text in texts for sentence in re.split(r"(?<=[.?]) ", text))

    assert [sentence for sentence, count in counts.items() if count > 1] == []


def test_only_hexagrams_1_and_2_have_an_all_lines_text(content):
    assert [number for number, hexagram in content.hexagrams.items() if hexagram.all_lines] == [1, 2]


def test_templates_have_no_straight_quote_exclamation_mark_or_em_dash(content):
    models = [content.interpretation, content.support, *content.forms.values(), *content.topics.values()]

    assert [text for text in collect_texts(models) if re.search("['\"!—]", text)] == []


def test_no_offered_question_triggers_a_notice(content, authored_questions):
    assert [question for question in authored_questions if assess_question(content, question).notice] == []


@pytest.mark.parametrize(
    ("file_name", "original", "replacement", "expected_message"),
    [
        ("forms/choices.yaml", "if I {span}", "if I {subject}", "placeholder 'subject'"),
        ("hexagrams/05.yaml", "number: 5", "number: 6", "05.yaml: number must be 5, got 6"),
        ("hexagrams/05.yaml", "stance: hold", "stance: wait", "invalid data file 05.yaml"),
        ("sensitivity/abuse/violence.yaml", "<weapon>", "<tool>", "word class <tool> is not defined"),
    ],
)
def test_loading_rejects_an_invalid_file(tmp_path, file_name, original, replacement, expected_message):
    data_directory = shutil.copytree(DATA_DIRECTORY, tmp_path / "data")
    path = data_directory / file_name
    path.write_text(path.read_text(encoding="utf-8").replace(original, replacement), encoding="utf-8")

    with pytest.raises(ValueError, match=expected_message):
        load_content(data_directory)
