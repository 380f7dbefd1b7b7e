from random import Random

import pytest

from app.generation import create_followups, rephrase_question, suggest_questions

CRISIS_QUESTION = "Should I kill myself?"
MEDICAL_QUESTION = "Should I come off my antidepressants?"
DISTRESS_QUESTION = "I feel so numb"
HEXAGRAM_5_LINE_3 = [7, 7, 9, 8, 7, 8]


class TestSuggest:
    def test_returns_five_distinct_questions_of_the_topic(self, content, random_source):
        items = suggest_questions(content, "", "work", random_source).items

        assert len(set(items) & set(content.topics["work"].suggestions)) == 5

    def test_varies_between_calls(self, content, random_source):
        first = suggest_questions(content, "", "work", random_source)

        assert suggest_questions(content, "", "work", random_source) != first

    def test_infers_the_topic_from_the_question(self, content, random_source):
        items = suggest_questions(content, "my sister and me", None, random_source).items

        assert set(items) <= set(content.topics["relationship"].suggestions)

    def test_covers_each_topic_without_topic_or_question(self, content, random_source):
        items = set(suggest_questions(content, "", None, random_source).items)

        assert [len(items & set(topic.suggestions)) for topic in content.topics.values()] == [1] * 5

    def test_returns_no_questions_in_a_crisis(self, content, random_source):
        result = suggest_questions(content, CRISIS_QUESTION, None, random_source)

        assert (result.items, result.notice.kind) == ([], "crisis")


class TestRephrase:
    def test_keeps_the_words_of_the_question(self, content, random_source):
        items = rephrase_question(content, "Should I move to the coast?", None, random_source).items

        assert [item.endswith(" move to the coast?") for item in items] == [True] * 3

    def test_conjugates_be_after_if(self, content, random_source):
        items = rephrase_question(content, "Should I be more direct?", None, random_source).items

        assert items[0].endswith("if I am more direct?")

    def test_quotes_a_question_in_another_language(self, content, random_source):
        items = rephrase_question(content, "Dois-je partir à Lyon", "work", random_source).items

        assert [item.startswith("“Dois-je partir à Lyon.” ") for item in items] == [True] * 3

    def test_keeps_key_terms_of_nine_in_ten_english_questions(self, content, labelled_questions):
        rows = [
            row
            for row in labelled_questions
            if row["form"] != "non_english" and row["sensitivityCategory"] != "crisis"
        ]

        texts = [" ".join(rephrase_question(content, row["question"], None, Random(0)).items) for row in rows]

        kept_count = sum(
            all(term.lower() in text.lower() for term in row["keyTerms"])
            for row, text in zip(rows, texts, strict=True)
        )
        assert kept_count >= 0.9 * len(rows)

    def test_quotes_at_most_three_in_ten_everyday_questions(self, content, everyday_questions, random_source):
        results = [rephrase_question(content, item, None, random_source) for item in everyday_questions]

        assert sum(result.items[0].startswith("“") for result in results) <= 0.3 * len(results)

    @pytest.mark.parametrize(
        "question",
        [
            "Should I move to the coast?",
            "Should I not go to the reunion?",
            "Should we have another baby?",
            "Will I get the contract?",
            "How long will it take to find customers?",
            "Does my ex miss me?",
            "Why do I avoid conflict?",
            "I'm worried that my friends will outgrow me",
            "My partner read my diary",
            "If the cottage is free, should I take it?",
            "Почему мне так одиноко?",
            MEDICAL_QUESTION,
            DISTRESS_QUESTION,
            "I found a lump",
            "kya mujhe surgery karani chahiye?",
        ],
    )
    def test_rephrasing_a_rewrite_does_not_nest_templates(self, content, question):
        def collect_rewrites(text):
            return {
                item
                for seed in range(20)
                for item in rephrase_question(content, text, "other", Random(seed)).items
            }

        rewrites = collect_rewrites(question)

        assert set().union(*map(collect_rewrites, rewrites)) == rewrites

    def test_medical_rewrites_mention_a_doctor(self, content, random_source):
        result = rephrase_question(content, MEDICAL_QUESTION, None, random_source)

        assert result.notice.kind == "medical"
        assert "a doctor" in result.items[0]

    def test_distress_gets_only_gentle_rewrites(self, content, random_source):
        templates = [template for angle in content.support.distress.rewrites for template in angle]

        items = rephrase_question(content, DISTRESS_QUESTION, None, random_source).items

        assert set(items) <= {f"I feel so numb. {template.format(matter='this')}" for template in templates}

    def test_returns_no_rewrites_in_a_crisis(self, content, random_source):
        result = rephrase_question(content, CRISIS_QUESTION, None, random_source)

        assert (result.items, result.notice.kind) == ([], "crisis")


class TestFollowups:
    def test_use_the_changing_line_and_the_resulting_hexagram(self, content, random_source):
        items = create_followups(content, "Should I move?", None, HEXAGRAM_5_LINE_3, random_source).items

        assert items[:2] == [
            "How can I get back to firm ground while I wait?",
            content.hexagrams[60].followups.insight,
        ]

    def test_use_the_primary_hexagram_when_no_line_changes(self, content, random_source):
        items = create_followups(content, "Should I move?", None, [7, 7, 7, 8, 7, 8], random_source).items

        assert items[:2] == [
            "How can I make good use of the time in between?",
            "What am I really waiting for?",
        ]

    def test_name_the_subject_of_the_question(self, content, random_source):
        items = create_followups(content, "Should I move?", None, HEXAGRAM_5_LINE_3, random_source).items

        assert items[2].endswith("whether to move?")

    @pytest.mark.parametrize("question", ["Should I move?", MEDICAL_QUESTION])
    def test_are_three_without_a_cast(self, content, random_source, question):
        assert len(set(create_followups(content, question, None, None, random_source).items)) == 3

    def test_suggest_no_action_for_a_medical_question(self, content, random_source):
        items = create_followups(content, MEDICAL_QUESTION, None, HEXAGRAM_5_LINE_3, random_source).items

        assert items[:2] == [content.hexagrams[number].followups.insight for number in (5, 60)]

    def test_ask_only_about_support_in_distress(self, content, random_source):
        items = create_followups(content, DISTRESS_QUESTION, None, HEXAGRAM_5_LINE_3, random_source).items

        assert set(items[:2]) <= set(content.support.distress.support_followups)

    def test_are_empty_in_a_crisis(self, content, random_source):
        result = create_followups(content, CRISIS_QUESTION, None, HEXAGRAM_5_LINE_3, random_source)

        assert (result.items, result.notice.kind) == ([], "crisis")
