import re
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, false, or_, select
from sqlalchemy.orm import selectinload

from awning.barcodes import get_barcode_key
from awning.extensions import db
from awning.limits import PAGE_SIZE
from awning.members.models import Member
from awning.products.models import BarcodeKey
from awning.sales.models import Payment, Sale, SaleLine
from awning.stores.context import Payload


def search_sales(store_id: UUID, filters: Payload) -> Sequence[Sale]:
    """Return one page of the sales that match `filters`, newest first."""
    query = (
        select(Sale)
        .options(selectinload(Sale.lines), selectinload(Sale.payments))
        .where(Sale.store_id == store_id)
        .order_by(Sale.created_at.desc(), Sale.id)
    )
    for name in ("status", "cashier_id", "member_id"):
        if name in filters:
            query = query.where(getattr(Sale, name) == filters[name])
    if "starts_at" in filters:
        query = query.where(Sale.created_at >= filters["starts_at"])
    if "ends_at" in filters:
        query = query.where(Sale.created_at < filters["ends_at"])
    if "method" in filters:
        query = query.where(Sale.payments.any(Payment.method == filters["method"]))
    if filters.get("search"):
        query = query.where(_build_search_condition(store_id, filters["search"]))
    return db.session.scalars(query.offset(filters["offset"]).limit(PAGE_SIZE)).all()


def _build_search_condition(store_id: UUID, text: str) -> ColumnElement[bool]:
    digits = re.sub(r"[\s()+-]", "", text)
    member_ids = select(Member.id).where(
        Member.store_id == store_id,
        or_(
            Member.name.icontains(text, autoescape=True),
            Member.phone.contains(digits) if digits.isdigit() else false(),
        ),
    )
    product_id = select(BarcodeKey.product_id).filter_by(
        store_id=store_id, key=get_barcode_key(text)
    )
    sale_ids = select(SaleLine.sale_id).where(
        SaleLine.store_id == store_id,
        or_(
            SaleLine.name.icontains(text, autoescape=True),
            SaleLine.product_id == product_id.scalar_subquery(),
        ),
    )
    return or_(
        Sale.number.contains(text, autoescape=True),
        Sale.member_id.in_(member_ids),
        Sale.id.in_(sale_ids),
    )
