"""Breakdowns that combine several tables: money by tender, and exceptions by staff member."""

from typing import Any

from sqlalchemy import BigInteger, Text, cast, func, literal, select, true, union_all

from awning.payments.models import PaymentMethod
from awning.refunds.models import Refund, RefundPayment
from awning.reports.facts import (
    Query,
    expand_savings,
    match_active_refunds,
    match_record,
    sum_column,
)
from awning.reports.periods import Period
from awning.sales.models import Payment, Sale, SaleLine
from awning.stores.models import Flag, StaffMember
from awning.top_ups.models import TopUp

TENDER_FIGURES = ("payment_count", "sales_amount", "refund_amount", "top_up_amount")
STAFF_FIGURES = ("discount_amount", "refund_count", "refund_amount", "flag_count")


def select_tenders(period: Period) -> Query:
    """Amounts include tax and cash rounding. Exchange credit moves no money and is left out."""

    def select_part(method: Any, **values: Any) -> Query:
        return _select_part(cast(method, Text), TENDER_FIGURES, values)

    cash = literal(PaymentMethod.CASH.value)
    is_sold, is_refunded = period.build_filter(Sale.created_at), match_active_refunds(period)
    returned_amount = RefundPayment.amount - RefundPayment.credited_amount
    totals = _sum_parts(
        select_part(Payment.method, payment_count=1, sales_amount=Payment.amount)
        .join_from(Sale, Sale.payments)
        .where(is_sold, Payment.source_payment_id.is_(None)),
        select_part(cash, sales_amount=Sale.cash_rounding).where(is_sold, Sale.cash_rounding != 0),
        select_part(RefundPayment.method, refund_amount=returned_amount)
        .join_from(Refund, Refund.payments)
        .where(is_refunded),
        select_part(cash, refund_amount=Refund.cash_rounding).where(
            is_refunded, Refund.cash_rounding != 0
        ),
        select_part(TopUp.method, top_up_amount=TopUp.amount).where(
            period.build_filter(TopUp.created_at), TopUp.reversed_at.is_(None)
        ),
    ).subquery()
    return select(totals, (totals.c.sales_amount - totals.c.refund_amount).label("amount"))


def select_staff_exceptions(period: Period) -> Query:
    """`discount_amount` is what staff took off by hand: cart discounts and lowered prices."""

    def select_part(staff_id: Any, **values: Any) -> Query:
        return _select_part(staff_id, STAFF_FIGURES, values)

    savings = expand_savings()
    price_cut = func.round((SaleLine.list_price - SaleLine.unit_price) * SaleLine.qty)
    totals = _sum_parts(
        select_part(Sale.cashier_id, discount_amount=savings.c.amount)
        .join_from(Sale, savings, true())
        .where(period.build_filter(Sale.created_at), Sale.discount > 0, savings.c.kind == "manual"),
        select_part(Sale.cashier_id, discount_amount=price_cut)
        .join_from(Sale, Sale.lines)
        .where(period.build_filter(Sale.created_at), period.build_filter(SaleLine.created_at))
        .where(SaleLine.unit_price < SaleLine.list_price),
        select_part(Refund.staff_id, refund_count=1, refund_amount=Refund.amount).where(
            match_active_refunds(period)
        ),
        select_part(Flag.staff_id, flag_count=1).where(period.build_filter(Flag.created_at)),
    ).subquery()
    amount = (totals.c.discount_amount + totals.c.refund_amount).label("amount")
    return select(StaffMember.name, totals, amount).join_from(
        totals, StaffMember, match_record(period, StaffMember, totals.c.id)
    )


def _select_part(key: Any, figure_names: tuple[str, ...], values: dict[str, Any]) -> Query:
    """Return one branch of a union, with 0 for each figure that `values` omits."""
    figures = [cast(values.get(name, 0), BigInteger).label(name) for name in figure_names]
    return select(key.label("id"), *figures)


def _sum_parts(*parts: Query) -> Query:
    key, *figures = union_all(*parts).subquery().c
    return select(key, *map(sum_column, figures)).group_by(key)
