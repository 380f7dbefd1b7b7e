"""Infers a topic for a question whose asker chose none."""

import re

from app.generation.casting import Topic
from app.generation.content import GenerationContent
from app.generation.parsing.question import Form

_WORD = re.compile(r"[\w-]+")
_NAMED_PAIR = re.compile(r"\b[Mm]e and [A-Z]|\b[A-Z]\w+ and (?:me|I)\b")
_KEYWORD_WEIGHT = 2
_DEFAULT_TOPICS: dict[Form, Topic] = {
    "action": "decision",
    "joint_action": "decision",
    "abstention": "decision",
    "alternatives": "decision",
    "options": "decision",
    "open_choice": "decision",
    "third_person": "relationship",
    "why": "feeling",
    "worry": "feeling",
    "feeling": "feeling",
}


def infer_topic(content: GenerationContent, question: str, form: Form) -> Topic:
    """Return the topic whose keywords score highest in `question`, or else the usual topic of `form`."""
    words = set(_WORD.findall(question.lower()))
    scores = {
        topic: _KEYWORD_WEIGHT * len(words & templates.keywords) + bool(words & templates.weak_keywords)
        for topic, templates in content.topics.items()
    }
    scores["relationship"] += bool(_NAMED_PAIR.search(question))
    best_topic = max(scores, key=lambda topic: scores[topic])
    return best_topic if scores[best_topic] else _DEFAULT_TOPICS.get(form, "other")
