"""Runs the coach and the interpreter under the daily quota. A crisis message bypasses the quota."""

import logging
import traceback
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from random import Random
from uuid import UUID

from sqlalchemy import JSON, cast, select
from sqlalchemy.ext.asyncio import AsyncSession

from app import generation
from app.errors import GenerationFailedError
from app.generation import CoachResult, GenerationContent, InterpretationResult, Notice
from app.models import Reading
from app.schemas.fields import Lines
from app.schemas.generation import CoachRequest, InterpretRequest
from app.services.quota import reserve_request

logger = logging.getLogger(__name__)


async def coach_question(
    db: AsyncSession, content: GenerationContent, user_id: UUID, request: CoachRequest
) -> CoachResult:
    if crisis_notice := _find_crisis_notice(content, request.question):
        return CoachResult(items=[], notice=crisis_notice)

    lines = request.lines
    if request.kind == "followup" and lines is None and request.reading_id is not None:
        lines = await _find_synced_lines(db, user_id, request.reading_id)

    async with _charge_quota(db, user_id):
        match request.kind:
            case "suggest":
                return generation.suggest_questions(content, request.question, request.topic, Random())
            case "rephrase":
                return generation.rephrase_question(content, request.question, request.topic, Random())
            case "followup":
                return generation.create_followups(content, request.question, request.topic, lines, Random())


async def interpret_reading(
    db: AsyncSession, content: GenerationContent, user_id: UUID, request: InterpretRequest
) -> InterpretationResult:
    if crisis_notice := _find_crisis_notice(content, request.question):
        return InterpretationResult(text=crisis_notice.message, notice=crisis_notice)

    async with _charge_quota(db, user_id):
        return generation.interpret_cast(
            content, request.question, request.topic, request.lines, request.previous_text, Random()
        )


def _find_crisis_notice(content: GenerationContent, question: str) -> Notice | None:
    with _redact_exceptions():
        return generation.find_crisis_notice(content, question)


@asynccontextmanager
async def _charge_quota(db: AsyncSession, user_id: UUID) -> AsyncIterator[None]:
    """Reserve one request for the enclosed block. If the block raises, closing `db` rolls that back."""
    await reserve_request(db, user_id)
    with _redact_exceptions():
        yield
    await db.commit()


@contextmanager
def _redact_exceptions() -> Iterator[None]:
    """Log an exception without its message, which can quote the question, and raise GenerationFailedError."""
    try:
        yield
    except Exception as error:
        stack_trace = "".join(traceback.format_tb(error.__traceback__))
        logger.error("Generation failed: %s\n%s", type(error).__name__, stack_trace)
        raise GenerationFailedError from None


async def _find_synced_lines(db: AsyncSession, user_id: UUID, reading_id: str) -> Lines | None:
    lines = await db.scalar(
        select(cast(Reading.record_json, JSON)["lines"]).where(
            Reading.user_id == user_id, Reading.id == reading_id
        )
    )
    return tuple(lines) if lines else None
