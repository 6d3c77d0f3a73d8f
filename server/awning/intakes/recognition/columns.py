"""Locates the quantity, cost and amount columns: by arithmetic first, then by the header."""

import re
from collections.abc import Iterable, Iterator
from decimal import Decimal
from itertools import combinations, product
from statistics import median

from awning.intakes.recognition.headers import NUMERIC_ROLES, Header
from awning.intakes.recognition.rows import Number, Row, Span
from awning.intakes.recognition.vocabulary import ColumnRole, find_unit
from awning.limits import MAX_QTY

Cells = dict[ColumnRole, Number]
Columns = dict[ColumnRole, Span]

ROUNDING_TOLERANCE = Decimal("0.0051")
MAX_NUMBERS_PER_ROW = 10
MULTIPLICATION_PATTERN = re.compile(r"\W?[\d.,]+\D{0,8}[@xX×*]\D{0,4}[\d.,]+\D{0,8}")
# A larger number is a barcode or a phone number.
MAX_CELL_VALUE = 10**8


def is_product_equal(qty: Decimal, cost: Decimal, amount: Decimal) -> bool:
    return abs(qty * cost - amount) < ROUNDING_TOLERANCE


def merge_split_figures(rows: list[Row]) -> None:
    """Move an amount that is printed beside the name to the adjacent row that reads "2 @ 1.50"."""
    for index, row in enumerate(rows):
        if len(row.numbers) != 2 or not MULTIPLICATION_PATTERN.fullmatch(row.text):
            continue
        qty, cost = (number.value for number in row.numbers)
        for other_row in rows[max(index - 1, 0) : index] + rows[index + 1 : index + 2]:
            is_name_row = other_row.numbers and not MULTIPLICATION_PATTERN.match(other_row.text)
            if is_name_row and is_product_equal(qty, cost, other_row.numbers[-1].value):
                amount_index = other_row.words.index(other_row.numbers[-1])
                if amount_index > 0:
                    row.words += other_row.words[amount_index:]
                    del other_row.words[amount_index:]
                    break


def locate_columns(rows: list[Row], header: Header) -> Columns:
    header_columns = _locate_by_header(rows, header)
    triples = [cells for row in rows for cells in _list_consistent_triples(row, header)]
    if not {ColumnRole.COST, ColumnRole.AMOUNT} <= set(header.roles):
        # Whole numbers multiply by chance: line 1, 5 ordered, 5 delivered.
        triples = [cells for cells in triples if cells[ColumnRole.AMOUNT].decimal_places]
    groups = ([cells for cells in triples if _is_aligned(cells, {**seed})] for seed in triples)
    group = max(groups, key=lambda group: _score_group(group, header), default=[])
    complete_count = sum(
        len(read_cells(row, header_columns, header)) == len(header_columns) for row in rows
    )
    if not group or (ColumnRole.QTY in header_columns and 2 * len(group) < complete_count):
        return header_columns
    return {role: _get_median_span(cells[role] for cells in group) for role in NUMERIC_ROLES}


def read_cells(row: Row, columns: Columns, header: Header) -> Cells:
    """Return the numbers of `row` that lie in `columns`."""
    if len(columns) == len(NUMERIC_ROLES):
        triples = _list_consistent_triples(row, header)
        nearest = min(triples, key=lambda cells: _measure_offset(cells, columns), default=None)
        if nearest and _is_aligned(nearest, columns, max_gap=1.5):
            return nearest
    cells: Cells = {}
    pairs = product(columns, _list_cell_numbers(row))
    for role, number in sorted(pairs, key=lambda pair: columns[pair[0]].measure_gap(pair[1])):
        is_free = role not in cells and number not in cells.values()
        if is_free and _is_aligned({role: number}, columns) and _fits_role(number, role, row):
            cells[role] = number
    return cells


def _fits_role(number: Number, role: ColumnRole, row: Row) -> bool:
    """Reject a code, or a size in a name, that happens to lie in a numeric column."""
    if role == ColumnRole.QTY:
        return number.value <= MAX_QTY
    return not find_unit(number.suffix) and (number.decimal_places > 0 or row.is_separate(number))


def _list_cell_numbers(row: Row) -> list[Number]:
    numbers = [cell for cell in row.numbers if cell.value < MAX_CELL_VALUE and cell.suffix != "%"]
    return numbers[-MAX_NUMBERS_PER_ROW:]


def _list_consistent_triples(row: Row, header: Header) -> Iterator[Cells]:
    for first, second, amount in combinations(_list_cell_numbers(row), 3):
        if amount.value and is_product_equal(first.value, second.value, amount.value):
            qty, cost = (
                (second, first) if _is_cost_first(first, second, header) else (first, second)
            )
            if qty.value <= MAX_QTY:
                yield dict(zip(NUMERIC_ROLES, (qty, cost, amount), strict=True))


def _is_cost_first(first: Number, second: Number, header: Header) -> bool:
    """Decide by the headers above the numbers, then by their form, then by the header's order."""
    cell_roles = (header.find_role(first), header.find_role(second))
    if set(cell_roles) == {ColumnRole.QTY, ColumnRole.COST}:
        return cell_roles[0] == ColumnRole.COST
    is_first_money, is_second_money = (
        number.decimal_places == 2 and not find_unit(number.suffix) for number in (first, second)
    )
    if is_first_money != is_second_money:
        return is_first_money
    roles = [role for role in header.roles if role in (ColumnRole.QTY, ColumnRole.COST)]
    return ColumnRole.QTY in roles and roles[0] == ColumnRole.COST


def _is_aligned(cells: Cells, columns: Columns, max_gap: float = 0.5) -> bool:
    """`max_gap` is in line heights."""
    return all(
        columns[role].measure_gap(cell) < max_gap * cell.height for role, cell in cells.items()
    )


def _measure_offset(cells: Cells, columns: Columns) -> float:
    return sum(max(columns[role].measure_gap(cell), 0) for role, cell in cells.items())


def _score_group(group: list[Cells], header: Header) -> tuple[int, int, float]:
    """Prefer the most rows, then agreement with the header, then the rightmost cells."""
    cells = group[0]
    return (
        len({cells[ColumnRole.AMOUNT] for cells in group}),
        sum(header.find_role(cell) == role for role, cell in cells.items()),
        sum(cell.left for cell in cells.values()),
    )


def _get_median_span(spans: Iterable[Span]) -> Span:
    lefts, rights = zip(*((span.left, span.right) for span in spans), strict=True)
    return Span(median(lefts), median(rights))


def _locate_by_header(rows: list[Row], header: Header) -> Columns:
    """Pair header cells with the columns of numbers, nearest first."""
    spans = _cluster_numbers(rows)
    header_cells = [cell for cell in header.cells if cell.role != ColumnRole.UNIT]
    columns: Columns = {}
    while spans and header_cells:
        cell, span = min(product(header_cells, spans), key=lambda pair: Span.measure_gap(*pair))
        header_cells.remove(cell)
        spans.remove(span)
        if cell.role in NUMERIC_ROLES and cell.measure_gap(span) < 4 * rows[0].height:
            columns.setdefault(cell.role, span)
    return columns


def _cluster_numbers(rows: list[Row]) -> list[Span]:
    clusters: list[list[Number]] = []
    for number in (number for row in rows for number in _list_cell_numbers(row)):
        cluster = next((c for c in clusters if _get_median_span(c).measure_gap(number) < 0), None)
        if cluster:
            cluster.append(number)
        else:
            clusters.append([number])
    min_size = max(map(len, clusters), default=0) / 2
    return [_get_median_span(cluster) for cluster in clusters if len(cluster) >= min_size]
