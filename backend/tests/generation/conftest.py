import json
from pathlib import Path
from random import Random

import pytest

from app.generation import load_content

# The questions in these files are model-written and model-labelled, and were used to write the rules.
DATA_DIRECTORY = Path(__file__).parent / "data"


def read_lines(file_name):
    return (DATA_DIRECTORY / file_name).read_text(encoding="utf-8").splitlines()


@pytest.fixture(scope="session")
def content():
    return load_content()


@pytest.fixture
def random_source():
    return Random(0)


@pytest.fixture(scope="session")
def labelled_questions():
    return [json.loads(line) for line in read_lines("questions.jsonl")]


@pytest.fixture(scope="session")
def crisis_questions():
    return read_lines("self_harm_questions.txt") + read_lines("abuse_and_danger_questions.txt")


@pytest.fixture(scope="session")
def lookalike_questions():
    return read_lines("lookalike_questions.txt")


@pytest.fixture(scope="session")
def everyday_questions():
    return read_lines("everyday_questions.txt") + read_lines("everyday_feelings.txt")
