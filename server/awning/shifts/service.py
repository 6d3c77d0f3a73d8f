"""Shift operations record what happened at the drawer, so none is refused for its order."""

from collections.abc import Sequence

from sqlalchemy import RowMapping, select

from awning.extensions import db
from awning.limits import PAGE_SIZE
from awning.shifts.ledger import create_shift, get_or_open_shift, record_cash
from awning.shifts.models import CashKind, Shift
from awning.shifts.schemas import SHIFTS, CashEntrySchema
from awning.stores.context import Actor, OperationContext, Payload
from awning.stores.models import Register, Role

# Per register. Older shifts are read from `list_shifts`.
SYNCED_CLOSED_SHIFT_COUNT = 10


def open_shift(context: OperationContext, payload: Payload) -> None:
    """Open a shift, or set the float of the one that a sale has already opened."""
    shift = get_or_open_shift(context)
    shift.opening_float = payload["opening_float"]
    SHIFTS.publish(shift)


def move_cash(context: OperationContext, payload: Payload) -> None:
    shift = get_or_open_shift(context)
    kind = CashKind(payload["kind"])
    amount = payload["amount"] if kind == CashKind.PAID_IN else -payload["amount"]
    record_cash(context, shift, kind, amount, context.operation_id)
    entry = {
        **payload,
        "id": context.operation_id,
        "staff_id": context.staff_id,
        "occurred_at": context.occurred_at,
    }
    shift.cash_entries = [*shift.cash_entries, CashEntrySchema().dump(entry)]


def close_shift(context: OperationContext, payload: Payload) -> None:
    shift = get_or_open_shift(context)
    if shift.closed_at:
        # A later close arrived first, and both counts must be kept.
        shift = create_shift(context)
    shift.closed_at, shift.closed_by = context.occurred_at, context.staff_id
    shift.counted_cash = payload["counted_cash"]
    shift.note = payload["note"]
    shift.sales_summary = payload["sales_summary"]
    SHIFTS.publish(shift)
    _unpublish_oldest_shift(context)


def list_shifts(actor: Actor, offset: int) -> Sequence[RowMapping]:
    query = (
        select(Shift.__table__, Register.number.label("register_number"))
        .join(Register, (Register.store_id == Shift.store_id) & (Register.id == Shift.register_id))
        .where(Shift.store_id == actor.store_id)
        .order_by(Shift.opened_at.desc(), Shift.id)
    )
    if actor.role != Role.OWNER:
        query = query.where(Shift.register_id == actor.register_id)
    return db.session.execute(query.offset(offset).limit(PAGE_SIZE)).mappings().all()


def _unpublish_oldest_shift(context: OperationContext) -> None:
    shift_id = db.session.scalar(
        select(Shift.id)
        .filter_by(store_id=context.store_id, register_id=context.register_id)
        .where(Shift.closed_at.is_not(None))
        .order_by(Shift.closed_at.desc())
        .offset(SYNCED_CLOSED_SHIFT_COUNT)
        .limit(1)
    )
    if shift_id:
        SHIFTS.publish_deletion(shift_id)
