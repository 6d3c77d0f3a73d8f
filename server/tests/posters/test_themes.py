import re
from importlib.resources import files

import pytest

from awning.posters.holidays import HOLIDAY_DATES
from awning.posters.localization import MESSAGES
from awning.posters.palettes import PALETTES
from awning.posters.themes import HOLIDAY_THEMES, MOTIF_PATTERNS, NICHE_THEMES, find_motif

THEMES = [*NICHE_THEMES.values(), *HOLIDAY_THEMES.values()]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Gala apples", "apple"),
        ("Apple juice", "bottle"),
        ("原味酸奶", "yogurt"),
        ("Steam iron", None),
    ],
)
def test_motif_follows_the_head_noun(name, expected):
    assert find_motif(name) == expected


def test_used_motifs_equal_the_drawn_ones():
    paths = (files("awning.posters") / "templates" / "motifs").iterdir()
    drawn_motifs = {name for path in paths for name in re.findall(r' id="(\w+)"', path.read_text())}

    assert {motif for theme in THEMES for motif in theme.motifs} | {*MOTIF_PATTERNS} == drawn_motifs


def test_used_palettes_equal_the_defined_ones():
    assert {name for theme in THEMES for name in theme.palettes} == set(PALETTES)


@pytest.mark.parametrize("language", MESSAGES)
def test_every_niche_has_copy(language):
    assert set(MESSAGES[language]["niches"]) == {theme.key for theme in NICHE_THEMES.values()}


@pytest.mark.parametrize("language", MESSAGES)
def test_every_holiday_has_copy_and_a_theme(language):
    assert set(MESSAGES[language]["holidays"]) == set(HOLIDAY_THEMES) == set(HOLIDAY_DATES)
