"""Checks on a sale that the register has already priced."""

from decimal import Decimal

from awning.errors import ApiError
from awning.money import round_amount
from awning.payments.models import PaymentMethod
from awning.records import find_record
from awning.sales.models import Sale, SaleLine
from awning.stores.context import OperationContext
from awning.stores.flags import create_flag
from awning.stores.models import Role, StaffMember, Store

HALF_MINOR_UNIT = Decimal("0.5")
QTY_STEP = Decimal("0.001")


def check_amount(name: str, actual: int, expected: int) -> None:
    if actual != expected:
        raise ApiError(422, "amount_mismatch", f"{name}={actual} differs from expected={expected}")


def check_sale_amounts(sale: Sale) -> None:
    for line in sale.lines:
        _check_line_amount(line)
    added_tax = 0 if sale.is_tax_included else sale.tax
    check_amount("subtotal", sale.subtotal, sum(line.amount for line in sale.lines))
    check_amount("discount", sale.discount, sum(saving["amount"] for saving in sale.savings))
    check_amount("tax", sale.tax, sum(line.tax_amount for line in sale.lines))
    check_amount("total", sale.total, sale.subtotal - sale.discount + added_tax)
    check_amount("sum(net_amount)", sum(line.net_amount for line in sale.lines), sale.total)
    check_amount("sum(payments)", sum(payment.amount for payment in sale.payments), sale.total)
    if not any(payment.method == PaymentMethod.CASH for payment in sale.payments):
        check_amount("change", sale.change, 0)
        check_amount("cash_rounding", sale.cash_rounding, 0)


def flag_policy_breaches(context: OperationContext, store: Store, sale: Sale) -> None:
    """Flag what the store's current settings do not allow. The sale itself stands."""
    details = {"saleNumber": sale.number}
    if context.role != Role.OWNER and not _is_approved(sale):
        reduction = _calculate_manual_reduction(sale)
        list_amount = sum(max(line.list_price, line.unit_price) * line.qty for line in sale.lines)
        if reduction > round_amount(list_amount * store.cashier_discount_limit_pct / 100):
            create_flag(context, "discount_above_limit", sale.id, {**details, "amount": reduction})

    minor_units = sale.points_redeemed * 10**store.currency_decimals
    points_discount = _sum_savings(sale, "points")
    if points_discount * store.redemption_points_per_currency_unit > minor_units:
        create_flag(context, "points_above_rule", sale.id, {**details, "amount": points_discount})
    if abs(sale.cash_rounding) >= store.cash_rounding_increment:
        amount = abs(sale.cash_rounding)
        create_flag(context, "rounding_above_rule", sale.id, {**details, "amount": amount})


def _check_line_amount(line: SaleLine) -> None:
    exact_amount = line.unit_price * line.qty
    # A price-embedded scale label fixes the amount, and the derived qty or price is rounded.
    tolerance = line.unit_price * QTY_STEP + (line.qty + 1) * HALF_MINOR_UNIT
    if not (line.weighed and abs(line.amount - exact_amount) <= tolerance):
        check_amount(f"lines[{line.position}].amount", line.amount, round_amount(exact_amount))


def _is_approved(sale: Sale) -> bool:
    approver = sale.approved_by and find_record(StaffMember, sale.store_id, sale.approved_by)
    return bool(approver and approver.role == Role.OWNER)


def _calculate_manual_reduction(sale: Sale) -> int:
    price_cuts = [max(line.list_price - line.unit_price, 0) * line.qty for line in sale.lines]
    return round_amount(sum(price_cuts, Decimal(0))) + _sum_savings(sale, "manual")


def _sum_savings(sale: Sale, kind: str) -> int:
    return sum(saving["amount"] for saving in sale.savings if saving["kind"] == kind)
