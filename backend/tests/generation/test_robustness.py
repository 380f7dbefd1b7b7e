import re
from random import Random

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from app.generation import create_followups, interpret_cast, rephrase_question, suggest_questions

MAX_LENGTH = 500
# A call takes milliseconds. Only catastrophic backtracking can reach this limit, even on a busy machine.
STALL_TIMEOUT_MS = 5_000

SECTION_FORMAT = re.compile(r"(.+\n.+\n\n)+To reflect on\n.+(\n\nSomeone to talk to\n.+)?")

WORD_TEXT = (
    "should I we he my the this or and if not to do does is will why what how when about between be go "
    "tell job feel worried whether Sam going it’s can't so please lol die , ? . ; “ ” {span} { } \\1 %s 🙂"
)
words = st.sampled_from(WORD_TEXT.split())
word_sequences = st.lists(words, max_size=12).map(" ".join)
repeated_fragments = st.one_of(st.text(min_size=1, max_size=3), word_sequences.map("{} ".format)).map(
    lambda fragment: (fragment * MAX_LENGTH)[:MAX_LENGTH]
)
questions = st.one_of(st.text(max_size=MAX_LENGTH), word_sequences, repeated_fragments)
casts = st.lists(st.integers(6, 9), min_size=6, max_size=6)
property_settings = settings(deadline=STALL_TIMEOUT_MS, max_examples=300)


def assert_valid_items(result, expected_count):
    is_crisis = result.notice is not None and result.notice.kind == "crisis"
    assert len(set(result.items)) == len(result.items) == (0 if is_crisis else expected_count)
    assert all(len(item) <= MAX_LENGTH and item.endswith("?") for item in result.items)


@property_settings
@given(question=questions)
def test_suggest_returns_five_questions_for_any_text(content, question):
    assert_valid_items(suggest_questions(content, question, None, Random(0)), 5)


@property_settings
@given(question=questions, seed=st.integers())
def test_rephrase_returns_three_questions_for_any_text(content, question, seed):
    assert_valid_items(rephrase_question(content, question, None, Random(seed)), 3)


@property_settings
@given(question=questions, lines=st.none() | casts, seed=st.integers())
def test_followups_are_three_questions_for_any_text(content, question, lines, seed):
    assert_valid_items(create_followups(content, question, None, lines, Random(seed)), 3)


@property_settings
@given(question=questions, lines=casts)
def test_interpretation_keeps_its_section_format_for_any_text(content, question, lines):
    text = interpret_cast(content, question, None, lines, None, Random(0)).text

    assert text in content.support.crisis.values() or SECTION_FORMAT.fullmatch(text)


@pytest.mark.parametrize("text", ["{span}", "{0.__class__}", "\\g<1>", "%s"])
def test_format_syntax_in_a_question_is_copied_literally(content, random_source, text):
    items = rephrase_question(content, f"Should I rename it {text} today?", None, random_source).items

    assert items[0].endswith(f"rename it {text} today?")
