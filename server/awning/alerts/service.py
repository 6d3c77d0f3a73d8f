"""Slow-moving stock and restock suggestions, per variant. Uncounted variants raise neither."""

from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from math import ceil
from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, Select, func, select

from awning.database import get_current_time
from awning.extensions import db
from awning.intakes.models import Intake, Supplier
from awning.inventory.models import MoveReason, StockLevel, StockMove
from awning.limits import MAX_QTY
from awning.money import round_amount
from awning.products.models import Product, UnitConversion, Variant
from awning.sales.models import SaleLine
from awning.stores.models import Store

SALES_WINDOW_DAYS = 28


@dataclass(frozen=True)
class SlowMovingAlert:
    variant_id: UUID
    product_id: UUID
    stock_qty: Decimal
    idle_days: int
    # At cost; None when the cost is unknown.
    stock_value: int | None


@dataclass(frozen=True)
class RestockAlert:
    variant_id: UUID
    product_id: UUID
    stock_qty: Decimal
    # Net of refunds, over the sales window.
    sold_qty: Decimal
    # The demand over the lead and cover days.
    target_qty: Decimal
    suggested_qty: int
    supplier_id: UUID | None


def get_stock_alerts(store_id: UUID) -> dict[str, object]:
    store = db.session.get_one(Store, store_id)
    return {
        "slow_moving": list_slow_moving_alerts(store),
        "restock": list_restock_alerts(store),
        "sales_window_days": SALES_WINDOW_DAYS,
    }


def list_slow_moving_alerts(store: Store) -> list[SlowMovingAlert]:
    """Return the variants in stock without a recent sale, by descending stock value."""
    now = get_current_time()
    idle_since = func.greatest(StockLevel.last_sold_at, StockLevel.first_stocked_at)
    stock_value = StockLevel.qty * Product.cost
    query = (
        _select_counted_variants(store.id)
        .add_columns(idle_since, stock_value)
        .where(StockLevel.qty > 0, idle_since <= now - timedelta(days=store.slow_moving_days))
        .order_by(stock_value.desc().nulls_last(), Product.id, Variant.position)
    )
    return [
        SlowMovingAlert(
            variant_id,
            product_id,
            stock_qty,
            idle_days=(now - since).days,
            stock_value=None if value is None else round_amount(value),
        )
        for variant_id, product_id, stock_qty, since, value in db.session.execute(query)
    ]


def list_restock_alerts(store: Store) -> list[RestockAlert]:
    """Return the variants whose stock is below their demand, soonest to run out first."""
    window_start = get_current_time() - timedelta(days=SALES_WINDOW_DAYS)
    net_qty = func.sum((SaleLine.qty - SaleLine.refunded_qty) * SaleLine.factor)
    sales = (
        select(SaleLine.variant_id, net_qty.label("qty"))
        .where(SaleLine.store_id == store.id, SaleLine.created_at > window_start)
        .group_by(SaleLine.variant_id)
        .subquery()
    )
    sold_qty = func.greatest(sales.c.qty, 0)
    target_qty = sold_qty * (store.lead_days + store.cover_days) / SALES_WINDOW_DAYS
    query = (
        _select_counted_variants(store.id)
        .add_columns(sold_qty, target_qty, _select_order_multiple(), _select_last_supplier_id())
        .outerjoin(sales, sales.c.variant_id == Variant.id)
        .where(target_qty > StockLevel.qty)
        .order_by(
            StockLevel.qty / func.nullif(sold_qty, 0), sold_qty.desc(), Product.id, Variant.position
        )
    )
    alerts = []
    for variant_id, product_id, stock, sold, target, factor, supplier_id in db.session.execute(
        query
    ):
        suggested_qty = min(ceil((target - stock) / factor), MAX_QTY // factor) * factor
        alerts.append(
            RestockAlert(variant_id, product_id, stock, sold, target, suggested_qty, supplier_id)
        )
    return alerts


def _select_counted_variants(store_id: UUID) -> Select[*tuple[Any, ...]]:
    return (
        select(Variant.id, Variant.product_id, StockLevel.qty)
        .join(Variant.product)
        .join(StockLevel, (StockLevel.store_id == store_id) & (StockLevel.id == Variant.id))
        .where(
            Variant.store_id == store_id,
            ~Variant.is_archived,
            ~Product.is_archived,
            StockLevel.first_stocked_at.is_not(None),
        )
    )


def _select_order_multiple() -> ScalarSelect[int]:
    """Select the factor of the product's smallest secondary unit, or 1."""
    return (
        select(func.coalesce(func.min(UnitConversion.factor), 1))
        .where(
            UnitConversion.store_id == Variant.store_id,
            UnitConversion.product_id == Variant.product_id,
            ~UnitConversion.is_archived,
        )
        .scalar_subquery()
    )


def _select_last_supplier_id() -> ScalarSelect[UUID]:
    return (
        select(Supplier.id)
        .join(Intake, (Intake.store_id == Supplier.store_id) & (Intake.supplier_id == Supplier.id))
        .join(StockMove, (StockMove.store_id == Intake.store_id) & (StockMove.ref_id == Intake.id))
        .where(
            StockMove.store_id == Variant.store_id,
            StockMove.variant_id == Variant.id,
            StockMove.reason == MoveReason.INTAKE,
            ~Supplier.is_deleted,
        )
        .order_by(StockMove.occurred_at.desc())
        .limit(1)
        .scalar_subquery()
    )
