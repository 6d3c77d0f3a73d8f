"""Proposals that discount what a group of members buys."""

from datetime import datetime, timedelta
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import Select, extract, func, select

from awning.database import get_current_time
from awning.extensions import db
from awning.members.models import Member
from awning.plans.candidates import Candidate
from awning.plans.proposals import (
    PlanningInput,
    Proposal,
    choose_discount_pct,
    pick_featured_products,
)
from awning.reports.periods import count_month_days
from awning.sales.models import Sale, SaleLine

MEMBER_HISTORY_DAYS = 365
LAPSED_DAYS = 45
MIN_LAPSED_VISITS = 2
MIN_MEMBER_COUNT = 3
MAX_SAMPLED_SALES = 2000
MIN_BIRTHDAY_WINDOW_DAYS = 7


def propose_win_back(data: PlanningInput) -> Proposal | None:
    member_ids = (
        _select_member_ids(data)
        .join(Sale, (Sale.store_id == Member.store_id) & (Sale.member_id == Member.id))
        .where(Sale.created_at >= _get_past_time(MEMBER_HISTORY_DAYS))
        .group_by(Member.id)
        .having(func.count() >= MIN_LAPSED_VISITS)
        .having(func.max(Sale.created_at) < _get_past_time(LAPSED_DAYS))
    )
    member_count, products = _find_favorites(data, member_ids)
    if not products:
        return None
    return Proposal(
        kind="win_back",
        products=products,
        discount_pct=choose_discount_pct(products, 20),
        first_day=data.today,
        day_count=10,
        evidence={"count": member_count, "day_count": LAPSED_DAYS},
        priority=member_count * MIN_LAPSED_VISITS * data.sales_total / data.sale_count,
    )


def propose_birthday(data: PlanningInput) -> Proposal | None:
    first_day = data.today
    if count_month_days(first_day) - first_day.day + 1 < MIN_BIRTHDAY_WINDOW_DAYS:
        first_day += relativedelta(months=1, day=1)
    is_birth_month = extract("month", Member.birthday) == first_day.month
    member_count, products = _find_favorites(data, _select_member_ids(data).where(is_birth_month))
    if not products:
        return None
    return Proposal(
        kind="birthday",
        products=products,
        discount_pct=choose_discount_pct(products, 15),
        first_day=first_day,
        day_count=count_month_days(first_day) - first_day.day + 1,
        evidence={"count": member_count},
        priority=member_count * data.sales_total / data.sale_count,
    )


def _get_past_time(day_count: int) -> datetime:
    return get_current_time() - timedelta(days=day_count)


def _select_member_ids(data: PlanningInput) -> Select[UUID]:
    return select(Member.id).where(
        Member.store_id == data.store.id, ~Member.is_deleted, Member.merged_into_id.is_(None)
    )


def _find_favorites(data: PlanningInput, member_ids: Select[UUID]) -> tuple[int, list[Candidate]]:
    """Return the group's size and its most bought products; none for a group that is too small."""
    count_query = select(func.count()).select_from(member_ids.subquery())
    member_count = db.session.execute(count_query).scalar_one()
    if member_count < MIN_MEMBER_COUNT:
        return member_count, []
    sale_ids = (
        select(Sale.id)
        .where(Sale.store_id == data.store.id, Sale.member_id.in_(member_ids.correlate(None)))
        .order_by(Sale.created_at.desc())
        .limit(MAX_SAMPLED_SALES)
    )
    query = (
        select(SaleLine.product_id)
        .where(SaleLine.store_id == data.store.id, SaleLine.sale_id.in_(sale_ids))
        .group_by(SaleLine.product_id)
        .order_by(func.count().desc(), SaleLine.product_id)
    )
    candidates = {item.id: item for item in data.candidates}
    product_ids = db.session.scalars(query).all()
    favorites = (candidates[key] for key in product_ids if key in candidates)
    return member_count, pick_featured_products(favorites)
