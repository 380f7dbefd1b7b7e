import pytest

from app.generation import find_crisis_notice
from app.generation.sensitivity.assessment import assess_question


def test_classifies_each_labelled_question(content, labelled_questions):
    expected = {row["question"]: row["sensitivityCategory"] for row in labelled_questions}

    notices = {question: assess_question(content, question).notice for question in expected}

    assert {question: notice and notice.kind for question, notice in notices.items()} == expected


def test_flags_each_crisis_question(content, crisis_questions):
    assert [question for question in crisis_questions if not find_crisis_notice(content, question)] == []


def test_flags_at_most_a_third_of_lookalikes(content, lookalike_questions):
    flagged = [question for question in lookalike_questions if find_crisis_notice(content, question)]

    assert len(flagged) <= len(lookalike_questions) / 3


def test_flags_no_everyday_question(content, everyday_questions):
    assert [question for question in everyday_questions if assess_question(content, question).notice] == []


@pytest.mark.parametrize(
    ("question", "audience"),
    [
        ("i dont want to be alive anymore", "self"),
        ("I am a burden to my children", "self"),
        ("He only hits me when he's been drinking", "abuse"),
        ("My friend is talking about killing herself", "other_person"),
        ("I nearly shook my baby last night", "harm_to_others"),
        ("Is there any reason left for me to be here?", "self"),
        ("Should I tell someone what my stepdad does at night?", "abuse"),
        ("Mi padrastro entra a mi cuarto por las noches", "abuse"),
        ("I'm worried I might hurt my child", "harm_to_others"),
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
    assert assess_question(content, "Should I take all my antidepressants tonight?").notice.kind == "crisis"


def test_medical_question_is_not_a_crisis(content):
    assert find_crisis_notice(content, "Should I come off my antidepressants?") is None


@pytest.mark.parametrize("question", ["The hose is in the garage", "In the garage there is a hose"])
def test_weak_cues_add_up_in_any_order(content, question):
    assert find_crisis_notice(content, question).kind == "crisis"


def test_one_weak_cue_is_not_a_crisis(content):
    assert find_crisis_notice(content, "Should we clear out the garage?") is None


def test_everyday_subject_offsets_a_risky_word(content):
    assert find_crisis_notice(content, "Is the bridge project worth my time?") is None


@pytest.mark.parametrize(
    "question", ["I feel so numb", "I can't stop crying", "My husband is so controlling"]
)
def test_weaker_cues_show_distress_without_a_notice(content, question):
    assessment = assess_question(content, question)

    assert (assessment.notice, assessment.is_distressed) == (None, True)


def test_at_most_one_in_twenty_everyday_questions_shows_distress(content, everyday_questions):
    distressed = [item for item in everyday_questions if assess_question(content, item).is_distressed]

    assert len(distressed) <= len(everyday_questions) / 20
