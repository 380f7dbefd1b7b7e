"""Selects the question in a text and matches it to a form."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace

from app.generation.parsing.choices import parse_action, parse_noun_phrase
from app.generation.parsing.grammar import FormRule, Grammar, Vocabulary
from app.generation.parsing.inversion import embed_question
from app.generation.parsing.normalisation import normalise_text
from app.generation.parsing.question import Form, ParsedQuestion
from app.generation.parsing.recovery import TemplateIndex
from app.generation.parsing.sentences import Segment, split_segments
from app.generation.parsing.shapes import has_shape
from app.generation.parsing.tokens import count_content_words, is_english, tokenise_text
from app.generation.templating import capitalise_first

# With the longest template, these keep a rewrite within 500 characters.
_MAX_SPAN_LENGTH = 190
_MAX_CONTEXT_LENGTH = 180

_MAX_SEGMENT_COUNT = 12
_MIN_SELF_CONTAINED_WORDS = 4
_REPEATED_OPENER = re.compile(r"\bor (?:should|shall|do) (?:I|we) ")
# Forms that describe a situation, from the least to the most like a question. Any other ranks higher.
_DESCRIPTIVE_FORMS: tuple[Form, ...] = ("noun_phrase", "statement", "feeling", "worry")


@dataclass(frozen=True)
class QuestionParser:
    """Parses questions with the word lists and rules of the data files."""

    vocabulary: Vocabulary
    grammar: Grammar
    template_index: TemplateIndex

    def parse_question(self, question: str) -> ParsedQuestion:
        """Return the form and span of `question`, or the form `fallback` with its normalised text."""
        text = normalise_text(self.vocabulary, self.template_index.remove_quoting_template(question))
        segments = split_segments(self.vocabulary, self.grammar, text)
        tokens = [token for segment in segments for token in segment.tokens]
        is_parsable = len(segments) <= _MAX_SEGMENT_COUNT and is_english(tokens)
        parsed = self._parse_segments(segments) if is_parsable else None
        lacks_question_mark = is_parsable and segments[-1].is_question and text[-1].isalnum()
        return parsed or ParsedQuestion("fallback", f"{text}?" if lacks_question_mark else text)

    def _parse_segments(self, segments: Sequence[Segment]) -> ParsedQuestion | None:
        candidates = {
            index: parsed
            for index, segment in enumerate(segments)
            if (parsed := self._parse_segment(segment))
        }
        if not candidates:
            return None
        index = max(candidates, key=lambda key: self._rank_candidate(segments[key], candidates[key]))
        parsed = replace(candidates[index], context=self._select_context(segments, index, candidates[index]))
        unparsed_segments = [segment for key, segment in enumerate(segments) if key not in candidates]
        omits_question = any(
            item.is_question and count_content_words(item.tokens) for item in unparsed_segments
        )
        if omits_question and not segments[index].is_question:
            return None
        is_whole_question = len(segments) == 1 and len(segments[0].tokens) > 1
        omits_subject = not (is_whole_question or parsed.context or self._count_subject_words(parsed))
        return None if omits_subject else parsed

    def _count_subject_words(self, parsed: ParsedQuestion) -> int:
        return count_content_words(tokenise_text(self.vocabulary, parsed.span))

    def _rank_candidate(self, segment: Segment, parsed: ParsedQuestion) -> tuple[int, bool]:
        has_subject = self._count_subject_words(parsed) > 0
        if parsed.form in _DESCRIPTIVE_FORMS and not (segment.is_question and parsed.form == "noun_phrase"):
            return _DESCRIPTIVE_FORMS.index(parsed.form), has_subject
        return len(_DESCRIPTIVE_FORMS), has_subject

    def _select_context(self, segments: Sequence[Segment], index: int, parsed: ParsedQuestion) -> str:
        """Return the background that names the subject when `segments[index]` depends on it."""
        if len(segments) == 1:
            return ""
        if index > 0 and segments[index - 1].is_condition:
            return _join_within_limit([capitalise_first(segments[index - 1].text) + ","])
        span_tokens = tokenise_text(self.vocabulary, parsed.span)
        subject_word_count = count_content_words(span_tokens)
        has_anaphor = any(token.has_tag("anaphor") for token in span_tokens)
        is_descriptive = parsed.form in _DESCRIPTIVE_FORMS
        if subject_word_count >= _MIN_SELF_CONTAINED_WORDS and not has_anaphor and not is_descriptive:
            return ""
        includes_later_segments = subject_word_count == 0 or is_descriptive
        background = [*segments[:index], *(segments[index + 1 :] if includes_later_segments else ())]
        statements = [
            item for item in background if not item.is_question and count_content_words(item.tokens)
        ]
        return _join_within_limit([capitalise_first(item.text) + "." for item in statements])

    def _parse_segment(self, segment: Segment) -> ParsedQuestion | None:
        if segment.tokens[0].word == "when" and segment.is_condition:
            return None
        recovered_text = self.template_index.recover_question(segment.text)
        return (self._parse_text(recovered_text) if recovered_text else None) or self._parse_text(
            segment.text
        )

    def _parse_text(self, text: str) -> ParsedQuestion | None:
        for lead_in in self.grammar.lead_ins:
            if match := lead_in.pattern.match(text):
                text = match.expand(lead_in.replacement) + text[match.end() :]
        text = _REPEATED_OPENER.sub("or ", text)
        embedded_text = embed_question(tokenise_text(self.vocabulary, text))
        if not embedded_text or len(embedded_text) > _MAX_SPAN_LENGTH:
            return None
        for rule in self.grammar.rules:
            match = rule.pattern.match(embedded_text)
            if match and (parsed := self._apply_rule(rule, match)):
                return parsed
        return None

    def _apply_rule(self, rule: FormRule, match: re.Match[str]) -> ParsedQuestion | None:
        remainder = match.string[match.end() :]
        tokens = tokenise_text(self.vocabulary, remainder)
        if not tokens or not has_shape(tokens, rule.shape):
            return None
        if rule.form == "action":
            return parse_action(tokens)
        if rule.form == "noun_phrase" and not rule.prefix:
            return parse_noun_phrase(tokens)
        return ParsedQuestion(rule.form, match.expand(rule.prefix) + remainder)


def _join_within_limit(sentences: Sequence[str]) -> str:
    """Join all of `sentences`, or else return the first that fits the context limit."""
    candidates = (" ".join(sentences), *sentences)
    return next((text for text in candidates if len(text) <= _MAX_CONTEXT_LENGTH), "")
