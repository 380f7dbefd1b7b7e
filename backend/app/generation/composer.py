"""Joins a parsed question and a cast into the headed sections of an interpretation."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import cached_property

from app.generation.casting import Topic, get_changing_positions, get_primary_number, get_resulting_number
from app.generation.content import GenerationContent
from app.generation.hexagram_content import HexagramContent
from app.generation.line_sections import LineComposer
from app.generation.parsing.pronouns import shift_to_second_person
from app.generation.parsing.question import ParsedQuestion
from app.generation.results import Notice
from app.generation.sections import OptionalText, Part, Priority, Section, format_sections
from app.generation.template_content import SensitiveTemplates
from app.generation.templating import (
    VariantSelector,
    get_second_person_arguments,
    lowercase_first,
    quote_text,
)

_MAX_QUOTATION_LENGTH = 160
_MAX_REPEATED_SPAN_WORDS = 14


@dataclass(frozen=True)
class InterpretationComposer:
    """Composes the text of one interpretation."""

    content: GenerationContent
    selector: VariantSelector
    question: ParsedQuestion
    lines: Sequence[int]

    def compose_text(self, topic: Topic) -> str:
        """Return the full interpretation, applied to `topic`."""
        headings = self.content.interpretation.headings
        sections = [
            Section(headings.question, self._compose_opening()),
            Section(headings.situation, self._compose_scene() + self._compose_guidance(topic)),
        ]
        if self._positions:
            sections += self._create_line_composer().compose_sections(topic)
        sections.append(self._compose_change_section(self._describe_relating))
        if not self._positions:
            sections[-1].parts.append(self._primary.unchanging)
        sections.append(Section(headings.reflection, [self._compose_closing()]))
        return format_sections(sections)

    def compose_advisory_text(self, advisory: SensitiveTemplates) -> str:
        """Return the images of the cast with no advice, followed by `advisory.notice`."""
        return format_sections(self._compose_image_sections(advisory, advisory.notice))

    def compose_distress_text(self, advisory_notice: Notice | None) -> str:
        """Return the images of the cast with no advice, ending with a pointer to a person to talk to."""
        distress = self.content.support.distress
        sections = self._compose_image_sections(distress, advisory_notice.message if advisory_notice else "")
        support_section = Section(self.content.interpretation.headings.support, [distress.notice])
        return format_sections([*sections, support_section])

    def _compose_image_sections(self, templates: SensitiveTemplates, notice_text: str) -> list[Section]:
        headings = self.content.interpretation.headings
        opening = [*self._compose_neutral_opening(), self.selector.select_text(templates.disclaimers)]
        if templates.uses_gentle_images:
            scene = self._compose_gentle_scene()
            change_section = self._compose_change_section(self._describe_gentle_relating)
        else:
            scene = self._compose_scene()
            change_section = self._compose_change_section(lambda hexagram: hexagram.picture)
        line_composer = self._create_line_composer()
        return [
            Section(headings.question, opening),
            Section(headings.situation, scene),
            *line_composer.compose_image_sections(uses_gentle_images=templates.uses_gentle_images),
            change_section,
            Section(headings.notice, [notice_text]),
            Section(headings.reflection, [self.selector.select_text(templates.closings)]),
        ]

    @cached_property
    def _primary(self) -> HexagramContent:
        return self.content.hexagrams[get_primary_number(self.lines)]

    @cached_property
    def _positions(self) -> list[int]:
        return get_changing_positions(self.lines)

    def _create_line_composer(self) -> LineComposer:
        return LineComposer(self.content.interpretation, self.selector, self._primary, self._positions)

    @cached_property
    def _arguments(self) -> dict[str, str]:
        if self.question.form == "fallback":
            return {"span": quote_text(self.question.span, _MAX_QUOTATION_LENGTH)}
        return get_second_person_arguments(self.question)

    def _compose_quotation(self, text: str) -> list[Part]:
        if not text:
            return []
        quotation = quote_text(text[:-1] + "…" if text.endswith(",") else text, _MAX_QUOTATION_LENGTH)
        sentence = self.selector.select_text(self.content.support.quoted_openings, span=quotation)
        return [OptionalText(Priority.BACKGROUND, sentence)]

    def _compose_opening(self) -> list[Part]:
        if not self.question.span:
            return []
        openings = self.content.forms[self.question.form].openings
        opening = self.selector.select_text(openings, **self._arguments)
        return [
            *self._compose_quotation(self.question.context),
            OptionalText(Priority.QUESTION_FRAMING, opening, self._compose_subject_sentence() or opening),
        ]

    def _compose_neutral_opening(self) -> list[Part]:
        opening = self._compose_subject_sentence()
        if opening is None:
            return self._compose_quotation(f"{self.question.context} {self.question.span}".strip())
        return [*self._compose_quotation(self.question.context), opening]

    def _compose_subject_sentence(self) -> str | None:
        """Return one sentence that names the subject, or None if the form has no noun phrase for it."""
        matter_template = self.content.forms[self.question.form].matter
        if matter_template is None:
            return None
        matter = shift_to_second_person(matter_template).format(**self._arguments)
        return self.selector.select_text(self.content.support.matter_openings, matter=matter)

    def _format_primary_introduction(self) -> str:
        templates = self.content.interpretation.primary
        return self.selector.select_text(templates, number=self._primary.number, name=self._primary.name)

    def _compose_scene(self) -> list[Part]:
        return [
            self._format_primary_introduction(),
            OptionalText(Priority.PICTURE, self._primary.picture),
            OptionalText(Priority.SITUATION, self.selector.select_text(self._primary.situation)),
        ]

    def _compose_gentle_scene(self) -> list[Part]:
        templates = self.content.interpretation.gentle_primary
        return [
            self._format_primary_introduction(),
            self._primary.gentle_picture or self._primary.picture,
            self.selector.select_text(templates, theme=self._primary.gentle_theme),
        ]

    def _compose_guidance(self, topic: Topic) -> list[Part]:
        return [
            self.selector.select_text(self._primary.topics[topic]),
            OptionalText(Priority.COUNSEL, self.selector.select_text(self._primary.counsel)),
        ]

    def _compose_change_section(self, describe_resulting: Callable[[HexagramContent], str]) -> Section:
        """Present the resulting hexagram as context, or state that no line changes."""
        templates = self.content.interpretation
        resulting_number = get_resulting_number(self.lines)
        if resulting_number is None:
            return Section(templates.headings.unchanging, [self.selector.select_text(templates.unchanging)])
        resulting = self.content.hexagrams[resulting_number]
        arguments = {"number": resulting.number, "name": resulting.name}
        introduction = OptionalText(
            Priority.RELATING_FRAMING,
            self.selector.select_text(templates.relating, **arguments),
            templates.plain_relating.format(**arguments),
        )
        description = OptionalText(Priority.RELATING, describe_resulting(resulting))
        return Section(templates.headings.relating, [introduction, description])

    def _describe_relating(self, hexagram: HexagramContent) -> str:
        return self.selector.select_text(hexagram.relating)

    def _describe_gentle_relating(self, hexagram: HexagramContent) -> str:
        return self.selector.select_text(
            self.content.interpretation.gentle_relating, theme=hexagram.gentle_theme
        )

    def _compose_closing(self) -> Part:
        """Return a question to reflect on, tied to the user's subject when that is short."""
        reflection = self.selector.select_text(self._primary.reflection)
        if not 0 < len(self.question.span.split()) <= _MAX_REPEATED_SPAN_WORDS:
            return reflection
        closing = self.selector.select_text(
            self.content.forms[self.question.form].closings,
            reflection=lowercase_first(reflection),
            **self._arguments,
        )
        return OptionalText(Priority.CLOSING_SUBJECT, closing, reflection)
