"""The profit statement, from sales down to net profit."""

from dataclasses import replace
from datetime import date

from sqlalchemy import func, select

from awning.money import prorate_amount
from awning.reports.expenses import IS_DEDUCTED, match_expenses
from awning.reports.facts import (
    Figures,
    Query,
    fetch_row,
    select_line_facts,
    sum_column,
    sum_line_facts,
    sum_refunds,
)
from awning.reports.models import Expense
from awning.reports.periods import Period, get_first_sale_day
from awning.reports.waste import WASTE_COST, match_waste
from awning.sales.models import Sale
from awning.top_ups.models import TopUp


def compare_profit(period: Period) -> Figures:
    return {
        "totals": calculate_profit(period),
        "previous_totals": calculate_profit(period.previous),
    }


def calculate_profit(period: Period) -> Figures:
    figures = calculate_gross_profit(period)
    deductions = {name: int(value) for name, value in fetch_row(_select_deductions(period)).items()}
    deductions["fixed_cost"] = _calculate_fixed_cost(period)
    net_profit = figures["gross_profit"] - sum(deductions.values())
    return {**figures, **deductions, "net_profit": net_profit}


def calculate_gross_profit(period: Period) -> dict[str, int]:
    facts = select_line_facts(period)
    row = fetch_row(select(sum_refunds(facts), *sum_line_facts(facts)))
    sums = {name: int(value or 0) for name, value in row.items()}
    return {
        "sales_amount": sums["net_sales"] + sums["refund_amount"],
        **sums,
        "cost_of_goods": sums["net_sales"] - sums["uncosted_sales"] - sums["gross_profit"],
    }


def _calculate_fixed_cost(period: Period) -> int:
    """Days before the store opened bear none. A sale before `opened_on` shows that it was open."""
    store = period.store
    opening_day = min(store.opened_on or date.min, get_first_sale_day(store) or date.max)
    open_period = replace(period, first_day=max(period.first_day, opening_day))
    return prorate_amount(store.monthly_fixed_cost, *open_period.month_count.as_integer_ratio())


def _select_deductions(period: Period) -> Query:
    sale_fees = select(sum_column(Sale.fee)).where(period.build_filter(Sale.created_at))
    top_up_fees = select(sum_column(TopUp.fee)).where(period.build_filter(TopUp.created_at))
    waste = select(sum_column(WASTE_COST, "waste")).where(match_waste(period))
    expenses = select(sum_column(Expense.amount)).where(match_expenses(period), IS_DEDUCTED)
    return select(
        (sale_fees.scalar_subquery() + top_up_fees.scalar_subquery()).label("fees"),
        func.round(waste.scalar_subquery()).label("waste"),
        expenses.scalar_subquery().label("expenses"),
    )
