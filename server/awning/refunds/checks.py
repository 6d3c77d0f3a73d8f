"""Compares a refund with what its sale can still return."""

from decimal import Decimal

from awning.errors import ApiError
from awning.members.models import Member
from awning.money import prorate_amount
from awning.payments.models import PaymentMethod
from awning.refunds.models import Refund
from awning.sales.checks import check_amount
from awning.sales.models import Sale, SaleLine


def calculate_refund_amount(line: SaleLine, qty: Decimal) -> int:
    """Rounding the cumulative share makes the partial refunds add up to `net_amount`."""
    cumulative_amount = prorate_amount(line.net_amount, line.refunded_qty + qty, line.qty)
    return max(cumulative_amount - line.refunded_amount, 0)


def check_refund_structure(refund: Refund, sale: Sale, member: Member | None) -> None:
    """Raise unless the refund adds up and names distinct lines and payments of `sale`."""
    line_ids = {line.sale_line_id for line in refund.lines} & {line.id for line in sale.lines}
    methods = {payment.id: payment.method for payment in sale.payments}
    payment_ids = {payment.payment_id for payment in refund.payments} & methods.keys()
    if len(line_ids) != len(refund.lines) or len(payment_ids) != len(refund.payments):
        message = f"lines and payments must be distinct members of sale_id={sale.id}"
        raise ApiError(422, "validation_failed", message)
    for payment in refund.payments:
        expected_method = methods[payment.payment_id]
        if expected_method == PaymentMethod.BALANCE and member is None:
            expected_method = PaymentMethod.CASH
        if payment.method != expected_method:
            message = f"method={payment.method} differs from expected={expected_method}"
            raise ApiError(409, "refund_outdated", message)
    check_amount("sum(lines)", sum(line.amount for line in refund.lines), refund.amount)
    check_amount("sum(payments)", sum(payment.amount for payment in refund.payments), refund.amount)


def find_refund_conflict(refund: Refund, sale: Sale, *, tolerance: int) -> ApiError | None:
    """Return why `sale` cannot cover `refund`. A line amount may be off by `tolerance`."""
    sale_lines = {line.id: line for line in sale.lines}
    # Offline refunds that overlapped on one line leave less for the others.
    refundable_amount = sum(
        max(payment.amount - payment.refunded_amount, 0) for payment in sale.payments
    )
    for line in refund.lines:
        sale_line = sale_lines[line.sale_line_id]
        refundable_qty = max(sale_line.qty - sale_line.refunded_qty, Decimal(0))
        if line.qty > refundable_qty:
            message = (
                f"qty={line.qty} exceeds refundable_qty={refundable_qty} "
                f"for sale_line_id={sale_line.id}"
            )
            return ApiError(409, "refund_qty_exceeded", message, {"qty": float(refundable_qty)})
        expected_amount = min(calculate_refund_amount(sale_line, line.qty), refundable_amount)
        refundable_amount -= expected_amount
        if abs(line.amount - expected_amount) > tolerance:
            message = f"amount={line.amount} differs from expected={expected_amount}"
            return ApiError(409, "refund_outdated", message)
    if _exceeds_tenders(refund, sale):
        return ApiError(409, "refund_outdated", f"payments exceed those of sale_id={sale.id}")
    return None


def _exceeds_tenders(refund: Refund, sale: Sale) -> bool:
    refund_amounts = {payment.payment_id: payment.amount for payment in refund.payments}
    remaining_cash = sale.cash_rounding - sale.refunded_cash_rounding - refund.cash_rounding
    for payment in sale.payments:
        remaining = payment.amount - payment.refunded_amount - refund_amounts.get(payment.id, 0)
        if remaining < 0 and payment.id in refund_amounts:
            return True
        if payment.method == PaymentMethod.CASH:
            remaining_cash += remaining
    return refund.cash_rounding > 0 and remaining_cash < 0
