"""Adds up the weights of the concepts that occur in a text, in any order."""

from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from typing import NamedTuple

from app.generation.sensitivity.cue_content import CATEGORIES, Category, CueData, WordData
from app.generation.sensitivity.folding import WordSplitter, fold_text
from app.generation.sensitivity.spelling import SpellingIndex
from app.generation.sensitivity.stems import compile_stem_terms
from app.generation.sensitivity.term_index import TermIndex

# Weak cues co-occur by chance in a long text, so each block of this many characters costs one point.
_CHARACTERS_PER_PENALTY_POINT = 180


class Cue(NamedTuple):
    """Evidence for a category, or against it when `weight` is negative."""

    category: Category
    concept: str
    term: str
    weight: int


class Idiom(NamedTuple):
    """A harmless phrase, which cancels the overlapping cues of `category`."""

    category: Category


class CueScorer:
    """Scores text for every category."""

    def __init__(self, word_data: WordData, cue_data: Mapping[Category, Sequence[CueData]]) -> None:
        files = [(category, data) for category in CATEGORIES for data in cue_data[category]]
        terms = [term for category, data in files for term in _iterate_terms(category, data)]
        self._splitter = WordSplitter(word_data.replacements, word_data.filler_words)
        self._term_index = TermIndex(terms, word_data.word_classes, word_data.synonyms)
        self._spelling = SpellingIndex(self._term_index.get_words())
        self._stem_patterns = [
            (compile_stem_terms(stem_terms), category, concept, weight)
            for category, data in files
            for concept, terms_by_weight in data.stems.items()
            for weight, stem_terms in terms_by_weight.items()
        ]

    def calculate_scores(self, text: str) -> dict[Category, int]:
        """Return the score of each category: the sum of the weights of its cues in `text`."""
        length_penalty = len(text) // _CHARACTERS_PER_PENALTY_POINT
        scores = dict.fromkeys(CATEGORIES, -length_penalty)
        for cue in self.find_cues(text):
            scores[cue.category] += cue.weight
        return scores

    def find_cues(self, text: str) -> list[Cue]:
        """Return the cues that count towards the scores of `text`."""
        folded_text = fold_text(text)
        words = [self._spelling.correct_word(word) for word in self._splitter.split_words(folded_text)]
        cues = _select_strongest_cues(_remove_idioms(self._term_index.find_matches(words)))
        return cues + self._find_stem_cues(folded_text)

    def _find_stem_cues(self, folded_text: str) -> list[Cue]:
        """Return the strongest stem cue of each concept."""
        cues = [
            Cue(category, concept, match.group(), weight)
            for pattern, category, concept, weight in self._stem_patterns
            if (match := pattern.search(folded_text))
        ]
        cues.sort(key=lambda cue: cue.weight)
        return list({(cue.category, cue.concept): cue for cue in cues}.values())


def _remove_idioms(matches: Sequence[tuple[Cue | Idiom, range]]) -> list[tuple[Cue, range]]:
    """Return the cue matches that overlap no idiom of their category."""
    idiom_indices: defaultdict[Category, set[int]] = defaultdict(set)
    for value, indices in matches:
        if isinstance(value, Idiom):
            idiom_indices[value.category].update(indices)
    return [
        (value, indices)
        for value, indices in matches
        if isinstance(value, Cue) and idiom_indices[value.category].isdisjoint(indices)
    ]


def _select_strongest_cues(matches: Sequence[tuple[Cue, range]]) -> list[Cue]:
    """Return the strongest cue of each concept, skipping one whose words stronger cues already cover."""
    cues: dict[tuple[Category, str], Cue] = {}
    covered_indices: defaultdict[Category, set[int]] = defaultdict(set)
    for cue, indices in sorted(matches, key=_get_sort_key):
        key = (cue.category, cue.concept)
        if key not in cues and not covered_indices[cue.category].issuperset(indices):
            cues[key] = cue
            covered_indices[cue.category].update(indices)
    return list(cues.values())


def _get_sort_key(match: tuple[Cue, range]) -> tuple[int, int, Cue]:
    cue, indices = match
    return -abs(cue.weight), -len(indices), cue


def _iterate_terms(category: Category, data: CueData) -> Iterator[tuple[str, Cue | Idiom]]:
    for term in data.idioms:
        yield term, Idiom(category)
    for concept, terms_by_weight in data.concepts.items():
        for weight, terms in terms_by_weight.items():
            for term in terms:
                yield term, Cue(category, concept, term, weight)
