"""A breakdown is a report of rows with an `id`, perhaps a `name`, and figures that add up."""

from collections.abc import Callable
from dataclasses import dataclass

from awning.errors import build_validation_error
from awning.reports import audit_breakdowns, expenses, line_breakdowns, sale_breakdowns, waste
from awning.reports.facts import Figures, Query, fetch_rows
from awning.reports.periods import Period

MAX_RANKED_ROWS = 100
DESCRIPTIVE_COLUMNS = ("id", "name", "unit", "offer")


@dataclass(frozen=True)
class Breakdown:
    select_rows: Callable[[Period], Query]
    # The figure that ranks the rows, highest first. A time series has none and keeps its order.
    ranking_figure: str | None = None
    has_period: bool = True


BREAKDOWNS = {
    "hour": Breakdown(sale_breakdowns.select_hours),
    "day": Breakdown(sale_breakdowns.select_days),
    "month": Breakdown(sale_breakdowns.select_months),
    "cashier": Breakdown(sale_breakdowns.select_cashiers, "net_sales"),
    "member": Breakdown(sale_breakdowns.select_members, "net_sales"),
    "promotion": Breakdown(sale_breakdowns.select_promotions, "discount_amount"),
    "product": Breakdown(line_breakdowns.select_products, "net_sales"),
    "category": Breakdown(line_breakdowns.select_categories, "net_sales"),
    "tax": Breakdown(line_breakdowns.select_tax_rates, "tax_amount"),
    "stock": Breakdown(line_breakdowns.select_stock_values, "cost_value", has_period=False),
    "waste": Breakdown(waste.select_wasted_products, "cost_value"),
    "tender": Breakdown(audit_breakdowns.select_tenders, "amount"),
    "staff": Breakdown(audit_breakdowns.select_staff_exceptions, "amount"),
    "expense": Breakdown(expenses.select_expense_categories, "amount"),
}


def build_breakdown(period: Period, group_by: str, sort_by: str | None) -> Figures:
    """Return the top rows, and the totals of all rows in `period` and in the one before it."""
    breakdown = BREAKDOWNS[group_by]
    columns, rows = list_rows(period, group_by, sort_by)
    previous_totals = None
    if breakdown.has_period:
        previous_totals = _sum_rows(columns, fetch_rows(breakdown.select_rows(period.previous)))
    return {
        "rows": rows[:MAX_RANKED_ROWS] if breakdown.ranking_figure else rows,
        "row_count": len(rows),
        "totals": _sum_rows(columns, rows),
        "previous_totals": previous_totals,
    }


def list_rows(
    period: Period, group_by: str, sort_by: str | None
) -> tuple[list[str], list[Figures]]:
    """Return the column names and every row. A row whose ranking figure is unknown comes last."""
    breakdown = BREAKDOWNS[group_by]
    query = breakdown.select_rows(period)
    columns = list(query.selected_columns.keys())
    figure = sort_by or breakdown.ranking_figure
    if figure and figure not in columns:
        raise build_validation_error({"sortBy": [f"Not a figure of group_by={group_by}."]})
    rows = fetch_rows(query)
    if figure:
        rows.sort(key=lambda row: (row[figure] is None, -(row[figure] or 0), row.get("name") or ""))
    return columns, rows


def _sum_rows(columns: list[str], rows: list[Figures]) -> Figures:
    figure_names = [name for name in columns if name not in DESCRIPTIVE_COLUMNS]
    return {name: sum(row[name] or 0 for row in rows) for name in figure_names}
