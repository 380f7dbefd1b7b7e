"""Infers a topic for a question whose asker chose none."""

import re

from app.generation.casting import Topic
from app.generation.content import GenerationContent
from app.generation.parsing.question import Form

_WORD = re.compile(r"[\w-]+")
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
    """Return the topic with the most keywords in `question`, or else the usual topic of `form`."""
    words = set(_WORD.findall(question.lower()))
    scores = {topic: len(words & templates.keywords) for topic, templates in content.topics.items()}
    best_topic = max(scores, key=lambda topic: scores[topic])
    return best_topic if scores[best_topic] else _DEFAULT_TOPICS.get(form, "other")
