"""Joins the tables of a note's pages and checks the lines against its total."""

from dataclasses import dataclass
from decimal import Decimal

from awning.intakes.recognition.figures import Figures, LineFlag
from awning.intakes.recognition.table import Table
from awning.money import round_amount


@dataclass
class NoteLine:
    name: str
    unit: str | None
    code: str | None
    qty: Decimal | None
    # In minor units per `unit`.
    cost: Decimal | None
    amount: int | None
    flags: list[LineFlag]
    size: str | None = None


@dataclass(frozen=True)
class Note:
    lines: list[NoteLine]
    total: int | None
    heading: str
    unread_page_numbers: list[int]


def build_note(tables: list[Table], currency_decimals: int) -> Note:
    def convert_amount(amount: Decimal) -> int:
        return round_amount(amount.scaleb(currency_decimals))

    entries = [entry for table in tables for entry in table.lines]
    line_sum = sum(convert_amount(_get_line_amount(figures)) for _, figures in entries)
    totals = [convert_amount(total) for table in tables for total in table.totals]
    page_total_sum = sum(convert_amount(table.totals[0]) for table in tables if table.totals)
    # The nearest figure is the total of the goods; the others count items or include tax.
    total = min([*totals, page_total_sum], key=lambda total: abs(total - line_sum))
    has_total = bool(totals and line_sum)

    lines = []
    for description, figures in entries:
        is_suspect = has_total and total != line_sum and not figures.is_verified
        lines.append(
            NoteLine(
                **vars(description),
                qty=figures.qty,
                cost=figures.cost and round(figures.cost.scaleb(currency_decimals), 2),
                amount=None if figures.amount is None else convert_amount(figures.amount),
                flags=figures.flags or ([LineFlag.LOW_CONFIDENCE] if is_suspect else []),
            )
        )
    return Note(
        lines,
        total=total if has_total else None,
        heading=" ".join(table.heading for table in tables),
        unread_page_numbers=[number for number, table in enumerate(tables, 1) if not table.lines],
    )


def _get_line_amount(figures: Figures) -> Decimal:
    return figures.amount or (figures.qty or Decimal(0)) * (figures.cost or 0)
