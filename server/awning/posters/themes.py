"""Chooses illustrations, colours and copy by niche, and an illustration by product name."""

import re
import tomllib
from dataclasses import dataclass
from importlib.resources import files

_DATA = tomllib.loads((files("awning.posters") / "themes.toml").read_text("utf-8"))
# For a product that no keyword matches; none of these shows a particular kind of goods.
NEUTRAL_MOTIFS = ("tote", "gift", "tag")


@dataclass(frozen=True)
class Theme:
    # Selects the copy in the locale files.
    key: str
    # Ids in `templates/motifs/`, the most typical first.
    motifs: list[str]
    palettes: list[str]


def _compile_keywords(keywords: str) -> re.Pattern[str]:
    alternatives = [rf"\b{word}(?:e?s)?\b" if word.isascii() else word for word in keywords.split()]
    return re.compile("|".join(alternatives), re.IGNORECASE | re.ASCII)


NICHE_THEMES = {niche: Theme(**values) for niche, values in _DATA["niches"].items()}
HOLIDAY_THEMES = {key: Theme(key, **values) for key, values in _DATA["holidays"].items()}
MOTIF_PATTERNS = {motif: _compile_keywords(words) for motif, words in _DATA["keywords"].items()}


def get_niche_theme(niche: str) -> Theme:
    return NICHE_THEMES.get(niche, NICHE_THEMES["general"])


def find_motif(name: str) -> str | None:
    """Return the motif of the last keyword in `name`, which is its head noun: "apple juice"."""
    matches = [
        (match.end(), len(match.group()), motif)
        for motif, pattern in MOTIF_PATTERNS.items()
        for match in pattern.finditer(name)
    ]
    return max(matches)[-1] if matches else None
