"""Recognises the coach's own output, so that rephrasing a rewrite does not nest templates."""

import re
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from itertools import chain

from app.generation.parsing.question import Form
from app.generation.template_content import FormTemplates, SensitiveTemplates, TopicTemplates


@dataclass(frozen=True)
class TemplateIndex:
    """The fixed words of every rewrite and follow-up template.

    `replacements` maps the lower-case words before a placeholder to canonical words, and
    `prefix_pattern` matches its longest key. `quoting_suffixes` holds the questions that follow a quotation.
    """

    prefix_pattern: re.Pattern[str]
    replacements: Mapping[str, str]
    quoting_suffixes: frozenset[str]

    def recover_question(self, text: str) -> str | None:
        """Return `text` with its template replaced by canonical words, or None if it has none."""
        match = self.prefix_pattern.match(text.lower())
        if match is None:
            return None
        return (self.replacements[match.group()] + text[match.end() :]).replace(" to am ", " to be ", 1)

    def remove_quoting_template(self, text: str) -> str:
        """Return the quotation in a fallback rewrite, or any other `text` unchanged."""
        quotation, _, suffix = text.strip().rpartition("”")
        if quotation.startswith("“") and suffix in self.quoting_suffixes:
            return quotation[1:]
        return text


def build_template_index(
    forms: Mapping[Form, FormTemplates],
    topics: Iterable[TopicTemplates],
    sensitive_templates: Iterable[SensitiveTemplates],
) -> TemplateIndex:
    """Index the templates. Each ends with its placeholder, or starts with a quotation."""
    replacements: dict[str, str] = {}
    for form, templates in forms.items():
        if form == "fallback":
            continue
        # The two sides of `options` are noun phrases, so "about" introduces one side or both.
        matter = "" if form == "options" else templates.matter
        replacement = "" if matter is None else f"about {_get_prefix(matter)}"
        for template in chain(*templates.rewrites, templates.followups):
            replacements[_get_prefix(template)] = replacement
    quoting_templates = chain(forms["fallback"].followups, *(chain(*topic.fallbacks) for topic in topics))
    quoting_suffixes = {template.removeprefix("{span}") for template in quoting_templates}
    for sensitive in sensitive_templates:
        for template in chain(*sensitive.rewrites, sensitive.followups):
            replacements[_get_prefix(template)] = "about "
            quoting_suffixes.add(" " + template.format(matter="this"))
    prefix_pattern = re.compile("|".join(map(re.escape, sorted(replacements, key=len, reverse=True))))
    return TemplateIndex(prefix_pattern, replacements, frozenset(quoting_suffixes))


def _get_prefix(template: str) -> str:
    return template.partition("{")[0].lower()
