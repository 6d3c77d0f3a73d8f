from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from blinker import Signal
from sqlalchemy import select

from awning.extensions import db
from awning.products.models import Product

# Sent with the product. `awning.sales` listens, to fill earlier sales that had no cost.
first_cost_entered = Signal()


def set_product_cost(product: Product, cost: Decimal | None, occurred_at: datetime) -> None:
    had_cost = product.cost is not None
    product.apply_fields({"cost": cost}, occurred_at)
    if not had_cost and product.cost is not None:
        first_cost_entered.send(product)


def list_products(store_id: UUID, product_ids: Sequence[UUID]) -> Sequence[Product]:
    query = select(Product).where(Product.store_id == store_id, Product.id.in_(product_ids))
    return db.session.scalars(query).all()
