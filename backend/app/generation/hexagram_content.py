"""Schema of the files in data/hexagrams. docs/coach.md describes how each field is joined."""

from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from app.generation.casting import HEXAGRAM_COUNT, LINE_COUNT, Topic
from app.generation.schema import DataModel, Phrase, Question, Sentence, require_keys

Stance = Literal["advance", "hold", "withdraw", "caution", "seek_help"]


def _limit_words(maximum: int) -> AfterValidator:
    def validate_word_count(text: str) -> str:
        word_count = len(text.split())
        if word_count > maximum:
            raise ValueError(f"text must have at most {maximum} words, got {word_count}")
        return text

    return AfterValidator(validate_word_count)


ShortSentence = Annotated[Sentence, _limit_words(18)]
LongSentence = Annotated[Sentence, _limit_words(24)]
TopicText = Annotated[Sentence, _limit_words(34)]
ShortQuestion = Annotated[Question, _limit_words(16)]


class LineContent(DataModel):
    """Authored text for one changing line."""

    stance: Stance
    image: Annotated[Phrase, _limit_words(14)]
    gentle_image: Annotated[Phrase, _limit_words(14)] | None = None
    theme: Annotated[Phrase, _limit_words(8)]
    meaning: tuple[ShortSentence, ShortSentence]
    advice: ShortSentence
    followup: ShortQuestion


class HexagramFollowups(DataModel):
    """Follow-up questions for a whole hexagram. `insight` never implies an action."""

    insight: ShortQuestion
    action: ShortQuestion


class HexagramContent(DataModel):
    """Authored text for one hexagram. A pair holds the two variants that Regenerate alternates."""

    number: int = Field(ge=1, le=HEXAGRAM_COUNT)
    name: str
    stance: Stance
    picture: LongSentence
    gentle_picture: LongSentence | None = None
    gentle_theme: Annotated[Phrase, _limit_words(16)]
    situation: tuple[LongSentence, LongSentence]
    topics: Annotated[dict[Topic, tuple[TopicText, TopicText]], require_keys(Topic)]
    counsel: tuple[LongSentence, LongSentence]
    unchanging: LongSentence
    relating: tuple[LongSentence, LongSentence]
    reflection: tuple[ShortQuestion, ShortQuestion]
    followups: HexagramFollowups
    lines: tuple[LineContent, ...] = Field(min_length=LINE_COUNT, max_length=LINE_COUNT)
    all_lines: LineContent | None = None
