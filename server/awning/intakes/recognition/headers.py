"""Finds the table's header row and the role of each of its cells."""

from dataclasses import dataclass
from itertools import takewhile

from awning.intakes.recognition.rows import Row, Span
from awning.intakes.recognition.vocabulary import (
    HEADER_PATTERN,
    ROLES_BY_HEADER_WORD,
    ColumnRole,
    extract_letters,
    measure_coverage,
)

NUMERIC_ROLES = (ColumnRole.QTY, ColumnRole.COST, ColumnRole.AMOUNT)


@dataclass(frozen=True, eq=False)
class HeaderCell(Span):
    text: str
    role: ColumnRole


@dataclass(frozen=True)
class Header:
    """A page without a header has no cells, and its body starts at row 0."""

    cells: list[HeaderCell]
    body_index: int

    @property
    def roles(self) -> list[ColumnRole]:
        return [cell.role for cell in self.cells]

    def find_role(self, span: Span) -> ColumnRole | None:
        """Return the role of the cell that overlaps `span` the most."""
        cell = min(self.cells, key=span.measure_gap, default=None)
        return cell.role if cell and span.measure_gap(cell) < 0 else None


def find_header(rows: list[Row]) -> Header:
    """Return the header with the most roles. A tie goes to the most roles in the first row."""
    indexes = [index for index, row in enumerate(rows) if _is_header_row(row)]
    indexes.sort(key=lambda index: -_score_header(Header(_read_cells(rows[index]), index)))
    headers = [_read_header(rows, index) for index in indexes]
    table_headers = [header for header in headers if _score_header(header) >= 2]
    return max(table_headers, key=_score_header, default=Header([], 0))


def _is_header_row(row: Row) -> bool:
    has_amount = any(number.decimal_places for number in row.numbers)
    return not has_amount and measure_coverage(HEADER_PATTERN, row.text) >= 0.6


def _score_header(header: Header) -> int:
    return len({ColumnRole.NAME, *NUMERIC_ROLES}.intersection(header.roles))


def _continues_header(row: Row) -> bool:
    is_annotation = all(word.text.startswith("(") for word in row.words)
    return is_annotation or (not row.numbers and measure_coverage(HEADER_PATTERN, row.text) > 0.85)


def _read_header(rows: list[Row], index: int) -> Header:
    cells = _read_cells(rows[index])
    lower_rows = list(takewhile(_continues_header, rows[index + 1 : index + 3]))
    for lower_cell in (cell for row in lower_rows for cell in _read_cells(row)):
        upper_cell = next((cell for cell in cells if cell.measure_gap(lower_cell) < 0), None)
        if upper_cell:
            cells.remove(upper_cell)
        cells.append(_join_cells(upper_cell, lower_cell) if upper_cell else lower_cell)
    if any(cell.role == ColumnRole.DELIVERED_QTY for cell in cells):
        roles = {ColumnRole.QTY: ColumnRole.OTHER, ColumnRole.DELIVERED_QTY: ColumnRole.QTY}
        cells = [
            HeaderCell(cell.left, cell.right, cell.text, roles.get(cell.role, cell.role))
            for cell in cells
        ]
    return Header(sorted(cells, key=lambda cell: cell.left), index + 1 + len(lower_rows))


def _join_cells(upper_cell: HeaderCell, lower_cell: HeaderCell) -> HeaderCell:
    text = upper_cell.text + lower_cell.text
    role = ROLES_BY_HEADER_WORD.get(text, lower_cell.role)
    return HeaderCell(lower_cell.left, lower_cell.right, text, role)


def _read_cells(row: Row) -> list[HeaderCell]:
    """Match on the row's letters, because OCR drops some spaces and adds others."""
    text = ""
    spans: list[Span] = []
    for word in row.words:
        letters = extract_letters(word.text)
        if letters.isascii() and measure_coverage(HEADER_PATTERN, letters) < 0.5:
            continue
        # Chinese headers are often letter-spaced, so only a gap between Latin words ends a cell.
        if spans and letters.isascii() and word.left - spans[-1].right > 0.6 * word.height:
            text += " "
            spans.append(spans[-1])
        width = (word.right - word.left) / max(len(letters), 1)
        lefts = (word.left + index * width for index in range(len(letters)))
        spans += [Span(left, left + width) for left in lefts]
        text += letters
    return [
        HeaderCell(
            spans[match.start()].left,
            spans[match.end() - 1].right,
            match[0],
            ROLES_BY_HEADER_WORD[match[0]],
        )
        for match in HEADER_PATTERN.finditer(text)
    ]
