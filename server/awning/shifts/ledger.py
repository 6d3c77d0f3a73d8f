"""The cash ledger of each register's drawer."""

from uuid import UUID

from sqlalchemy import bindparam, select

from awning.extensions import db
from awning.shifts.models import CashKind, CashMovement, Shift
from awning.shifts.schemas import SHIFTS
from awning.stores.context import OperationContext

SELECT_SHIFT = (
    select(Shift)
    .filter_by(store_id=bindparam("store_id"), register_id=bindparam("register_id"))
    .where(Shift.closed_at.is_(None) | (Shift.closed_at > bindparam("occurred_at")))
    .order_by(Shift.closed_at.nulls_last())
    .limit(1)
)


def get_or_open_shift(context: OperationContext) -> Shift:
    """Return the register's shift at `context.occurred_at`, opening one if there is none.

    An operation that a restore deferred thus joins its own shift, even if that has since closed.
    """
    return db.session.scalar(SELECT_SHIFT, vars(context)) or create_shift(context)


def create_shift(context: OperationContext) -> Shift:
    """Add a shift that takes the operation's id, as on the device."""
    shift = Shift(
        store_id=context.store_id,
        id=context.operation_id,
        register_id=context.register_id,
        opened_by=context.staff_id,
        opened_at=context.occurred_at,
        cash_totals={},
        cash_entries=[],
    )
    db.session.add(shift)
    SHIFTS.publish(shift)
    return shift


def record_cash(
    context: OperationContext, shift: Shift, kind: CashKind, amount: int, ref_id: UUID
) -> None:
    if amount == 0:
        return
    db.session.add(
        CashMovement(
            store_id=context.store_id,
            shift_id=shift.id,
            kind=kind,
            amount=amount,
            ref_id=ref_id,
            staff_id=context.staff_id,
            occurred_at=context.occurred_at,
        )
    )
    shift.cash_totals = {**shift.cash_totals, kind.value: shift.cash_totals.get(kind, 0) + amount}
    SHIFTS.publish(shift)
