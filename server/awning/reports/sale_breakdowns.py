"""Breakdowns of whole sales: by time, cashier, member and promotion."""

from collections.abc import Callable
from typing import Any

from sqlalchemy import Date, Integer, Text, cast, extract, func, select, true

from awning.members.models import Member
from awning.promotions.models import Promotion
from awning.reports.facts import (
    LINE_COST,
    LINE_NET_SALES,
    Query,
    expand_savings,
    match_record,
    select_sale_facts,
    sum_sale_facts,
)
from awning.reports.periods import Period
from awning.sales.models import Sale, SaleLine
from awning.stores.models import StaffMember


def select_hours(period: Period) -> Query:
    return _select_series(
        period, func.generate_series(0, 23), lambda time: cast(extract("hour", time), Integer)
    )


def select_days(period: Period) -> Query:
    return _select_series(period, _generate_days(period), lambda time: cast(time, Date))


def select_months(period: Period) -> Query:
    def truncate_to_month(time: Any) -> Any:
        return cast(func.date_trunc("month", time), Date)

    return _select_series(period, truncate_to_month(_generate_days(period)), truncate_to_month)


def select_cashiers(period: Period) -> Query:
    """A refund counts against the staff member who made it."""
    return _select_people(period, StaffMember, "staff_id")


def select_members(period: Period) -> Query:
    return _select_people(period, Member, "member_id")


def select_promotions(period: Period) -> Query:
    """Sums the whole sales that used each promotion, before any refund."""
    savings = expand_savings()
    # The join repeats a saving for every line of its sale.
    is_first_line = SaleLine.position == 0
    totals = (
        select(
            savings.c.promo_id.label("id"),
            func.max(savings.c.name).filter(is_first_line).label("offer"),
            func.count().filter(is_first_line).label("sale_count"),
            func.sum(savings.c.amount).filter(is_first_line).label("discount_amount"),
            func.sum(LINE_NET_SALES).label("sales_amount"),
            func.round(func.sum(LINE_NET_SALES - LINE_COST)).label("gross_profit"),
        )
        .join_from(Sale, savings, true())
        .join(Sale.lines)
        .where(period.build_filter(Sale.created_at), period.build_filter(SaleLine.created_at))
        .where(Sale.discount > 0, savings.c.kind == "promotion")
        .group_by(savings.c.promo_id)
        .subquery()
    )
    is_same_promotion = (Promotion.store_id == period.store.id) & (
        cast(Promotion.id, Text) == totals.c.id
    )
    name = func.coalesce(func.nullif(Promotion.name, ""), totals.c.offer)
    return select(name.label("name"), totals).outerjoin_from(totals, Promotion, is_same_promotion)


def _generate_days(period: Period) -> Any:
    return cast(period.first_day, Date) + func.generate_series(0, period.day_count - 1)


def _select_series(period: Period, all_keys: Any, get_key: Callable[[Any], Any]) -> Query:
    """Return a row for each of `all_keys`. `get_key` maps a local time to its key."""
    facts = select_sale_facts(period)
    key = get_key(func.timezone(period.store.time_zone, facts.c.created_at)).label("id")
    sums = sum_sale_facts(facts)
    totals = select(key, *sums).group_by("id").subquery()
    series = select(all_keys.label("id")).distinct().subquery()
    figures = [func.coalesce(totals.c[total.name], 0).label(total.name) for total in sums]
    return (
        select(series.c.id, *figures)
        .outerjoin_from(series, totals, totals.c.id == series.c.id)
        .order_by(series.c.id)
    )


def _select_people(period: Period, model: type[Member | StaffMember], id_column: str) -> Query:
    facts = select_sale_facts(period)
    person_id = facts.c[id_column]
    totals = select(person_id.label("id"), *sum_sale_facts(facts)).group_by(person_id).subquery()
    return select(model.name, totals).join_from(
        totals, model, match_record(period, model, totals.c.id)
    )
