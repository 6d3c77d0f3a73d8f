from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from awning.extensions import db
from awning.intakes.models import PurchaseItem, Supplier
from awning.inventory.models import StockMove
from awning.inventory.service import get_variants
from awning.records import get_record
from awning.revisions import write_transaction
from awning.stores.context import Payload


def list_purchase_items(store_id: UUID) -> Sequence[PurchaseItem]:
    return db.session.scalars(select(PurchaseItem).filter_by(store_id=store_id)).all()


def save_purchase_items(store_id: UUID, changes: list[Payload]) -> Sequence[PurchaseItem]:
    """Set each item's quantity and supplier, and return all of the store's items."""
    with write_transaction(store_id):
        variants = get_variants(store_id, [change["id"] for change in changes])
        for change in changes:
            if change["supplier_id"]:
                get_record(Supplier, store_id, change["supplier_id"])
            variant = variants[change.pop("id")]
            keys = {"store_id": store_id, "id": variant.id, "product_id": variant.product_id}
            db.session.merge(PurchaseItem(**keys, **change))
        _delete_empty_items(store_id)
    return list_purchase_items(store_id)


def deduct_received_items(store_id: UUID, moves: Sequence[StockMove]) -> None:
    items = {item.id: item for item in list_purchase_items(store_id)}
    for move in moves:
        if move.variant_id in items:
            items[move.variant_id].qty -= move.qty
    _delete_empty_items(store_id)


def _delete_empty_items(store_id: UUID) -> None:
    items = delete(PurchaseItem).filter_by(store_id=store_id)
    db.session.execute(items.where(PurchaseItem.qty <= 0))
