"""Tells whether a product that the store does not sell yet is worth ordering."""

from enum import StrEnum, auto
from math import ceil
from uuid import UUID

from awning.money import round_amount
from awning.reports.facts import Figures, fetch_rows
from awning.reports.forecasts import divide_to_tenths
from awning.reports.line_breakdowns import select_categories
from awning.reports.periods import ONE_DAY, Period, get_today
from awning.stores.context import Payload
from awning.stores.models import Store

DAYS_PER_MONTH = 30
BASELINE_DAYS = 30
MAX_RECOVERY_DAYS = 90


class Verdict(StrEnum):
    LOSS = auto()
    SLOW_RECOVERY = auto()
    BELOW_BASELINE = auto()
    MEETS_BASELINE = auto()
    NO_BASELINE = auto()


def assess_product(store: Store, plan: Payload) -> Figures:
    """Assumes that every unit is paid by card or code, so the fee is the most that it can be."""
    unit_income = plan["price"] * (1 - store.fee_rate)
    unit_profit = unit_income - plan["cost"]
    order_cost = plan["cost"] * plan["order_qty"]
    recovery_qty = recovery_days = None
    if unit_profit > 0:
        recovery_qty = ceil(order_cost / unit_income)
        recovery_days = ceil(recovery_qty * DAYS_PER_MONTH / plan["monthly_qty"])
    figures = {
        "unit_profit": round_amount(unit_profit),
        "margin_pct": divide_to_tenths(unit_profit * 100, plan["price"]),
        "monthly_profit": round_amount(unit_profit * plan["monthly_qty"]),
        "order_cost": round_amount(order_cost),
        "recovery_qty": recovery_qty,
        "recovery_days": recovery_days,
        "baseline": _calculate_baseline(store, plan["category_id"]),
    }
    return {**figures, "verdict": _choose_verdict(figures)}


def _calculate_baseline(store: Store, category_id: UUID | None) -> Figures | None:
    """Return the recent results after fees of one category, or of the whole store for None."""
    today = get_today(store)
    period = Period(store, today - (BASELINE_DAYS - 1) * ONE_DAY, today)
    rows = [
        row
        for row in fetch_rows(select_categories(period))
        if category_id in (None, row["id"]) and row["gross_profit"] is not None
    ]
    costed_sales = sum(row["net_sales"] - row["uncosted_sales"] for row in rows)
    if costed_sales <= 0:
        return None
    profit = sum(row["gross_profit"] for row in rows) - costed_sales * store.fee_rate
    product_count = sum(row["costed_product_count"] for row in rows)
    return {
        "margin_pct": divide_to_tenths(profit * 100, costed_sales),
        "profit_per_product": round_amount(profit / product_count),
    }


def _choose_verdict(figures: Figures) -> Verdict:
    if figures["recovery_days"] is None:
        return Verdict.LOSS
    if figures["recovery_days"] > MAX_RECOVERY_DAYS:
        return Verdict.SLOW_RECOVERY
    if figures["baseline"] is None:
        return Verdict.NO_BASELINE
    if figures["margin_pct"] < figures["baseline"]["margin_pct"]:
        return Verdict.BELOW_BASELINE
    return Verdict.MEETS_BASELINE
