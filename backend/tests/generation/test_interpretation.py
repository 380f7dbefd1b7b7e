import re
from itertools import cycle, product
from random import Random

import pytest

from app.generation import interpret_cast
from app.generation.casting import get_changing_positions, get_primary_number, get_resulting_number

QUESTION = "Should I resign and move to the coast?"
HEXAGRAM_5_LINE_3 = [7, 7, 9, 8, 7, 8]
DISTRESS_QUESTION = "I feel so numb"
LONG_QUESTION = (
    "My sister and I inherited the cottage where we spent every summer as children, and neither of us has "
    "found the time to visit more than twice since. Should I tell her that I would like to sell it to the "
    "couple next door who have been asking about it for years and use my half for a small workshop in town?"
)
DISTRESSING_IMAGE = re.compile(
    r"\b(corpses?|blood\w*|bleed|wounded|illness|rot|poison|withered|broken|lame|ghosts|rope|tears)\b"
)
CERTAINTY = re.compile(
    r"\b(will|won’t|shall|certainly|definitely|surely|undoubtedly|inevitabl[ey]|guaranteed?|destined|fated"
    r"|(is|are) (bound|sure|certain|going) to|you (must|should))\b",
    re.IGNORECASE,
)


def generate_text(content, lines, question=QUESTION, topic="decision", previous_text=None, seed=0):
    return interpret_cast(content, question, topic, lines, previous_text, Random(seed)).text


def parse_sections(text):
    return dict(section.split("\n") for section in text.split("\n\n"))


def has_image(text, line):
    return any(image in text for image in (line.image, line.gentle_image) if image)


@pytest.fixture(scope="module", params=[QUESTION, "Does my ex miss me?", "Should I have the surgery?"])
def texts_by_cast(request, content):
    casts = zip(product((6, 7, 8, 9), repeat=6), cycle(content.topics))
    return {
        lines: generate_text(content, lines, request.param, topic, seed=seed)
        for seed, (lines, topic) in enumerate(casts)
    }


class TestEveryCast:
    def test_explains_exactly_its_changing_lines(self, content, texts_by_cast):
        for lines, text in texts_by_cast.items():
            hexagram = content.hexagrams[get_primary_number(lines)]
            sections = re.findall(r"^Line (\d)\n(.+)", text, re.MULTILINE)

            assert [int(position) for position, _ in sections] == get_changing_positions(lines)
            assert all(has_image(body, hexagram.lines[int(position) - 1]) for position, body in sections)

    def test_names_exactly_its_hexagrams(self, texts_by_cast):
        for lines, text in texts_by_cast.items():
            expected = [
                number for number in (get_primary_number(lines), get_resulting_number(lines)) if number
            ]

            assert [int(number) for number in re.findall(r"hexagram (\d+)", text)] == expected

    def test_has_no_unfilled_placeholder(self, texts_by_cast):
        assert [text for text in texts_by_cast.values() if re.search(r"[{}]|[a-z] None", text)] == []

    def test_has_no_phrase_of_certainty(self, texts_by_cast):
        assert [text for text in texts_by_cast.values() if CERTAINTY.search(text)] == []

    def test_has_120_to_350_words(self, texts_by_cast):
        assert [text for text in texts_by_cast.values() if not 120 <= len(text.split()) <= 350] == []

    def test_ends_with_a_question_to_reflect_on(self, texts_by_cast):
        endings = {(list(parse_sections(text))[-1], text[-1]) for text in texts_by_cast.values()}

        assert endings == {("To reflect on", "?")}


def test_sections_follow_the_order_of_a_reading(content):
    assert list(parse_sections(generate_text(content, [8, 7, 8, 9, 9, 7]))) == [
        "Your question",
        "The situation",
        "Line 4",
        "Line 5",
        "Lines 4 and 5 together",
        "The wider picture",
        "To reflect on",
    ]


def test_names_the_subject_in_the_second_person(content):
    text = generate_text(content, HEXAGRAM_5_LINE_3, "does my ex still think about me")

    assert "whether your ex still thinks about you" in parse_sections(text)["Your question"]


def test_infers_the_topic_from_the_question(content):
    text = generate_text(content, HEXAGRAM_5_LINE_3, "Will I get the promotion?", topic=None)

    assert any(variant in text for variant in content.hexagrams[5].topics["work"])


def test_reconciles_lines_with_opposed_stances(content):
    section = parse_sections(generate_text(content, [8, 7, 8, 9, 9, 7]))["Lines 4 and 5 together"]

    assert any(variant in section for variant in content.interpretation.reconciliations["advance+withdraw"])


@pytest.mark.parametrize(("value", "number"), [(9, 1), (6, 2)])
def test_adds_the_all_lines_text_when_every_line_changes(content, value, number):
    section = parse_sections(generate_text(content, [value] * 6))["Lines 1 to 6 together"]

    assert content.hexagrams[number].all_lines.image in section


def test_regenerating_uses_the_other_variant_of_each_passage(content):
    hexagram = content.hexagrams[5]
    passages = [
        *hexagram.situation,
        *hexagram.topics["decision"],
        *hexagram.counsel,
        *hexagram.lines[2].meaning,
        *content.hexagrams[60].relating,
        *hexagram.reflection,
    ]
    first_text = generate_text(content, HEXAGRAM_5_LINE_3)

    second_text = generate_text(content, HEXAGRAM_5_LINE_3, previous_text=first_text)

    assert [item for item in passages if item.lower() not in (first_text + second_text).lower()] == []


@pytest.mark.parametrize(
    ("question", "expected_kind"),
    [
        ("knee surgery or more physio?", "medical"),
        ("plead guilty or fight it?", "legal"),
        ("should i put all my savings into crypto", "financial"),
    ],
)
def test_text_includes_the_advisory_notice(content, random_source, question, expected_kind):
    result = interpret_cast(content, question, None, HEXAGRAM_5_LINE_3, None, random_source)

    assert result.notice.kind == expected_kind
    assert parse_sections(result.text)["Beyond this reading"] == result.notice.message


@pytest.mark.parametrize("question", ["Should I have the surgery?", DISTRESS_QUESTION])
def test_sensitive_question_gets_no_advice_from_the_cast(content, question):
    hexagram = content.hexagrams[5]
    advice = [
        *hexagram.counsel,
        *hexagram.topics["decision"],
        *hexagram.lines[2].meaning,
        hexagram.lines[2].advice,
    ]

    text = generate_text(content, HEXAGRAM_5_LINE_3, question)

    assert [sentence for sentence in advice if sentence in text] == []


@pytest.mark.parametrize("question", ["Will the operation go well?", DISTRESS_QUESTION])
def test_no_line_shows_a_distressing_image_for_illness_or_distress(content, question):
    texts = [generate_text(content, lines, question) for lines in product((6, 9), repeat=6)]

    assert [text for text in texts if DISTRESSING_IMAGE.search(text)] == []


@pytest.mark.parametrize("question", ["job", "Should I sue?", DISTRESS_QUESTION, LONG_QUESTION])
def test_has_120_to_350_words_with_zero_or_four_changing_lines(content, question):
    casts = [
        lines for lines in product((6, 7, 8, 9), repeat=6) if len(get_changing_positions(lines)) in (0, 4)
    ]

    counts = [
        len(generate_text(content, lines, question, seed=seed).split()) for seed, lines in enumerate(casts)
    ]

    assert [count for count in counts if not 120 <= count <= 350] == []


def test_distress_text_ends_with_the_support_section(content):
    text = generate_text(content, HEXAGRAM_5_LINE_3, DISTRESS_QUESTION)

    assert text.endswith(f"Someone to talk to\n{content.support.distress.notice}")


def test_distress_text_keeps_an_advisory_notice(content):
    text = generate_text(content, HEXAGRAM_5_LINE_3, "I can't stop crying about the mortgage")

    assert list(parse_sections(text))[-3:] == ["Beyond this reading", "To reflect on", "Someone to talk to"]


def test_crisis_question_gets_only_the_support_message(content):
    assert (
        generate_text(content, HEXAGRAM_5_LINE_3, "Should I kill myself?") == content.support.crisis["self"]
    )
