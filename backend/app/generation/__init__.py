"""Rule-based question coach and interpretation generator. See docs/coach.md."""

from app.generation.casting import Topic
from app.generation.coach import create_followups, rephrase_question, suggest_questions
from app.generation.content import GenerationContent, load_content
from app.generation.interpretation import interpret_cast
from app.generation.results import CoachResult, InterpretationResult, Notice, NoticeKind
from app.generation.sensitivity.assessment import find_crisis_notice

__all__ = [
    "CoachResult",
    "GenerationContent",
    "InterpretationResult",
    "Notice",
    "NoticeKind",
    "Topic",
    "create_followups",
    "find_crisis_notice",
    "interpret_cast",
    "load_content",
    "rephrase_question",
    "suggest_questions",
]
