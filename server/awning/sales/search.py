import re
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, false, or_, select
from sqlalchemy.orm import selectinload

from awning.barcodes import get_barcode_key
from awning.database import get_current_time
from awning.extensions import db
from awning.limits import PAGE_SIZE
from awning.members.models import Member
from awning.products.models import BarcodeKey
from awning.sales.models import Payment, Sale, SaleLine
from awning.stores.context import Payload

RECENT_PERIOD = timedelta(days=21)
SALE_NUMBER_PATTERN = re.compile(r"\d{2,3}-\d{6,7}")


def search_sales(store_id: UUID, filters: Payload) -> Sequence[Sale]:
    """Return one page of the sales that match `filters`, newest first."""
    if filters.get("search") and "starts_at" not in filters:
        # A search reads every line of its period, and the last weeks often fill the page.
        starts_at = get_current_time() - RECENT_PERIOD
        recent_sales = _read_page(store_id, {**filters, "starts_at": starts_at})
        if len(recent_sales) == PAGE_SIZE:
            return recent_sales
    return _read_page(store_id, filters)


def _read_page(store_id: UUID, filters: Payload) -> Sequence[Sale]:
    query = (
        select(Sale)
        .options(selectinload(Sale.lines), selectinload(Sale.payments))
        .where(*_list_period_conditions(Sale, store_id, filters))
        .order_by(Sale.created_at.desc(), Sale.id)
    )
    for name in ("status", "cashier_id", "member_id"):
        if name in filters:
            query = query.where(getattr(Sale, name) == filters[name])
    if "method" in filters:
        query = query.where(Sale.payments.any(Payment.method == filters["method"]))
    if filters.get("search"):
        query = query.where(_build_search_condition(store_id, filters))
    return db.session.scalars(query.offset(filters["offset"]).limit(PAGE_SIZE)).all()


def _list_period_conditions(
    model: type[Sale] | type[SaleLine], store_id: UUID, filters: Payload
) -> list[ColumnElement[bool]]:
    conditions = [model.store_id == store_id]
    if "starts_at" in filters:
        conditions.append(model.created_at >= filters["starts_at"])
    if "ends_at" in filters:
        conditions.append(model.created_at < filters["ends_at"])
    return conditions


def _build_search_condition(store_id: UUID, filters: Payload) -> ColumnElement[bool]:
    text: str = filters["search"]
    if SALE_NUMBER_PATTERN.fullmatch(text):
        return Sale.number.contains(text)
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
        *_list_period_conditions(SaleLine, store_id, filters),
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
