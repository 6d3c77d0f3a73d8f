"""The stock ledger. Each function keeps `StockLevel.qty` equal to the sum of the moves."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import func, select

from awning.bulk_inserts import insert_records
from awning.extensions import db
from awning.inventory.models import MoveReason, StockLevel, StockMove
from awning.inventory.schemas import STOCK_LEVELS
from awning.products.models import Variant
from awning.records import select_by_ids
from awning.stores.context import OperationContext

SELECT_LEVELS = select_by_ids(StockLevel)


def build_move(
    context: OperationContext, variant: Variant, qty: Decimal, reason: MoveReason, ref_id: UUID
) -> StockMove:
    return StockMove(
        store_id=context.store_id,
        id=uuid4(),
        variant_id=variant.id,
        qty=qty,
        reason=reason,
        ref_id=ref_id,
        staff_id=context.staff_id,
        occurred_at=context.occurred_at,
        unit_cost=variant.product.cost,
    )


def record_moves(store_id: UUID, moves: Sequence[StockMove]) -> None:
    """Append `moves`. One that predates a count corrects that count's difference, not the level."""
    levels = get_stock_levels(store_id, [move.variant_id for move in moves])
    for move in moves:
        level = levels[move.variant_id]
        next_count = _find_next_count(level, move.occurred_at)
        if next_count:
            next_count.qty -= move.qty
        else:
            level.qty += move.qty
        _update_level_times(level, move)
        STOCK_LEVELS.publish(level)
    insert_records(moves)


def record_counts(context: OperationContext, counted_quantities: dict[Variant, Decimal]) -> None:
    """Record the level that each variant had at `context.occurred_at`."""
    variant_ids = [variant.id for variant in counted_quantities]
    levels = get_stock_levels(context.store_id, variant_ids)
    later_quantities = _sum_later_moves(context, variant_ids)
    moves = []
    for variant, counted_qty in counted_quantities.items():
        level = levels[variant.id]
        expected_qty = level.qty - later_quantities.get(variant.id, 0)
        move = build_move(
            context, variant, counted_qty - expected_qty, MoveReason.ADJUST, context.operation_id
        )
        move.counted_qty = counted_qty
        was_stocked = level.first_stocked_at and level.first_stocked_at <= context.occurred_at
        move.adjustment_reason = "count" if was_stocked else "opening"
        moves.append(move)
    record_moves(context.store_id, moves)


def get_stock_levels(store_id: UUID, variant_ids: Iterable[UUID]) -> dict[UUID, StockLevel]:
    """Map each variant id to its level, adding an empty level where there is none."""
    unique_ids = set(variant_ids)
    parameters = {"store_id": store_id, "ids": list(unique_ids)}
    levels = {level.id: level for level in db.session.scalars(SELECT_LEVELS, parameters)}
    for variant_id in unique_ids - levels.keys():
        levels[variant_id] = StockLevel(store_id=store_id, id=variant_id, qty=Decimal(0))
        db.session.add(levels[variant_id])
    return levels


def _find_next_count(level: StockLevel, occurred_at: datetime) -> StockMove | None:
    if level.last_counted_at is None or level.last_counted_at <= occurred_at:
        return None
    return db.session.scalar(
        select(StockMove)
        .where(
            StockMove.store_id == level.store_id,
            StockMove.variant_id == level.id,
            StockMove.occurred_at > occurred_at,
            StockMove.counted_qty.is_not(None),
        )
        .order_by(StockMove.occurred_at)
        .limit(1)
    )


def _sum_later_moves(context: OperationContext, variant_ids: list[UUID]) -> dict[UUID, Decimal]:
    query = (
        select(StockMove.variant_id, func.sum(StockMove.qty))
        .where(
            StockMove.store_id == context.store_id,
            StockMove.variant_id.in_(variant_ids),
            StockMove.occurred_at > context.occurred_at,
        )
        .group_by(StockMove.variant_id)
    )
    return dict(db.session.execute(query).all())


def _update_level_times(level: StockLevel, move: StockMove) -> None:
    time = move.occurred_at
    is_count = move.counted_qty is not None
    if move.reason == MoveReason.SALE:
        level.last_sold_at = max(level.last_sold_at or time, time)
    if is_count:
        level.last_counted_at = max(level.last_counted_at or time, time)
    if is_count or move.reason == MoveReason.INTAKE:
        level.first_stocked_at = min(level.first_stocked_at or time, time)
