"""Reads a clothing note that has one quantity column per size."""

import re
from dataclasses import dataclass, replace
from decimal import Decimal
from itertools import groupby, pairwise

from awning.intakes.recognition.headers import Header, HeaderCell
from awning.intakes.recognition.rows import Number, Row, Span, Word
from awning.intakes.recognition.vocabulary import ColumnRole

SIZE_PATTERN = re.compile(r"(X{0,4}|[2-6]X)[SL]|M|\d{1,3}([.,]5)?", re.IGNORECASE)
MIN_SIZE_COUNT = 2
# The farthest that a cell lies from the centre of its size's label, in column widths.
MAX_CELL_OFFSET = 0.48


@dataclass(frozen=True)
class SizeRun:
    """The quantities of one row by size label."""

    quantities: dict[str, Decimal]
    is_total_printed: bool


def collapse_size_columns(rows: list[Row], header: Header) -> tuple[Header, dict[Row, SizeRun]]:
    """Rewrite `rows` as an ordinary table, with one quantity column in place of the size columns.

    Return that table's header, and what each row had in the size columns.
    """
    labels, body_index = _find_size_labels(rows, header)
    cells_by_row = {row: cells for row in rows[body_index:] if (cells := _read_cells(row, labels))}
    if not cells_by_row:
        return header, {}
    printed_totals = [_find_printed_total(row, cells) for row, cells in cells_by_row.items()]
    totals = [total for total in printed_totals if total and total.left > labels[-1].right]
    is_total_printed = 2 * len(totals) >= len(cells_by_row)
    size_span = _get_size_span(labels)
    qty_span: Span = totals[0] if is_total_printed else Span(labels[0].left, labels[-1].right)
    size_runs = {}
    for row, cells in cells_by_row.items():
        row.words = [word for word in row.words if not _is_size_cell(word, size_span)]
        if not is_total_printed:
            _insert_sum(row, list(cells.values()), qty_span)
        quantities = {size: cell.value for size, cell in cells.items() if cell.value}
        size_runs[row] = SizeRun(quantities, is_total_printed)
    rows[:] = [row for row in rows if row.words]
    return _build_header(header, qty_span, body_index), size_runs


def _get_center(span: Span) -> float:
    return (span.left + span.right) / 2


def _find_size_labels(rows: list[Row], header: Header) -> tuple[list[Word], int]:
    """Return the labels, in the header or alone on the row below it, and the first body index."""
    if not header.cells:
        return [], header.body_index
    for index in range(max(header.body_index - 2, 0), min(header.body_index + 1, len(rows))):
        words = rows[index].words
        groups = groupby(words, lambda word: bool(SIZE_PATTERN.fullmatch(word.text)))
        labels = max((list(group) for is_size, group in groups if is_size), key=len, default=[])
        is_label_row = index == header.body_index - 1 or labels == words
        if is_label_row and _is_size_range(labels, header):
            return labels, max(header.body_index, index + 1)
    return [], header.body_index


def _is_size_range(labels: list[Word], header: Header) -> bool:
    values = [label.value for label in labels if isinstance(label, Number)]
    return (
        len({label.text.upper() for label in labels}) == len(labels) >= MIN_SIZE_COUNT
        and values == sorted(values)
        and all(
            header.find_role(label) not in (ColumnRole.COST, ColumnRole.AMOUNT) for label in labels
        )
    )


def _get_max_offset(labels: list[Word]) -> float:
    centers = map(_get_center, labels)
    return MAX_CELL_OFFSET * min(right - left for left, right in pairwise(centers))


def _get_size_span(labels: list[Word]) -> Span:
    max_offset = _get_max_offset(labels)
    return Span(_get_center(labels[0]) - max_offset, _get_center(labels[-1]) + max_offset)


def _is_size_cell(word: Word, size_span: Span) -> bool:
    return size_span.left < _get_center(word) < size_span.right


def _read_cells(row: Row, labels: list[Word]) -> dict[str, Number]:
    return {
        label.text.upper(): number
        for label in labels
        for number in row.numbers
        if number.decimal_places == 0
        and abs(_get_center(number) - _get_center(label)) < _get_max_offset(labels)
    }


def _find_printed_total(row: Row, cells: dict[str, Number]) -> Number | None:
    total = sum(cell.value for cell in cells.values())
    last_right = max(cell.right for cell in cells.values())
    counts = (number for number in row.numbers if number.decimal_places == 0)
    return next(
        (count for count in counts if count.left > last_right and count.value == total), None
    )


def _insert_sum(row: Row, cells: list[Number], span: Span) -> None:
    total = sum((cell.value for cell in cells), Decimal(0))
    least_certain_cell = min(cells, key=lambda cell: cell.confidence)
    number = replace(
        least_certain_cell, left=span.left, right=span.right, text=str(total), value=total
    )
    row.words = sorted([*row.words, number], key=lambda word: word.left)


def _build_header(header: Header, qty_span: Span, body_index: int) -> Header:
    cells = [
        cell
        for cell in header.cells
        if cell.role != ColumnRole.QTY and cell.measure_gap(qty_span) > 0
    ]
    cells.append(HeaderCell(qty_span.left, qty_span.right, "", ColumnRole.QTY))
    return Header(sorted(cells, key=lambda cell: cell.left), body_index)
