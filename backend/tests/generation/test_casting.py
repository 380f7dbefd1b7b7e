from itertools import product

import pytest

from app.generation.casting import get_changing_positions, get_primary_number, get_resulting_number


@pytest.mark.parametrize(
    ("lines", "expected"),
    [([7] * 6, 1), ([8] * 6, 2), ([7, 8, 8, 8, 7, 8], 3), ([8, 8, 7, 8, 8, 7], 52), ([6, 7, 8, 9, 9, 9], 6)],
)
def test_primary_number_reads_lines_from_the_bottom(lines, expected):
    assert get_primary_number(lines) == expected


def test_each_figure_has_its_own_number():
    assert sorted(get_primary_number(lines) for lines in product((7, 8), repeat=6)) == list(range(1, 65))


@pytest.mark.parametrize(
    ("lines", "expected"), [([9] * 6, 2), ([7, 7, 9, 8, 7, 8], 60), ([6, 8, 9, 6, 6, 9], 17)]
)
def test_resulting_number_flips_changing_lines(lines, expected):
    assert get_resulting_number(lines) == expected


def test_cast_without_changing_lines_has_no_resulting_number():
    assert get_resulting_number([7, 8, 7, 8, 7, 8]) is None


def test_changing_positions_start_at_one():
    assert get_changing_positions([6, 7, 8, 9, 9, 9]) == [1, 4, 5, 6]
