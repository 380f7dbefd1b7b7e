"""The question coach: suggestions, rewrites and follow-up questions."""

from collections.abc import Sequence
from dataclasses import replace
from random import Random

from app.generation.casting import Topic, get_changing_positions, get_primary_number, get_resulting_number
from app.generation.content import GenerationContent
from app.generation.hexagram_content import HexagramContent
from app.generation.parsing.question import ParsedQuestion
from app.generation.results import CoachResult
from app.generation.sensitivity.assessment import Assessment, assess_question
from app.generation.template_content import SensitiveTemplates, Variants
from app.generation.templating import (
    capitalise_first,
    get_first_person_arguments,
    lowercase_first,
    quote_text,
)
from app.generation.topics import infer_topic

SUGGESTION_COUNT = 5

# With the longest template, this keeps a quoted question within 500 characters.
_MAX_QUOTATION_LENGTH = 400


def suggest_questions(
    content: GenerationContent, question: str, topic: Topic | None, random_source: Random
) -> CoachResult:
    """Return five questions for `topic`, for the topic of `question`, or else one for each topic."""
    assessment = assess_question(content, question)
    notice = assessment.notice
    if assessment.crisis_notice:
        return CoachResult([], notice)
    if topic is None and not question.strip():
        return CoachResult([random_source.choice(item.suggestions) for item in content.topics.values()], None)
    topic = topic or infer_topic(content, question, content.parser.parse_question(question).form)
    suggestions = [item for item in content.topics[topic].suggestions if item != question]
    return CoachResult(random_source.sample(suggestions, SUGGESTION_COUNT), notice)


def rephrase_question(
    content: GenerationContent, question: str, topic: Topic | None, random_source: Random
) -> CoachResult:
    """Return three open rewrites of `question` that keep the asker's own words."""
    assessment = assess_question(content, question)
    notice = assessment.notice
    if assessment.crisis_notice:
        return CoachResult([], notice)
    parsed = content.parser.parse_question(question)
    variant_groups: Sequence[Variants] = content.forms[parsed.form].rewrites
    if sensitive_templates := _get_sensitive_templates(content, assessment):
        variant_groups = sensitive_templates.rewrites
        parsed = _convert_to_noun_phrase(content, parsed)
    elif parsed.form == "fallback":
        variant_groups = content.topics[topic or infer_topic(content, question, parsed.form)].fallbacks
    items = [_select_item(variants, parsed, question, random_source) for variants in variant_groups]
    return CoachResult(items, notice)


def create_followups(
    content: GenerationContent,
    question: str,
    topic: Topic | None,
    lines: Sequence[int] | None,
    random_source: Random,
) -> CoachResult:
    """Return two questions drawn from the cast, or from the topic without one, and one from `question`."""
    assessment = assess_question(content, question)
    notice = assessment.notice
    if assessment.crisis_notice:
        return CoachResult([], notice)
    parsed = content.parser.parse_question(question)
    templates = content.forms[parsed.form].followups
    if sensitive_templates := _get_sensitive_templates(content, assessment):
        hexagrams = [] if assessment.is_distressed else _get_hexagrams(content, lines)
        items = [hexagram.followups.insight for hexagram in hexagrams]
        items += random_source.sample(sensitive_templates.support_followups, 2 - len(items))
        templates, parsed = sensitive_templates.followups, _convert_to_noun_phrase(content, parsed)
    elif lines:
        items = _select_cast_followups(content, lines, random_source)
    else:
        suggestions = content.topics[topic or infer_topic(content, question, parsed.form)].suggestions
        items = random_source.sample([item for item in suggestions if item != question], 2)
    return CoachResult([*items, _select_item(templates, parsed, question, random_source)], notice)


def _get_sensitive_templates(content: GenerationContent, assessment: Assessment) -> SensitiveTemplates | None:
    if assessment.is_distressed:
        return content.support.distress
    return content.support.advisories[assessment.notice.kind] if assessment.notice else None


def _get_hexagrams(content: GenerationContent, lines: Sequence[int] | None) -> list[HexagramContent]:
    """Return the primary hexagram and any resulting hexagram, or neither without `lines`."""
    numbers = (get_primary_number(lines), get_resulting_number(lines)) if lines else ()
    return [content.hexagrams[number] for number in numbers if number]


def _select_cast_followups(
    content: GenerationContent, lines: Sequence[int], random_source: Random
) -> list[str]:
    """Return one question about acting and one about the wider context."""
    hexagrams = _get_hexagrams(content, lines)
    primary = hexagrams[0]
    changing_lines = [primary.lines[position - 1] for position in get_changing_positions(lines)]
    if primary.all_lines and len(changing_lines) == len(primary.lines):
        changing_lines = [primary.all_lines]
    action = random_source.choice(changing_lines).followup if changing_lines else primary.followups.action
    return [action, hexagrams[-1].followups.insight]


def _convert_to_noun_phrase(content: GenerationContent, parsed: ParsedQuestion) -> ParsedQuestion:
    """Return `parsed` as a noun phrase. A form without one becomes the context of "this"."""
    matter = content.forms[parsed.form].matter
    if matter:
        return replace(parsed, form="noun_phrase", span=matter.format(**get_first_person_arguments(parsed)))
    sentence = _quote_span(parsed) if parsed.form == "fallback" else f"{capitalise_first(parsed.span)}."
    return ParsedQuestion("noun_phrase", "this", context=f"{parsed.context} {sentence}".strip())


def _quote_span(parsed: ParsedQuestion) -> str:
    return quote_text(parsed.span, _MAX_QUOTATION_LENGTH) if parsed.span else ""


def _select_item(templates: Variants, parsed: ParsedQuestion, question: str, random_source: Random) -> str:
    """Fill one of `templates`, avoiding a result that repeats `question`."""
    items = [_fill_template(template, parsed) for template in templates]
    return random_source.choice([item for item in items if item != question.strip()] or items)


def _fill_template(template: str, parsed: ParsedQuestion) -> str:
    if parsed.form == "fallback":
        return template.format(span=_quote_span(parsed)).strip()
    item = template.format(matter=parsed.span, **get_first_person_arguments(parsed))
    # "Be" is the only verb whose base form differs from its first-person form.
    item = item.replace(" if I be ", " if I am ", 1).replace(" if we be ", " if we are ", 1)
    if parsed.context.endswith(","):
        item = lowercase_first(item)
    return f"{parsed.context} {item}".strip()
