"""Reads each item's name, unit and code from the words around its numbers."""

import re
from collections import Counter
from dataclasses import dataclass, field
from itertools import pairwise

from awning.barcodes import is_valid_gtin
from awning.intakes.recognition.columns import Cells
from awning.intakes.recognition.headers import Header
from awning.intakes.recognition.rows import Number, Row, Word
from awning.intakes.recognition.vocabulary import ColumnRole, extract_letters, find_unit
from awning.limits import MAX_BARCODE_LENGTH, MAX_NAME_LENGTH

CODE_PATTERN = re.compile(r"\[\S+\]|\W?[A-Z]{0,4}[-_]?\d{4,}\W?")
INDEX_PATTERN = re.compile(r"(\d{1,3})(?:[.、)]\s?|\s|$)")
# Operators, currency signs and the strokes of a pen.
NOISE_PATTERN = re.compile(r"[^\w&+]+|[一二]")
CHINESE_SPACE_PATTERN = re.compile(r"(?<=[\u4e00-\u9fff]) | (?=[\u4e00-\u9fff])")
# In line heights.
MAX_WRAP_DISTANCE = 1.7


@dataclass
class Item:
    """A row with numbers, and the rows without any that continue its description."""

    row: Row
    cells: Cells
    text_rows: list[Row] = field(default_factory=list)


@dataclass(frozen=True)
class Description:
    name: str
    unit: str | None
    code: str | None
    # The label of the line's size column, on a note that has them.
    size: str | None = None


def attach_text_rows(items: list[Item], text_rows: list[Row], header: Header) -> None:
    """Give each text row to the item before or after it."""
    bounds = [float("-inf"), *(item.row.middle for item in items), float("inf")]
    leading_rows, *inner_groups, trailing_rows = (
        [row for row in text_rows if top < row.middle < bottom] for top, bottom in pairwise(bounds)
    )
    leading_rows = _take_adjacent_rows(items[0].row, leading_rows[::-1])
    trailing_rows = _take_adjacent_rows(items[-1].row, trailing_rows)
    is_first_named = _has_name(items[0], header)
    if not header.cells:
        leading_rows = [] if is_first_named else leading_rows[:1]
    if leading_rows and not (is_first_named and trailing_rows):
        is_text_above = True
    else:
        is_text_above = is_first_named and _is_nearer_following_item(items, inner_groups)
    # Numbers that are centred beside a wrapped name lie half a line from its rows.
    is_centered = any(_measure_distance(item.row, row) < 0.7 for item in items for row in text_rows)
    if is_text_above or is_centered:
        items[0].text_rows += leading_rows

    for (previous, following), rows in zip(pairwise(items), inner_groups, strict=True):
        gaps = _list_gaps([previous.row, *rows, following.row])
        min_boundary_gap = max(gaps) * (0.9 if is_centered else 0.65)
        boundaries = [index for index, gap in enumerate(gaps) if gap >= min_boundary_gap]
        boundary = boundaries[0] if is_text_above else boundaries[-1]
        if not is_centered and _has_name(previous, header) != _has_name(following, header):
            boundary = 0 if _has_name(previous, header) or previous.text_rows else len(rows)
        previous.text_rows += _take_adjacent_rows(previous.row, rows[:boundary])
        following.text_rows += _take_adjacent_rows(following.row, rows[boundary:][::-1])
    if is_centered or not is_text_above:
        items[-1].text_rows += trailing_rows[:2]


def describe_items(items: list[Item], header: Header) -> list[Description]:
    texts = [_join_description(item, header) for item in items]
    indexes = [INDEX_PATTERN.match(text) for text in texts]
    offsets = Counter(int(match[1]) - position for position, match in enumerate(indexes) if match)
    if max(offsets.values(), default=0) >= max(2, len(items) / 2):
        texts = [text[m.end() :] if m else text for text, m in zip(texts, indexes, strict=True)]
    return [_describe_item(item, text, header) for item, text in zip(items, texts, strict=True)]


def _describe_item(item: Item, text: str, header: Header) -> Description:
    parts = text.split()
    codes = [part for part in parts if is_valid_gtin(part)]
    codes += [word.text for word in item.row.words if _is_in_code_column(word, header)]
    codes += [part for part in parts[:1] if CODE_PATTERN.fullmatch(part)]
    name = CHINESE_SPACE_PATTERN.sub("", " ".join(part for part in parts if part not in codes))
    code = max(codes, key=is_valid_gtin).strip("[]*#")[:MAX_BARCODE_LENGTH] if codes else None

    unit = find_unit(item.cells[ColumnRole.QTY].suffix) if ColumnRole.QTY in item.cells else None
    if unit_word := _find_unit_word(item, header):
        unit = find_unit(unit_word.text) or unit_word.text[:MAX_NAME_LENGTH]
    return Description(name[:MAX_NAME_LENGTH], unit, code)


def _list_gaps(rows: list[Row]) -> list[float]:
    return [lower.middle - upper.middle for upper, lower in pairwise(rows)]


def _is_nearer_following_item(items: list[Item], inner_groups: list[list[Row]]) -> bool:
    groups = zip(pairwise(items), inner_groups, strict=True)
    gaps = [_list_gaps([upper.row, *rows, lower.row]) for (upper, lower), rows in groups if rows]
    return sum(group[0] for group in gaps) > 1.15 * sum(group[-1] for group in gaps)


def _measure_distance(first: Row, second: Row) -> float:
    return abs(first.middle - second.middle) / first.height


def _take_adjacent_rows(start: Row, rows: list[Row]) -> list[Row]:
    for index, pair in enumerate(pairwise([start, *rows])):
        if _measure_distance(*pair) > MAX_WRAP_DISTANCE:
            return rows[:index]
    return rows


def _has_name(item: Item, header: Header) -> bool:
    words = [word.text for word in _list_name_words(item, item.row, header)]
    return any(extract_letters(text) and not CODE_PATTERN.fullmatch(text) for text in words)


def _join_description(item: Item, header: Header) -> str:
    rows = sorted([item.row, *item.text_rows], key=lambda row: row.middle)
    return " ".join(word.text for row in rows for word in _list_name_words(item, row, header))


def _list_name_words(item: Item, row: Row, header: Header) -> list[Word]:
    words = [word for word in row.words if not NOISE_PATTERN.fullmatch(word.text)]
    if row is not item.row:
        return words
    money_lefts = [cell.left for role, cell in item.cells.items() if role != ColumnRole.QTY]
    used_words = [*item.cells.values(), _find_unit_word(item, header)]
    words = [
        word
        for word in words
        if word.left < min(money_lefts, default=float("inf"))
        and word not in used_words
        and not _is_in_code_column(word, header)
        and not _is_other_cell(word, row, header)
    ]
    return words[:-1] if words and words[-1].text in ("x", "X", "RM") else words


def _is_other_cell(word: Word, row: Row, header: Header) -> bool:
    role = header.find_role(word)
    if isinstance(word, Number) and not word.suffix:
        index = row.words.index(word)
        is_isolated = index > 0 and all(map(row.is_separate, row.words[index : index + 2]))
        is_count = is_isolated and role != ColumnRole.NAME and not CODE_PATTERN.fullmatch(word.text)
        return is_count or word.decimal_places == 2 or role in (ColumnRole.INDEX, ColumnRole.OTHER)
    return role == ColumnRole.OTHER


def _is_in_code_column(word: Word, header: Header) -> bool:
    return header.find_role(word) == ColumnRole.CODE and word.text.isascii()


def _find_unit_word(item: Item, header: Header) -> Word | None:
    """Return the word under the unit header, or a unit name directly after the quantity."""
    words = item.row.words
    for previous, word in zip([None, *words], words, strict=False):
        if isinstance(word, Number) or NOISE_PATTERN.fullmatch(word.text):
            continue
        follows_qty = previous is not None and previous is item.cells.get(ColumnRole.QTY)
        if header.find_role(word) == ColumnRole.UNIT or (follows_qty and find_unit(word.text)):
            return word
    return None
