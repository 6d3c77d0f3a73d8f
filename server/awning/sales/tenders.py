"""Moves the money of a sale's payments."""

from awning.errors import ApiError
from awning.members.ledger import record_balance
from awning.members.models import BalanceKind, Member
from awning.money import allocate_amount, round_amount
from awning.payments.models import FEE_METHODS, PaymentMethod
from awning.payments.service import claim_charge
from awning.sales.models import Payment, Sale
from awning.shifts.ledger import record_cash
from awning.shifts.models import CashKind, Shift
from awning.stores.context import OperationContext
from awning.stores.models import Store
from awning.stores.restores import is_replay


def calculate_fee(store: Store, payments: list[Payment]) -> int:
    """Exchange credit bore its fee in the sale that it comes from."""
    non_cash_amount = sum(
        payment.amount
        for payment in payments
        if payment.method in FEE_METHODS and payment.source_payment_id is None
    )
    return round_amount(non_cash_amount * store.fee_rate)


def collect_payments(
    context: OperationContext, sale: Sale, member: Member | None, shift: Shift
) -> None:
    cash_amount = sale.cash_rounding
    for payment in sale.payments:
        if payment.method == PaymentMethod.CASH:
            cash_amount += payment.amount
        elif payment.method == PaymentMethod.BALANCE:
            _spend_balance(context, sale, payment, member)
        elif payment.method == PaymentMethod.CODE and payment.source_payment_id is None:
            charge = claim_charge(context, payment.charge_id, payment.amount, sale.id)
            payment.provider_ref = charge.provider_ref
    record_cash(context, shift, CashKind.SALE, cash_amount, sale.id)


def _spend_balance(
    context: OperationContext, sale: Sale, payment: Payment, member: Member | None
) -> None:
    balance = member.balance if member else 0
    is_covered = payment.amount <= balance or is_replay(context)
    if member is None or not is_covered:
        message = f"amount={payment.amount} exceeds balance={balance}"
        raise ApiError(409, "insufficient_balance", message, {"amount": balance})
    parts = [max(member.paid_balance, 0), max(member.bonus_balance, 0)]
    _, payment.bonus_amount = allocate_amount(min(payment.amount, sum(parts)), parts)
    record_balance(
        context,
        member,
        BalanceKind.SPEND,
        sale.id,
        amount=-payment.amount,
        bonus_amount=-payment.bonus_amount,
    )
