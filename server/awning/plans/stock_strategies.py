"""Proposals that need no sales history."""

from collections import Counter
from datetime import timedelta
from uuid import UUID

from awning.alerts.service import list_slow_moving_alerts
from awning.database import get_current_time
from awning.plans.proposals import (
    FEATURED_PRODUCT_COUNT,
    MIN_DISCOUNT_PCT,
    PlanningInput,
    Proposal,
    choose_discount_pct,
    pick_featured_products,
)

MAX_CLEARANCE_PCT = 30
# Stock that has been idle this long is cleared at `DEAD_STOCK_PCT`, whatever it cost.
DEAD_STOCK_DAYS = 90
DEAD_STOCK_PCT = 40


def propose_clearance(data: PlanningInput) -> Proposal | None:
    stock_values: Counter[UUID] = Counter()
    idle_days: dict[UUID, int] = {}
    for alert in list_slow_moving_alerts(data.store):
        product_id = alert.product_id
        stock_values[product_id] += alert.stock_value or 0
        idle_days[product_id] = min(alert.idle_days, idle_days.get(product_id, alert.idle_days))

    # A promotion covers every variant, so a product with one variant that sells is left alone.
    cutoff = get_current_time() - timedelta(days=data.store.slow_moving_days)
    slow_products = [
        item
        for item in data.candidates
        if item.id in idle_days and (item.last_sold_at is None or item.last_sold_at <= cutoff)
    ]
    slow_products.sort(key=lambda item: -stock_values[item.id])
    dead_products = [item for item in slow_products if idle_days[item.id] >= DEAD_STOCK_DAYS]
    products = dead_products[:FEATURED_PRODUCT_COUNT] or pick_featured_products(slow_products)
    if not products:
        return None
    stock_value = sum(stock_values[item.id] for item in products)
    covered_pct = choose_discount_pct(products, MAX_CLEARANCE_PCT, margin_share=1)
    return Proposal(
        kind="clearance",
        products=products,
        discount_pct=DEAD_STOCK_PCT if dead_products else covered_pct,
        first_day=data.today,
        day_count=14,
        evidence={"day_count": min(idle_days[item.id] for item in products), "amount": stock_value},
        priority=stock_value,
    )


def propose_starter(data: PlanningInput) -> Proposal | None:
    by_margin = sorted(data.candidates, key=lambda item: -item.max_discount_pct)
    products = pick_featured_products(by_margin)
    if not products:
        return None
    return Proposal(
        kind="starter",
        products=products,
        discount_pct=MIN_DISCOUNT_PCT,
        first_day=data.today,
        day_count=7,
        evidence={"percent": int(min(100 - 100 * item.cost / item.net_price for item in products))},
        priority=0,
    )
