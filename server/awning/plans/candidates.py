"""Loads the products that a plan may discount, with the discount that each can bear."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import func, select

from awning.extensions import db
from awning.inventory.models import StockLevel
from awning.members.models import MemberLevel
from awning.products.models import Product, UnitConversion, Variant
from awning.promotions.models import Promotion, PromotionType
from awning.sales.models import SaleLine
from awning.stores.models import Store


@dataclass(frozen=True)
class Candidate:
    id: UUID
    # Per main unit and without tax: the lowest over the variants and secondary units.
    net_price: Decimal
    cost: Decimal
    weighed: bool
    sold_qty: Decimal
    last_sold_at: datetime | None
    # The largest discount that still covers the cost after the discounts that stack on it.
    max_discount_pct: Decimal

    @property
    def revenue(self) -> Decimal:
        return self.net_price * self.sold_qty


def load_candidates(store: Store, promotions: list[Promotion], since: datetime) -> list[Candidate]:
    """Return the available products that have a cost, by descending revenue since `since`."""
    net_qty = func.sum((SaleLine.qty - SaleLine.refunded_qty) * SaleLine.factor)
    sales_query = (
        select(SaleLine.product_id, net_qty)
        .where(SaleLine.store_id == store.id, SaleLine.created_at >= since)
        .group_by(SaleLine.product_id)
    )
    sold_quantities = dict(db.session.execute(sales_query).all())
    unit_price_query = (
        select(UnitConversion.product_id, func.min(UnitConversion.price / UnitConversion.factor))
        .filter_by(store_id=store.id, is_archived=False)
        .group_by(UnitConversion.product_id)
    )
    unit_price_rows = db.session.execute(unit_price_query)
    unit_prices = {key: price for key, price in unit_price_rows if price is not None}

    product_query = (
        select(
            Product.id,
            Product.cost,
            Product.weighed,
            Product.tax_rate,
            func.min(func.coalesce(Variant.price, Product.price)).label("price"),
            func.max(StockLevel.last_sold_at).label("last_sold_at"),
        )
        .join(Product.variants)
        .outerjoin(StockLevel, (StockLevel.store_id == store.id) & (StockLevel.id == Variant.id))
        .where(Product.store_id == store.id, Product.cost.is_not(None))
        .where(~Product.is_archived, ~Variant.is_archived)
        .group_by(Product.store_id, Product.id)
        .having(func.bool_or(StockLevel.first_stocked_at.is_(None) | (StockLevel.qty > 0)))
    )
    retained_share = _calculate_retained_share(store, promotions)
    candidates = []
    for row in db.session.execute(product_query):
        price = Decimal(min(row.price, unit_prices.get(row.id, row.price)))
        net_price = price / (1 + row.tax_rate) if store.is_tax_included else price
        lowest_price = net_price * retained_share
        # One minor unit covers the rounding of the discounts.
        max_discount_pct = 100 - 100 * (row.cost + 1) / lowest_price if lowest_price else Decimal(0)
        sold_qty = sold_quantities.get(row.id, Decimal(0))
        candidates.append(
            Candidate(
                row.id,
                net_price,
                row.cost,
                row.weighed,
                sold_qty,
                row.last_sold_at,
                max_discount_pct,
            )
        )
    return sorted(candidates, key=lambda item: (-item.revenue, -item.max_discount_pct, item.id))


def _calculate_retained_share(store: Store, promotions: list[Promotion]) -> Decimal:
    """Return the share of a price that the best spend-off and the best member level leave."""
    level_query = select(MemberLevel.discount_pct).filter_by(store_id=store.id, is_deleted=False)
    member_share = max(db.session.scalars(level_query), default=Decimal(0)) / 100
    spend_off_shares = [
        Decimal(promotion.params["discountAmount"]) / int(promotion.params["thresholdAmount"])
        for promotion in promotions
        if promotion.type == PromotionType.SPEND_OFF
    ]
    return (1 - member_share) * max(1 - max(spend_off_shares, default=Decimal(0)), Decimal(0))
