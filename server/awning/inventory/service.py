from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import RowMapping, select

from awning.errors import ApiError, build_validation_error
from awning.extensions import db
from awning.inventory.ledger import build_move, record_counts, record_moves
from awning.inventory.models import MoveReason, StockMove
from awning.limits import PAGE_SIZE
from awning.products.models import Variant
from awning.products.service import find_variants
from awning.stores.context import OperationContext, Payload


def get_variants(store_id: UUID, variant_ids: Collection[UUID]) -> dict[UUID, Variant]:
    """Like `find_variants`, but raise a 404 error for an unknown id."""
    variants = find_variants(store_id, variant_ids)
    if unknown_ids := set(variant_ids) - variants.keys():
        raise ApiError(404, "not_found", f"Variant id={min(unknown_ids)} does not exist")
    return variants


def count_stock(context: OperationContext, payload: Payload) -> None:
    quantities = {line["variant_id"]: line["qty"] for line in payload["lines"]}
    variants = get_variants(context.store_id, quantities)
    record_counts(context, {variants[variant_id]: qty for variant_id, qty in quantities.items()})


def adjust_stock(context: OperationContext, payload: Payload) -> None:
    qty, reason = payload["qty"], payload["reason"]
    if qty == 0 or (qty > 0) != (reason == "found"):
        message = f"Must be positive for reason=found and otherwise negative; reason={reason}."
        raise build_validation_error({"qty": [message]})
    [variant] = get_variants(context.store_id, [payload["variant_id"]]).values()
    move = build_move(context, variant, qty, MoveReason.ADJUST, context.operation_id)
    move.adjustment_reason = reason
    move.note = payload["note"]
    record_moves(context.store_id, [move])


def list_moves(store_id: UUID, filters: Payload) -> Sequence[RowMapping]:
    offset = filters.pop("offset")
    query = (
        select(StockMove.__table__)
        .filter_by(store_id=store_id, **filters)
        .join(Variant, (Variant.store_id == store_id) & (Variant.id == StockMove.variant_id))
        .add_columns(Variant.product_id)
        # An intake and its opening count share a time, and the count comes first.
        .order_by(StockMove.occurred_at.desc(), StockMove.counted_qty.is_not(None), StockMove.id)
    )
    return db.session.execute(query.offset(offset).limit(PAGE_SIZE)).mappings().all()
