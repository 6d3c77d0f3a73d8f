"""Stock that left without a sale, valued at its cost at the time."""

from sqlalchemy import ColumnElement, and_, case, func, select

from awning.inventory.models import MoveReason, StockMove
from awning.products.models import Product, Variant
from awning.reports.facts import Query, match_record, sum_column
from awning.reports.periods import Period

# A first count ("opening") and a return to the supplier are not losses.
WASTE_REASONS = ("expired", "damaged", "lost", "ownUse", "count")
WASTE_COST = -StockMove.qty * StockMove.unit_cost


def match_waste(period: Period) -> ColumnElement[bool]:
    return and_(
        period.build_filter(StockMove.occurred_at),
        StockMove.reason == MoveReason.ADJUST,
        StockMove.adjustment_reason.in_(WASTE_REASONS),
        StockMove.qty < 0,
    )


def select_wasted_products(period: Period) -> Query:
    """`cost_value` is null without a cost. `shortfall_amount` is its part that counts revealed."""
    shortfall = sum_column(case((StockMove.adjustment_reason == "count", WASTE_COST)), "shortfall")
    return (
        select(
            Product.id,
            Product.name,
            Product.main_unit.label("unit"),
            func.sum(-StockMove.qty).label("qty"),
            func.round(func.sum(WASTE_COST)).label("cost_value"),
            func.round(shortfall).label("shortfall_amount"),
        )
        .join_from(StockMove, Variant, match_record(period, Variant, StockMove.variant_id))
        .join(Variant.product)
        .where(match_waste(period))
        .group_by(Product.store_id, Product.id)
    )
