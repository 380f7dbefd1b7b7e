"""The custom interpretation of a cast."""

from collections.abc import Sequence
from random import Random

from app.generation.casting import Topic
from app.generation.composer import InterpretationComposer
from app.generation.content import GenerationContent
from app.generation.results import InterpretationResult
from app.generation.sensitivity.assessment import assess_question
from app.generation.templating import VariantSelector
from app.generation.topics import infer_topic


def interpret_cast(
    content: GenerationContent,
    question: str,
    topic: Topic | None,
    lines: Sequence[int],
    previous_text: str | None,
    random_source: Random,
) -> InterpretationResult:
    """Interpret `lines` for `question`, with variants that `previous_text` does not contain."""
    assessment = assess_question(content, question)
    notice = assessment.notice
    if assessment.crisis_notice:
        return InterpretationResult(assessment.crisis_notice.message, notice)
    parsed = content.parser.parse_question(question)
    composer = InterpretationComposer(
        content, VariantSelector(random_source, previous_text or ""), parsed, lines
    )
    if assessment.is_distressed:
        return InterpretationResult(composer.compose_distress_text(notice), notice)
    if notice:
        return InterpretationResult(
            composer.compose_advisory_text(content.support.advisories[notice.kind]), notice
        )
    return InterpretationResult(
        composer.compose_text(topic or infer_topic(content, question, parsed.form)), None
    )
