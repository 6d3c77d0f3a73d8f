"""Fits text into a box: wraps it, then shrinks it, then truncates it."""

import re
from dataclasses import dataclass
from itertools import accumulate, pairwise
from unicodedata import east_asian_width

from uniseg.linebreak import line_break_units  # type: ignore[import-untyped]

from awning.posters.fonts import UNITS_PER_EM, ShapedText, Typeface, shape_text

PHRASE_PATTERN = re.compile(r"([^ ·，、。！？：]+)([ ·，、。！？：]*)")
# Chinese may break between any two characters, which would split the words of a short phrase.
MAX_UNBROKEN_PHRASE_LENGTH = 7
MAX_UNBROKEN_WORD_LENGTH = 20
# A Chinese character takes two columns.
MAX_NAME_COLUMNS = 60
# In font units, between the ink of two lines.
MIN_LINE_GAP = 130
MIN_FONT_SIZE = 20
MIN_FONT_SCALE = 0.2
SHRINK_FACTOR = 0.95


@dataclass(frozen=True)
class TextBlock:
    lines: list[ShapedText]
    font_size: float
    # In font units.
    line_height: int

    @property
    def scale(self) -> float:
        return self.font_size / UNITS_PER_EM

    @property
    def baselines(self) -> list[float]:
        return [offset * self.scale for offset in accumulate(self._list_advances())]

    @property
    def width(self) -> float:
        return max(line.width for line in self.lines) * self.scale

    @property
    def height(self) -> float:
        return self.baselines[-1] + self.lines[-1].descent * self.scale

    def _list_advances(self) -> list[int]:
        return [self.lines[0].ascent] + [
            max(self.line_height, upper.descent + MIN_LINE_GAP + lower.ascent)
            for upper, lower in pairwise(self.lines)
        ]


def fit_text(
    text: str, typeface: Typeface, max_font_size: float, width: float, height: float
) -> TextBlock:
    """Return the non-empty `text` at the largest font size at which it fits the box."""
    segments = _split_segments(text.upper() if typeface.is_uppercase else text)

    def is_fitting(block: TextBlock) -> bool:
        return block.width <= width and block.height <= height

    min_font_size = min(max(MIN_FONT_SIZE, max_font_size * MIN_FONT_SCALE), height * 0.8)
    block = _wrap_segments(segments, typeface, max_font_size, width)
    while not is_fitting(block) and block.font_size > min_font_size:
        block = _wrap_segments(segments, typeface, block.font_size * SHRINK_FACTOR, width)

    kept_text = "".join(segments)
    while not is_fitting(block) and kept_text:
        kept_text = kept_text[: int(len(kept_text) * SHRINK_FACTOR)].rstrip()
        segments = _split_segments(f"{kept_text}…")
        block = _wrap_segments(segments, typeface, block.font_size, width)

    # The narrowest measure with the same line count gives lines of even length.
    while len(block.lines) > 1:
        narrower = _wrap_segments(segments, typeface, block.font_size, block.width * 0.98)
        is_better = len(narrower.lines) == len(block.lines) and narrower.width < block.width
        if not (is_better and is_fitting(narrower)):
            break
        block = narrower
    return block


def shorten_name(name: str) -> str:
    """Truncate a name that would fit only as a paragraph of small print."""
    end_columns = accumulate(2 if east_asian_width(character) == "W" else 1 for character in name)
    kept_length = sum(column <= MAX_NAME_COLUMNS for column in end_columns)
    return f"{name[:kept_length].rstrip()}…" if kept_length < len(name) else name


def _split_segments(text: str) -> list[str]:
    """Split `text` at its line break opportunities."""
    segments: list[str] = []
    for phrase, separator in PHRASE_PATTERN.findall(text) or [(text, "")]:
        is_short = len(phrase) <= MAX_UNBROKEN_PHRASE_LENGTH
        for word in [phrase] if is_short else line_break_units(phrase):
            segments.extend([word] if len(word) <= MAX_UNBROKEN_WORD_LENGTH else word)
        segments[-1] += separator
    return segments


def _wrap_segments(
    segments: list[str], typeface: Typeface, font_size: float, width: float
) -> TextBlock:
    max_line_width = width * UNITS_PER_EM / font_size

    def measure_width(text: str) -> int:
        return shape_text(text, typeface).width

    lines = [segments[0]]
    line_width = measure_width(segments[0])
    for previous, segment in pairwise(segments):
        # Measuring a segment together with the previous one includes the kerning between them.
        previous_x = line_width - measure_width(previous)
        if previous_x + measure_width(previous + segment.rstrip()) > max_line_width:
            lines.append(segment)
            line_width = measure_width(segment)
        else:
            lines[-1] += segment
            line_width = previous_x + measure_width(previous + segment)
    # A separator at the end of a line would pull centred text to the left.
    shaped_lines = [shape_text(line.rstrip(" ·，、。"), typeface) for line in lines]
    return TextBlock(shaped_lines, font_size, typeface.line_height)
