"""Break-even for the current month, and the payback period of the initial investment."""

from decimal import Decimal
from enum import StrEnum, auto
from fractions import Fraction
from math import ceil

from awning.money import prorate_amount
from awning.reports.facts import Figures
from awning.reports.periods import ONE_DAY, Period, count_month_days, get_first_sale_day, get_today
from awning.reports.profit import calculate_gross_profit, calculate_profit
from awning.stores.models import Store


class BreakEvenStatus(StrEnum):
    NO_FIXED_COST = auto()
    REACHED = auto()
    ON_PACE = auto()
    BEHIND = auto()


class PaybackStatus(StrEnum):
    NO_INVESTMENT = auto()
    NOT_REACHED = auto()
    RECOVERING = auto()
    RECOVERED = auto()


def calculate_break_even(store: Store) -> Figures:
    """The pace is the month's gross profit per day since the first sale, with today as a whole."""
    today = get_today(store)
    first_sale_day = min(get_first_sale_day(store) or today, today)
    elapsed = Period(store, max(today.replace(day=1), first_sale_day), today)
    trading_day_count = elapsed.day_count + count_month_days(today) - today.day
    figures = calculate_gross_profit(elapsed)
    gross_profit, fixed_cost = figures["gross_profit"], store.monthly_fixed_cost
    projected_profit = gross_profit * trading_day_count // elapsed.day_count
    expected_on = None
    if fixed_cost == 0:
        status = BreakEvenStatus.NO_FIXED_COST
    elif gross_profit >= fixed_cost:
        status = BreakEvenStatus.REACHED
    elif projected_profit >= fixed_cost:
        status = BreakEvenStatus.ON_PACE
        required_day_count = ceil(Fraction(fixed_cost * elapsed.day_count, gross_profit))
        expected_on = elapsed.first_day + (required_day_count - 1) * ONE_DAY
    else:
        status = BreakEvenStatus.BEHIND
    return {
        "status": status,
        "gross_profit": gross_profit,
        "uncosted_sales": figures["uncosted_sales"],
        "fixed_cost": fixed_cost,
        # Rounded down, so that 100% always means that the fixed cost is covered.
        "rate_pct": gross_profit * 100 // fixed_cost if fixed_cost else None,
        "projected_profit": projected_profit,
        "expected_on": expected_on,
    }


def calculate_payback(store: Store) -> Figures:
    net_profit = monthly_net_profit = 0
    if first_sale_day := get_first_sale_day(store):
        period = Period(store, first_sale_day, get_today(store))
        net_profit = calculate_profit(period)["net_profit"]
        month_count = period.month_count
        monthly_net_profit = prorate_amount(
            net_profit, month_count.denominator, month_count.numerator
        )
    investment = store.initial_investment
    payback_months = None
    if investment == 0:
        status = PaybackStatus.NO_INVESTMENT
    elif monthly_net_profit <= 0:
        status = PaybackStatus.NOT_REACHED
    else:
        status = PaybackStatus.RECOVERED if net_profit >= investment else PaybackStatus.RECOVERING
        payback_months = divide_to_tenths(investment, monthly_net_profit)
    return {
        "status": status,
        "investment": investment,
        "net_profit": net_profit,
        "monthly_net_profit": monthly_net_profit,
        "payback_months": payback_months,
    }


def divide_to_tenths(dividend: Decimal | int, divisor: Decimal | int) -> Decimal:
    return Decimal(prorate_amount(10, dividend, divisor)) / 10
