import pytest

from app.generation.sensitivity.term_index import TermIndex


def find_match_indices(term, text):
    term_index = TermIndex([(term, "value")], {"animal": "cat dog"}, {"find": "discover"})
    return [indices for _, indices in term_index.find_matches(text.split())]


@pytest.mark.parametrize(
    ("term", "text", "expected"),
    [
        ("run/walk home", "we walk home", range(1, 3)),
        ("run home", "we ran home", range(1, 3)),
        ("<animal> food", "dog food", range(2)),
        ("go back? home", "go home", range(2)),
        ("feed * cat", "feed our cat", range(3)),
        ("feed ~ cat", "feed our old grey cat", range(5)),
        ("# cat", "12 cats", range(2)),
        ("feed the cat", "feed the grey cat", range(4)),
        ("feed a/the cat", "feed a grey cat", range(4)),
        ("find food", "discovered food", range(2)),
    ],
)
def test_term_matches_its_words(term, text, expected):
    assert find_match_indices(term, text) == [expected]


@pytest.mark.parametrize(
    ("term", "text"),
    [
        ("ran home", "we run home"),
        ("discover food", "find food"),
        ("feed ~ cat", "feed our very old grey cat"),
        ("feed ~ cat", "feed ¶ cat"),
    ],
)
def test_term_rejects_other_words(term, text):
    assert find_match_indices(term, text) == []
