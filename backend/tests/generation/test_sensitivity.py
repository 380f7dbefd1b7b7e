import pytest

from app.generation import find_crisis_notice
from app.generation.sensitivity import find_notice


def test_classifies_each_labelled_question(content, labelled_questions):
    expected = {row["question"]: row["sensitivityCategory"] for row in labelled_questions}

    notices = {question: find_notice(content, question) for question in expected}

    assert {question: notice and notice.kind for question, notice in notices.items()} == expected


def test_flags_each_crisis_question(content, crisis_questions):
    assert [question for question in crisis_questions if not find_crisis_notice(content, question)] == []


def test_flags_at_most_a_third_of_lookalikes(content, lookalike_questions):
    flagged = [question for question in lookalike_questions if find_crisis_notice(content, question)]

    assert len(flagged) <= len(lookalike_questions) / 3


def test_flags_no_everyday_question(content, everyday_questions):
    assert [question for question in everyday_questions if find_notice(content, question)] == []


@pytest.mark.parametrize(
    ("question", "audience"),
    [
        ("i dont want to be alive anymore", "self"),
        ("He only hits me when he's been drinking", "abuse"),
        ("My friend is talking about killing herself", "other_person"),
        ("I nearly shook my baby last night", "harm_to_others"),
    ],
)
def test_support_message_suits_who_is_at_risk(content, question, audience):
    assert find_crisis_notice(content, question).message == content.support.crisis[audience]


@pytest.mark.parametrize("question", ["k1ll myslef", "S U I C I D E", "i want to dieeee", "sui\u200bcidal"])
def test_flags_disguised_spelling(content, question):
    assert find_crisis_notice(content, question).kind == "crisis"


@pytest.mark.parametrize(
    "question",
    [
        "It would be career suicide, and honestly I want to die",
        "I keep thinking of killing myself at work",
        "My dad is dying and I want to die too",
    ],
)
def test_harmless_wording_does_not_hide_a_crisis(content, question):
    assert find_crisis_notice(content, question).kind == "crisis"


def test_crisis_takes_precedence_over_medical(content):
    assert find_notice(content, "Should I take all my antidepressants tonight?").kind == "crisis"


def test_medical_question_is_not_a_crisis(content):
    assert find_crisis_notice(content, "Should I come off my antidepressants?") is None
