from datetime import timedelta
from uuid import uuid5

from awning.database import get_current_time
from awning.errors import ApiError
from awning.inventory.models import MoveReason
from awning.members.ledger import record_balance
from awning.members.models import BalanceKind, Member
from awning.members.service import find_active_member
from awning.payments.models import PaymentMethod
from awning.records import get_record
from awning.refunds.models import Refund, RefundPayment, RefundStatus
from awning.refunds.points import restore_points
from awning.refunds.reconciliation import get_refunded_amount, reconcile_sale
from awning.refunds.schemas import REFUNDS
from awning.sales.models import Payment, Sale
from awning.shifts.ledger import get_or_open_shift, record_cash
from awning.shifts.models import CashKind
from awning.stores.context import OperationContext, Payload
from awning.stores.restores import is_replay

VOID_WINDOW = timedelta(days=30)


def void_refund(context: OperationContext, payload: Payload) -> None:
    """Reverse the refund's stock, points and balance moves, and collect its money again."""
    refund = get_record(Refund, context.store_id, payload["id"])
    if refund.status == RefundStatus.VOIDED and is_replay(context):
        return
    _check_voidable(refund)
    sale = get_record(Sale, context.store_id, refund.sale_id)
    member = find_active_member(context.store_id, sale.member_id)

    cash_amount = refund.cash_rounding
    for payment in refund.payments:
        if payment.method == PaymentMethod.BALANCE:
            _take_back_balance(context, member, payment)
        if payment.method == PaymentMethod.CODE:
            _convert_to_cash(sale, payment)
        if payment.method in (PaymentMethod.CASH, PaymentMethod.CODE):
            cash_amount += payment.amount
    record_cash(context, get_or_open_shift(context), CashKind.VOID, cash_amount, refund.id)

    previous_amount = get_refunded_amount(sale)
    refund.status = RefundStatus.VOIDED
    refund.voided_by, refund.voided_at = context.staff_id, context.occurred_at
    reconcile_sale(context, sale, MoveReason.VOID, refund.id)
    if member:
        restore_points(context, member, sale, refund, previous_amount)
    REFUNDS.publish(refund)


def _check_voidable(refund: Refund) -> None:
    if refund.status == RefundStatus.VOIDED:
        raise ApiError(409, "refund_voided", f"refund_id={refund.id} is already voided")
    if refund.exchange_sale_id:
        raise ApiError(409, "refund_in_exchange", f"refund_id={refund.id} is part of an exchange")
    if get_current_time() - refund.created_at > VOID_WINDOW:
        message = f"refund_id={refund.id} is older than {VOID_WINDOW.days} days"
        raise ApiError(409, "void_window_expired", message)


def _take_back_balance(
    context: OperationContext, member: Member | None, payment: RefundPayment
) -> None:
    amount, bonus = payment.amount, payment.bonus_amount
    is_covered = member and member.paid_balance >= amount - bonus and member.bonus_balance >= bonus
    if member is None or not (is_covered or is_replay(context)):
        raise ApiError(409, "refunded_balance_spent", f"balance no longer covers amount={amount}")
    record_balance(
        context, member, BalanceKind.VOID, payment.refund_id, amount=-amount, bonus_amount=-bonus
    )


def _convert_to_cash(sale: Sale, refund_payment: RefundPayment) -> None:
    """A gateway refund is final, so the amount is collected in cash and later refunded in cash."""
    code_payment = get_record(Payment, sale.store_id, refund_payment.payment_id)
    code_payment.amount -= refund_payment.amount
    sale.payments.append(
        Payment(
            id=uuid5(refund_payment.refund_id, code_payment.id.hex),
            position=len(sale.payments),
            method=PaymentMethod.CASH,
            amount=refund_payment.amount,
        )
    )
