"""Reads the table of goods from the words of one page."""

import re
from dataclasses import dataclass, field, replace
from decimal import Decimal
from statistics import fmean

from awning.intakes.recognition.columns import (
    MAX_CELL_VALUE,
    Cells,
    Columns,
    locate_columns,
    merge_split_figures,
    read_cells,
)
from awning.intakes.recognition.descriptions import (
    Description,
    Item,
    attach_text_rows,
    describe_items,
)
from awning.intakes.recognition.deskewing import deskew_by_header
from awning.intakes.recognition.figures import Figures, LineFlag, read_figures
from awning.intakes.recognition.headers import find_header
from awning.intakes.recognition.rows import Row, Word, group_rows
from awning.intakes.recognition.sizes import SizeRun, collapse_size_columns
from awning.intakes.recognition.vocabulary import (
    NOTE_TITLE_PATTERN,
    SUMMARY_PATTERN,
    TOTAL_PATTERN,
    ColumnRole,
    extract_letters,
    measure_coverage,
)

MIN_UNVERIFIED_TABLE_CONFIDENCE = 0.85
# A form field ("Received by:") or a decorated section title.
LABEL_PATTERN = re.compile(
    r"[^\d:]{2,20}:|[-=*]{2}|thank|please|received|sign(ed|ature)\W*$|谢谢|收货人|送货人",
    re.IGNORECASE,
)


@dataclass
class Table:
    lines: list[tuple[Description, Figures]] = field(default_factory=list)
    # Every figure that is labelled as a total or a subtotal, from top to bottom.
    totals: list[Decimal] = field(default_factory=list)
    # The text above the first line, which usually names the supplier.
    heading: str = ""


def read_table(words: list[Word]) -> Table:
    """Return a table without lines unless a header or arithmetic shows that it lists goods."""
    tables = [_read_rows(group_rows(version)) for version in (words, deskew_by_header(words))]
    return max(tables, key=_score_table)


def _score_table(table: Table) -> tuple[int, int]:
    named_lines = [figures for description, figures in table.lines if description.name]
    return sum(figures.is_verified for figures in named_lines), len(named_lines)


def _read_rows(rows: list[Row]) -> Table:
    merge_split_figures(rows)
    header, size_runs = collapse_size_columns(rows, find_header(rows))
    body = [row for row in rows[header.body_index :] if not _is_summary_row(row)]
    total_rows = [row for row in rows[header.body_index :] if _is_total_row(row)]
    columns = locate_columns(body, header)
    if ColumnRole.QTY not in columns:
        return Table()

    items = [Item(row, read_cells(row, columns, header)) for row in body]
    items = _select_items(items, columns, total_rows, has_header=bool(header.cells))
    figures = [read_figures(item.row, item.cells, columns) for item in items]
    if not items or not _is_credible(items, figures, has_header=bool(header.cells)):
        return Table()

    if len(columns) == 1 and not _is_packing_list(rows, items):
        return Table()

    item_rows = [item.row for item in items]
    text_rows = [row for row in body if row not in item_rows and not LABEL_PATTERN.match(row.text)]
    ends = [row.middle for row in total_rows if row.middle > item_rows[-1].middle]
    attach_text_rows(items, [row for row in text_rows if not ends or row.middle < ends[0]], header)
    lines = []
    descriptions = describe_items(items, header)
    for row, description, line_figures in zip(item_rows, descriptions, figures, strict=True):
        if not description.name:
            line_figures.flags.append(LineFlag.NAME_MISSING)
        lines += _split_by_size(description, line_figures, size_runs.get(row))
    totals = [row.numbers[-1].value for row in total_rows if row.numbers]
    return Table(
        lines,
        totals=[total for total in totals if 0 < total < MAX_CELL_VALUE],
        heading=" ".join(row.text for row in rows[: rows.index(item_rows[0])]),
    )


def _split_by_size(
    description: Description, figures: Figures, size_run: SizeRun | None
) -> list[tuple[Description, Figures]]:
    """Return a line per size, or the whole line if a size cell may have been misread."""
    quantities = size_run.quantities if size_run else {}
    is_consistent = LineFlag.AMOUNT_MISMATCH not in figures.flags
    if not (size_run and quantities and is_consistent and sum(quantities.values()) == figures.qty):
        return [(description, figures)]
    is_sum_checked = size_run.is_total_printed or figures.is_verified
    flags = figures.flags or ([] if is_sum_checked else [LineFlag.LOW_CONFIDENCE])
    unit_amount = figures.amount and figures.amount / sum(quantities.values())
    return [
        (
            replace(description, size=size),
            replace(figures, qty=qty, amount=unit_amount and unit_amount * qty, flags=flags),
        )
        for size, qty in quantities.items()
    ]


def _is_summary_row(row: Row) -> bool:
    return measure_coverage(SUMMARY_PATTERN, row.text) >= 0.8


def _is_total_row(row: Row) -> bool:
    return _is_summary_row(row) and bool(TOTAL_PATTERN.search(extract_letters(row.text)))


def _select_items(
    candidates: list[Item], columns: Columns, total_rows: list[Row], has_header: bool
) -> list[Item]:
    """Keep the rows with enough cells, up to the first total after the last verified row."""
    items = [item for item in candidates if _has_enough_cells(item.row, item.cells, columns)]
    verified_items = [
        item for item in items if read_figures(item.row, item.cells, columns).is_verified
    ]
    anchors = [item.row.middle for item in verified_items or items[:1]]
    if not anchors:
        return []
    top = float("-inf") if has_header else anchors[0]
    bottom = next((row.middle for row in total_rows if row.middle > anchors[-1]), float("inf"))
    return [
        item
        for item in items
        if item.row.middle < bottom and (item.row.middle >= top or _has_decimal_amount(item))
    ]


def _has_decimal_amount(item: Item) -> bool:
    return ColumnRole.AMOUNT in item.cells and item.cells[ColumnRole.AMOUNT].decimal_places > 0


def _has_enough_cells(row: Row, cells: Cells, columns: Columns) -> bool:
    if len(cells) != 1:
        return bool(cells)
    [(role, cell)] = cells.items()
    if len(row.words) == 1 or not row.is_separate(cell) or LABEL_PATTERN.match(row.text):
        return False
    if role == ColumnRole.QTY:
        return len(columns) == 1 or cell is not row.words[0]
    return cell.decimal_places > 0


def _is_credible(items: list[Item], figures: list[Figures], has_header: bool) -> bool:
    checked_count = sum(len(item.cells) > 1 for item in items)
    if 2 * sum(line.is_verified for line in figures) > checked_count:
        return True
    confidence = fmean(word.confidence for item in items for word in item.row.words)
    return has_header and confidence >= MIN_UNVERIFIED_TABLE_CONFIDENCE


def _is_packing_list(rows: list[Row], items: list[Item]) -> bool:
    """Tell a note without prices from a list of measures, such as a recipe or a nutrition label."""
    has_count = any(not item.cells[ColumnRole.QTY].suffix for item in items)
    return has_count or any(NOTE_TITLE_PATTERN.search(row.text.lower()) for row in rows)
