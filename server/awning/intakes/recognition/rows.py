"""Groups positioned words into rows and parses the numbers among them."""

import re
import unicodedata
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, replace
from decimal import Decimal
from statistics import fmean

from awning.intakes.recognition.vocabulary import find_unit

NUMBER_PATTERN = re.compile(
    r"(?:[$£€¥@=*x×]|RM|USD|RMB|CNY|EUR|GBP|Rs\.?|[A-Z]{1,2}\$)*"
    r"(?P<digits>\d(?:[\d.,]{0,14}\d)?)[.,]?(?P<suffix>\D{0,8})",
    re.IGNORECASE,
)
# A currency, an operator, a percent sign, a per-unit note or a tax code.
NUMBER_SUFFIX_PATTERN = re.compile(r"[元€$%*#xX×@=]?(/\w+)?|SR|ZRL?|[ABSTZ]")
# The positions at which one recognised word holds two cells.
CELL_BOUNDARY_PATTERN = re.compile(
    r"(?<=[\d\u4e00-\u9fff])(?=[xX×*][$£€¥]?\d+(?:[.,]\d+$|[.,\d]*[=/元]))"
    r"|(?:(?<=[.,]\d)|(?<=[.,]\d\d))(?=[xX×*]\d)"
    r"|(?=[@=])|(?<=\D:)|\||(?<=[a-z])(?=[$£€¥])"
    r"|(?<=\d)(?=[A-Z][A-Za-z]{2})"
    r"|(?<=\d\.\d\d)(?=[1-9]\d*\.\d\d$)"
    r"|(?<=[\u4e00-\u9fff])(?=¥?\d+\.\d\d元?$)"
)


@dataclass(frozen=True, eq=False)
class Span:
    left: float
    right: float

    def measure_gap(self, other: "Span") -> float:
        """Return the horizontal distance to `other`, which is negative when they overlap."""
        return max(self.left, other.left) - min(self.right, other.right)


@dataclass(frozen=True, eq=False)
class Word(Span):
    text: str
    middle: float
    height: float
    # That of the least certain character, from 0 to 1.
    confidence: float


@dataclass(frozen=True, eq=False)
class Number(Word):
    value: Decimal
    suffix: str

    @property
    def decimal_places(self) -> int:
        return -int(self.value.as_tuple().exponent)


@dataclass(eq=False)
class Row:
    words: list[Word]

    @property
    def middle(self) -> float:
        return fmean(word.middle for word in self.words)

    @property
    def height(self) -> float:
        return fmean(word.height for word in self.words)

    @property
    def numbers(self) -> list[Number]:
        return [word for word in self.words if isinstance(word, Number)]

    @property
    def text(self) -> str:
        return " ".join(word.text for word in self.words)

    def is_separate(self, word: Word) -> bool:
        """Tell whether `word` stands apart from the text before it, unlike the 12 of "Eggs 12"."""
        earlier_words = self.words[: self.words.index(word)]
        return all(word.measure_gap(other) > 0.8 * word.height for other in earlier_words)


def group_rows(raw_words: Iterable[Word]) -> list[Row]:
    """Return rows from top to bottom. A row follows its latest words, so it may curve."""
    words = [part for word in raw_words for part in _split_cells(word)]
    endings = [match[1] for word in words if (match := re.search(r"\d([.,])\d\d\b", word.text))]
    group_separator = "." if endings.count(",") > endings.count(".") else ","
    rows: list[Row] = []
    for word in sorted(words, key=lambda word: word.left):
        offsets = {row: abs(Row(row.words[-2:]).middle - word.middle) for row in rows}
        row = min(offsets, key=offsets.__getitem__, default=None)
        if row is None or offsets[row] > 0.42 * max(word.height, row.height):
            row = Row([])
            rows.append(row)
        elif group_separator == "." and _continues_amount(row.words[-1], word):
            thousands = row.words.pop()
            word = replace(word, left=thousands.left, text=thousands.text + word.text)
        row.words.append(_parse_number(word, group_separator) or word)
    return sorted(rows, key=lambda row: row.middle)


def _continues_amount(previous: Word, word: Word) -> bool:
    """Tell whether the two words are one amount whose thousands a space separates: 1 472,04."""
    is_adjacent = word.measure_gap(previous) < 0.4 * word.height
    return is_adjacent and bool(
        re.fullmatch(r"\d{1,3} \d{3},\d\d\D?", f"{previous.text} {word.text}")
    )


def _split_cells(word: Word) -> Iterator[Word]:
    text = unicodedata.normalize("NFKC", word.text)
    character_width = (word.right - word.left) / len(text)
    left = word.left
    for part in filter(None, CELL_BOUNDARY_PATTERN.split(text)):
        right = left + len(part) * character_width
        yield replace(word, text=part, left=left, right=right)
        left = right


def _parse_number(word: Word, group_separator: str) -> Number | None:
    match = NUMBER_PATTERN.fullmatch(word.text.strip("/\\_~'`√✓"))
    if not match:
        return None
    suffix = match["suffix"]
    if not (NUMBER_SUFFIX_PATTERN.fullmatch(suffix) or find_unit(suffix)):
        return None
    digits = match["digits"]
    if not digits.startswith("0"):
        digits = re.sub(rf"\{group_separator}(?=\d{{3}}\b)", "", digits)
    *whole_parts, last_part = re.split("[.,]", digits)
    value = Decimal(f"{''.join(whole_parts)}.{last_part}" if whole_parts else last_part)
    return Number(**vars(word), value=value, suffix=suffix)
