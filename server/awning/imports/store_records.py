"""Reads all of a store's records of one kind, for an import or an export."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, literal, select
from sqlalchemy.orm import subqueryload

from awning.extensions import db
from awning.inventory.models import StockLevel
from awning.members.models import Member
from awning.products.models import Category, Product


def list_active_products(store_id: UUID, ids: list[UUID] | None = None) -> Sequence[Product]:
    query = (
        select(Product)
        .filter_by(store_id=store_id, is_archived=False, merged_into_id=None)
        .options(subqueryload(Product.variants), subqueryload(Product.unit_conversions))
        .order_by(Product.created_at, Product.id)
    )
    if ids is not None:
        query = query.where(Product.id == any_(literal(ids, ARRAY(Uuid))))
    return db.session.scalars(query).all()


def list_active_members(store_id: UUID) -> Sequence[Member]:
    query = select(Member).filter_by(store_id=store_id, is_deleted=False, merged_into_id=None)
    return db.session.scalars(query.order_by(Member.name, Member.phone)).all()


def get_category_names(store_id: UUID) -> dict[UUID, str]:
    query = select(Category.id, Category.name).filter_by(store_id=store_id, is_deleted=False)
    return dict(db.session.execute(query).all())


def get_counted_stock(store_id: UUID) -> dict[UUID, Decimal]:
    """Map the id of each variant that has been counted or received to its stock."""
    query = select(StockLevel.id, StockLevel.qty).where(
        StockLevel.store_id == store_id, StockLevel.first_stocked_at.is_not(None)
    )
    return dict(db.session.execute(query).all())
