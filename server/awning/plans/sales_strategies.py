"""Proposals from the pattern of recent sales."""

from collections import Counter, defaultdict
from datetime import timedelta
from decimal import Decimal
from itertools import combinations
from statistics import mean

from sqlalchemy import distinct, func, select

from awning.extensions import db
from awning.money import prorate_amount
from awning.plans.proposals import (
    MIN_DISCOUNT_PCT,
    MONTH_DAYS,
    PlanningInput,
    Proposal,
    choose_discount_pct,
    pick_featured_products,
)
from awning.products.models import Product
from awning.promotions.models import PromotionType
from awning.promotions.schemas import MAX_PROMOTION_PRODUCTS
from awning.sales.models import SaleLine

MAX_PAIRED_PRODUCTS = 60
MIN_PAIR_COUNT = 5
# The ratio of a pair's sales to those that chance alone would give.
MIN_PAIR_LIFT = 1.5
MIN_WEEKDAY_SAMPLES = 2
MAX_QUIET_DAY_SHARE = 0.75
THRESHOLD_FACTOR = 1.2
ROUND_MANTISSAS = (10, 12, 15, 20, 25, 30, 40, 50, 60, 80)
ROUND_AMOUNTS = [mantissa * 10**power for power in range(10) for mantissa in ROUND_MANTISSAS]
MIN_COVERED_REVENUE_SHARE = 0.5
# The assumed share of customers who reach a threshold, for `priority` only.
THRESHOLD_RESPONSE_RATE = 0.1


def propose_bundle(data: PlanningInput) -> Proposal | None:
    countable = [
        item
        for item in data.candidates
        if not item.weighed and item.max_discount_pct >= MIN_DISCOUNT_PCT
    ]
    candidates = {item.id: item for item in countable[:MAX_PAIRED_PRODUCTS]}
    query = (
        select(func.array_agg(distinct(SaleLine.product_id)))
        .where(SaleLine.store_id == data.store.id, SaleLine.created_at >= data.since)
        .where(SaleLine.product_id.in_(candidates))
        .group_by(SaleLine.sale_id)
    )
    carts = [sorted(filter(None, product_ids)) for product_ids in db.session.scalars(query)]
    sale_counts = Counter(product_id for cart in carts for product_id in cart)
    pair_counts = Counter(pair for cart in carts for pair in combinations(cart, 2))
    for (first_id, second_id), pair_count in pair_counts.most_common():
        expected_count = sale_counts[first_id] * sale_counts[second_id] / data.sale_count
        # Among many pairs, some exceed the lift by chance, but hardly by 4 standard deviations.
        noise_count = expected_count + 4 * expected_count**0.5
        if pair_count < max(MIN_PAIR_COUNT, expected_count * MIN_PAIR_LIFT, noise_count):
            continue
        products = [candidates[first_id], candidates[second_id]]
        discount_pct = choose_discount_pct(products, 15)
        return Proposal(
            kind="bundle",
            type=PromotionType.MULTI_BUY,
            params={"minQty": 2, "discountPct": discount_pct},
            products=products,
            discount_pct=discount_pct,
            first_day=data.today,
            day_count=14,
            evidence={"count": pair_count, "ratio": round(pair_count / expected_count, 1)},
            priority=data.scale_to_month(float(sum(item.revenue for item in products))) / 2,
        )
    return None


def propose_quiet_day(data: PlanningInput) -> Proposal | None:
    # A day without a sale is absent, so a weekly closing day never looks quiet.
    totals = defaultdict(list)
    for sales in data.daily_sales:
        if sales.day < data.today:
            totals[sales.day.weekday()].append(sales.total)
    averages = {
        weekday: mean(values)
        for weekday, values in totals.items()
        if len(values) >= MIN_WEEKDAY_SAMPLES
    }
    products = pick_featured_products(item for item in data.candidates if item.sold_qty > 0)
    if len(averages) < 2 or not products:
        return None
    weekday = min(averages, key=lambda key: averages[key])
    quiet_average = averages.pop(weekday)
    usual_average = mean(averages.values())
    if quiet_average >= usual_average * MAX_QUIET_DAY_SHARE:
        return None
    tomorrow = data.today + timedelta(days=1)
    return Proposal(
        kind="quiet_day",
        products=products,
        discount_pct=choose_discount_pct(products, 20),
        first_day=tomorrow + timedelta(days=(weekday - tomorrow.weekday()) % 7),
        day_count=1,
        evidence={"amount": round(quiet_average), "reference_amount": round(usual_average)},
        priority=(usual_average - quiet_average) * MONTH_DAYS / 7,
    )


def propose_threshold(data: PlanningInput) -> Proposal | None:
    if any(item.type == PromotionType.SPEND_OFF for item in data.unexpired_promotions):
        return None
    average = prorate_amount(data.sales_total, 1, data.sale_count)
    threshold = next((value for value in ROUND_AMOUNTS if value >= average * THRESHOLD_FACTOR), 0)
    products = [item for item in data.candidates if item.max_discount_pct >= MIN_DISCOUNT_PCT]
    count_query = select(func.count()).where(
        Product.store_id == data.store.id, ~Product.is_archived
    )
    is_storewide = len(products) == db.session.scalar(count_query)
    products = products[:MAX_PROMOTION_PRODUCTS]
    covered_revenue = sum(item.revenue for item in products)
    if not threshold or covered_revenue <= data.sales_total * MIN_COVERED_REVENUE_SHARE:
        return None
    discount = threshold * MIN_DISCOUNT_PCT // 100
    extra_revenue = (threshold - average) * data.sale_count * THRESHOLD_RESPONSE_RATE
    return Proposal(
        kind="threshold",
        type=PromotionType.SPEND_OFF,
        params={"thresholdAmount": threshold, "discountAmount": discount, "isRepeatable": False},
        products=products,
        is_storewide=is_storewide,
        discount_pct=Decimal(100 * discount) / threshold,
        first_day=data.today,
        day_count=14,
        evidence={"count": data.sale_count, "amount": average, "reference_amount": threshold},
        priority=data.scale_to_month(extra_revenue),
    )
