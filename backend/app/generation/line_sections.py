"""Composes the sections of an interpretation that explain and reconcile the changing lines."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import combinations

from app.generation.casting import LINE_COUNT, Topic
from app.generation.hexagram_content import HexagramContent, LineContent, Stance
from app.generation.sections import OptionalText, Part, Priority, Section
from app.generation.template_content import InterpretationTemplates, LineRelation, Variants
from app.generation.templating import VariantSelector, lowercase_first

_MAX_LINES_WITH_ADVICE = 2
_COUNT_WORDS = {2: "two", 3: "three", 4: "four", 5: "five", 6: "six"}
_RESTRAINING_STANCES: tuple[Stance, ...] = ("hold", "withdraw", "caution")
# From the least to the most restraining. The distance of two stances is the difference of their indices.
_STANCE_ORDER: tuple[Stance, ...] = ("advance", "seek_help", "hold", "caution", "withdraw")


@dataclass(frozen=True)
class LineComposer:
    """Builds one section per changing line, and one that joins them when there are several."""

    templates: InterpretationTemplates
    selector: VariantSelector
    hexagram: HexagramContent
    positions: Sequence[int]

    def compose_image_sections(self, *, uses_gentle_images: bool) -> list[Section]:
        """Return sections that show each line's image with no meaning, advice or stance."""
        sections = []
        for index, position in enumerate(self.positions):
            line = self._get_line(position)
            image = (line.gentle_image or line.image) if uses_gentle_images else line.image
            introduction = self._format_line_introduction(image, self._get_neutral_templates(index))
            sections.append(Section(f"Line {position}", [introduction]))
        return sections

    def compose_sections(self, topic: Topic) -> list[Section]:
        """Return the full sections, ending with a practical step for `topic`."""
        sections = [self._compose_line_section(index) for index in range(len(self.positions))]
        if len(self.positions) == LINE_COUNT and self.hexagram.all_lines:
            sections.append(self._compose_all_lines_section(self.hexagram.all_lines))
        elif len(self.positions) > 1:
            sections.append(self._compose_combined_section())
        applications = self.templates.applications[self._get_most_frequent_stance()][topic]
        sections[-1].parts.append(OptionalText(Priority.APPLICATION, self.selector.select_text(applications)))
        return sections

    def _get_line(self, position: int) -> LineContent:
        return self.hexagram.lines[position - 1]

    def _compose_line_section(self, index: int) -> Section:
        position = self.positions[index]
        line = self._get_line(position)
        introduction = self._format_line_introduction(line.image, self._get_stance_templates(index))
        meaning = self.selector.select_text(line.meaning)
        framed_meaning = self.selector.select_text(self.templates.meanings, meaning=lowercase_first(meaning))
        parts: list[Part] = [
            OptionalText(
                Priority.CONNECTOR, introduction, self.templates.plain_line.format(image=line.image)
            ),
            OptionalText(Priority.MEANING_FRAMING, framed_meaning, meaning),
        ]
        if len(self.positions) <= _MAX_LINES_WITH_ADVICE:
            parts.append(OptionalText(Priority.ADVICE, line.advice))
        return Section(f"Line {position}", parts)

    def _format_line_introduction(self, image: str, variants: Variants) -> str:
        return self.selector.select_text(variants, image=image, count=_COUNT_WORDS.get(len(self.positions)))

    def _get_neutral_templates(self, index: int) -> Variants:
        if len(self.positions) == 1:
            return self.templates.single_line
        return self.templates.connectors["first" if index == 0 else "neutral"]

    def _get_stance_templates(self, index: int) -> Variants:
        stance = self._get_line(self.positions[index]).stance
        if index > 0:
            previous_stance = self._get_line(self.positions[index - 1]).stance
            return self.templates.connectors[_get_relation(previous_stance, stance)]
        if len(self.positions) == 1 and _are_opposed(self.hexagram.stance, stance):
            return self.templates.encouraging_line if stance == "advance" else self.templates.restraining_line
        return self._get_neutral_templates(index)

    def _compose_all_lines_section(self, all_lines: LineContent) -> Section:
        sentences: list[Part] = [
            self.selector.select_text(self.templates.all_lines, image=all_lines.image),
            self.selector.select_text(all_lines.meaning),
            OptionalText(Priority.ADVICE, all_lines.advice),
        ]
        return Section(self.templates.headings.all_lines, sentences)

    def _compose_combined_section(self) -> Section:
        """Name the two lines that differ most in stance, and reconcile them."""
        first_position, second_position = max(combinations(self.positions, 2), key=self._get_stance_distance)
        first, second = self._get_line(first_position), self._get_line(second_position)
        arguments = {
            "first": first.theme,
            "second": second.theme,
            "first_position": first_position,
            "second_position": second_position,
        }
        sentences: list[Part]
        if first.stance == second.stance:
            sentences = [self.selector.select_text(self.templates.agreements[first.stance], **arguments)]
        else:
            stance_pair = "+".join(sorted((first.stance, second.stance)))
            sentences = [
                self.selector.select_text(self.templates.contrasts, **arguments),
                self.selector.select_text(self.templates.reconciliations[stance_pair]),
            ]
        return Section(self._format_combined_heading(), sentences)

    def _format_combined_heading(self) -> str:
        if len(self.positions) == LINE_COUNT:
            return self.templates.headings.all_lines
        *lower_positions, top_position = self.positions
        lines = f"Lines {', '.join(map(str, lower_positions))} and {top_position}"
        return self.templates.headings.combined_lines.format(lines=lines)

    def _get_stance_distance(self, position_pair: tuple[int, int]) -> int:
        first, second = (_STANCE_ORDER.index(self._get_line(position).stance) for position in position_pair)
        return abs(first - second)

    def _get_most_frequent_stance(self) -> Stance:
        """Return the most frequent stance. The more restraining one wins a tie."""
        counts = Counter(self._get_line(position).stance for position in self.positions)
        return max(counts, key=lambda stance: (counts[stance], _STANCE_ORDER.index(stance)))


def _are_opposed(first: Stance, second: Stance) -> bool:
    stances = {first, second}
    return "advance" in stances and not stances.isdisjoint(_RESTRAINING_STANCES)


def _get_relation(previous_stance: Stance, stance: Stance) -> LineRelation:
    if stance == previous_stance:
        return "same"
    if stance == "caution":
        return "warning"
    return "opposed" if _are_opposed(previous_stance, stance) else "neutral"
