"""Checks one row's quantity, cost and amount against each other and derives a missing one."""

from dataclasses import dataclass, field
from decimal import Decimal
from enum import StrEnum

from awning.intakes.recognition.columns import MAX_CELL_VALUE, Cells, Columns, is_product_equal
from awning.intakes.recognition.headers import NUMERIC_ROLES
from awning.intakes.recognition.rows import Row
from awning.intakes.recognition.vocabulary import ColumnRole
from awning.limits import MAX_QTY

MIN_UNCHECKED_CONFIDENCE = 0.9


class LineFlag(StrEnum):
    AMOUNT_MISMATCH = "amountMismatch"
    QTY_DERIVED = "qtyDerived"
    COST_DERIVED = "costDerived"
    CELL_MISSING = "cellMissing"
    LOW_CONFIDENCE = "lowConfidence"
    NAME_MISSING = "nameMissing"
    SIMILAR_NAME = "similarName"


@dataclass
class Figures:
    """`cost` and `amount` are in major currency units, as printed."""

    qty: Decimal | None
    cost: Decimal | None
    amount: Decimal | None
    flags: list[LineFlag] = field(default_factory=list)
    is_verified: bool = False


def read_figures(row: Row, cells: Cells, columns: Columns) -> Figures:
    qty, cost, amount = (cells[role].value if role in cells else None for role in NUMERIC_ROLES)
    figures = Figures(qty, cost, amount)
    if qty is not None and cost is not None and amount is not None:
        other_values = [number.value for number in row.numbers if number not in cells.values()]
        figures = _reconcile_figures(qty, cost, amount, other_values)
    elif cost and amount:
        figures = Figures(amount / cost, cost, amount, [LineFlag.QTY_DERIVED])
    elif qty and amount:
        figures = Figures(qty, amount / qty, amount, [LineFlag.COST_DERIVED])
    elif amount and qty is None:
        # Register receipts print no quantity for a single unit.
        figures = Figures(Decimal(1), amount, amount, [LineFlag.QTY_DERIVED])
    elif len(cells) < len(columns):
        figures.flags.append(LineFlag.CELL_MISSING)
    elif _is_uncertain(cells):
        figures.flags.append(LineFlag.LOW_CONFIDENCE)

    figures.qty = figures.qty and round(figures.qty, 3)
    if (figures.qty or 0) > MAX_QTY or (figures.cost or 0) > MAX_CELL_VALUE:
        return Figures(None, None, amount, [LineFlag.CELL_MISSING])
    return figures


def _is_uncertain(cells: Cells) -> bool:
    cost = cells.get(ColumnRole.COST)
    may_lack_decimal_point = cost is not None and cost.decimal_places == 0 and cost.value >= 100
    confidence = min(cell.confidence for cell in cells.values())
    return may_lack_decimal_point or confidence < MIN_UNCHECKED_CONFIDENCE


def _reconcile_figures(
    qty: Decimal, cost: Decimal, amount: Decimal, other_values: list[Decimal]
) -> Figures:
    """`other_values` are the row's other numbers: a discount, a tax or a pack size may be there."""
    costs_with_tax = [cost * (1 + value / 100) for value in other_values]
    amounts_without_tax = [amount - value for value in other_values]
    if is_product_equal(qty, cost, amount):
        return Figures(qty, cost, amount, is_verified=True)
    # OCR sometimes drops a decimal point.
    if is_product_equal(qty, cost, amount / 100) and amount.as_tuple().exponent == 0:
        return Figures(qty, cost, amount / 100, is_verified=True)
    if is_product_equal(qty, cost / 100, amount) and cost.as_tuple().exponent == 0:
        return Figures(qty, cost / 100, amount, [LineFlag.COST_DERIVED], is_verified=True)
    if any(is_product_equal(qty, value, amount) for value in costs_with_tax) or any(
        is_product_equal(qty, cost, value) for value in amounts_without_tax
    ):
        return Figures(qty, cost, amount, [LineFlag.LOW_CONFIDENCE], is_verified=True)
    if qty and any(_explains_amount(qty, cost, amount, value) for value in other_values):
        return Figures(qty, amount / qty, amount, [LineFlag.COST_DERIVED], is_verified=True)
    return Figures(qty, cost, amount, [LineFlag.AMOUNT_MISMATCH])


def _explains_amount(qty: Decimal, cost: Decimal, amount: Decimal, value: Decimal) -> bool:
    """Tell whether `value` gives `amount` as a discount percent, a discount or a pack size."""
    return (
        is_product_equal(qty, cost * (1 - value / 100), amount)
        or is_product_equal(qty, cost, amount + value)
        or is_product_equal(qty, cost * value, amount)
    )
