from collections import defaultdict
from uuid import UUID

from awning.errors import ApiError
from awning.extensions import db
from awning.inventory.models import MoveReason
from awning.members.ledger import record_balance
from awning.members.models import BalanceKind, Member
from awning.members.service import find_active_member
from awning.money import prorate_amount
from awning.payments.models import PaymentMethod
from awning.payments.service import queue_charge_refund
from awning.records import get_record
from awning.refunds.checks import check_refund_structure, find_refund_conflict
from awning.refunds.models import Refund, RefundLine, RefundPayment, RefundStatus
from awning.refunds.points import reverse_points
from awning.refunds.reconciliation import get_refunded_amount, list_active_refunds, reconcile_sale
from awning.refunds.schemas import REFUNDS
from awning.sales.models import Payment, Sale
from awning.shifts.ledger import get_or_open_shift, record_cash
from awning.shifts.models import CashKind, Shift
from awning.stores.context import OperationContext, Payload
from awning.stores.flags import create_flag
from awning.stores.restores import is_replay

# The register hands these over itself, before the server hears of the refund.
OFFLINE_METHODS = (PaymentMethod.CASH, PaymentMethod.CARD)


def create_refund(context: OperationContext, payload: Payload) -> Refund:
    if any(payment["credited_amount"] for payment in payload["payments"]):
        raise ApiError(422, "amount_mismatch", "credited_amount is only valid in an exchange")
    return record_refund(context, payload)


def record_refund(context: OperationContext, payload: Payload) -> Refund:
    sale = get_record(Sale, context.store_id, payload["sale_id"])
    member = find_active_member(context.store_id, sale.member_id)
    shift = get_or_open_shift(context)
    refund = _build_refund(context, payload, shift)
    check_refund_structure(refund, sale, member)
    _reject_or_flag_conflict(context, refund, sale)
    _return_payments(context, refund, sale, member, shift)

    previous_amount = get_refunded_amount(sale)
    db.session.add(refund)
    reconcile_sale(context, sale, MoveReason.REFUND, refund.id)
    if member:
        reverse_points(context, member, sale, refund, previous_amount)
    REFUNDS.publish(refund)
    return refund


def _build_refund(context: OperationContext, payload: Payload, shift: Shift) -> Refund:
    lines = [RefundLine(**line, position=index) for index, line in enumerate(payload["lines"])]
    payments = [
        RefundPayment(**payment, position=index)
        for index, payment in enumerate(payload["payments"])
    ]
    return Refund(
        **{**payload, "lines": lines, "payments": payments},
        store_id=context.store_id,
        status=RefundStatus.ACTIVE,
        staff_id=context.staff_id,
        shift_id=shift.id,
        created_at=context.occurred_at,
    )


def _reject_or_flag_conflict(context: OperationContext, refund: Refund, sale: Sale) -> None:
    is_offline_tender = all(payment.method in OFFLINE_METHODS for payment in refund.payments)
    is_paid_out = (is_offline_tender and not context.is_direct) or is_replay(context)
    # Two offline registers that return different units may each round a minor unit differently.
    conflict = find_refund_conflict(refund, sale, tolerance=1 if is_paid_out else 0)
    if conflict and not is_paid_out:
        raise conflict
    if conflict:
        details = {"saleNumber": sale.number, "amount": refund.amount}
        create_flag(context, "excess_refund", sale.id, details)


def _return_payments(
    context: OperationContext, refund: Refund, sale: Sale, member: Member | None, shift: Shift
) -> None:
    sale_payments = {payment.id: payment for payment in sale.payments}
    cash_amount = refund.cash_rounding
    charge_amounts: dict[UUID, int] = defaultdict(int)
    for payment in refund.payments:
        sale_payment = sale_payments[payment.payment_id]
        if payment.method == PaymentMethod.CASH:
            cash_amount += payment.amount
        elif payment.method == PaymentMethod.CODE and sale_payment.charge_id:
            charge_amounts[sale_payment.charge_id] += payment.amount - payment.credited_amount
        elif payment.method == PaymentMethod.BALANCE and member:
            payment.bonus_amount = _calculate_bonus_share(sale, sale_payment, payment.amount)
            record_balance(
                context,
                member,
                BalanceKind.REFUND,
                refund.id,
                amount=payment.amount,
                bonus_amount=payment.bonus_amount,
            )
    record_cash(context, shift, CashKind.REFUND, -cash_amount, refund.id)
    for charge_id, amount in charge_amounts.items():
        if amount:
            queue_charge_refund(context.store_id, charge_id, amount, refund.id)


def _calculate_bonus_share(sale: Sale, sale_payment: Payment, amount: int) -> int:
    returned_bonus = sum(
        payment.bonus_amount
        for refund in list_active_refunds(sale)
        for payment in refund.payments
        if payment.payment_id == sale_payment.id
    )
    cumulative_bonus = prorate_amount(
        sale_payment.bonus_amount, sale_payment.refunded_amount + amount, sale_payment.amount
    )
    return min(max(cumulative_bonus - returned_bonus, 0), amount)
