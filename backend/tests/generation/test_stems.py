import pytest

from app.generation.sensitivity.folding import fold_text
from app.generation.sensitivity.stems import compile_stem_terms


@pytest.mark.parametrize(
    ("term", "text"),
    [
        ("cansad/hart de", "Estoy cansada  de esto"),
        ("pai_", "meu pai"),
        ("*azepam", "diazepam"),
        ("grund ~ leben", "kein Grund mehr zu leben"),
        ("zlamal", "Złamał"),
        ("活着 ~ 意义", "活着还有什么意义"),
        ("가고 싶", "가고싶어"),
    ],
)
def test_stem_term_matches_text(term, text):
    assert compile_stem_terms([term]).search(fold_text(text))


@pytest.mark.parametrize(
    ("term", "text"),
    [
        ("hart", "chart"),
        ("pai_", "paint"),
        ("grund ~ leben", "kein Grund. Leben"),
        ("grund ~ leben", "ein Grund für den langen Umzug in ein neues Leben"),
    ],
)
def test_stem_term_rejects_other_text(term, text):
    assert compile_stem_terms([term]).search(fold_text(text)) is None
