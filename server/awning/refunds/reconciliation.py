"""Derives a sale's refunded totals, stock and status from its active refunds."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from awning.extensions import db
from awning.inventory.ledger import build_move, record_moves
from awning.inventory.models import MoveReason
from awning.money import prorate_amount
from awning.products.service import find_variants
from awning.refunds.models import Refund, RefundLine, RefundStatus
from awning.sales.models import Sale, SaleLine, SaleStatus
from awning.sales.schemas import SALES
from awning.stores.context import OperationContext


def list_refunds(store_id: UUID, sale_id: UUID) -> Sequence[Refund]:
    return db.session.scalars(
        select(Refund)
        .options(selectinload(Refund.lines), selectinload(Refund.payments))
        .filter_by(store_id=store_id, sale_id=sale_id)
        .order_by(Refund.created_at, Refund.id)
    ).all()


def list_active_refunds(sale: Sale) -> list[Refund]:
    refunds = list_refunds(sale.store_id, sale.id)
    return [refund for refund in refunds if refund.status == RefundStatus.ACTIVE]


def get_refunded_amount(sale: Sale) -> int:
    """Return the refunded amount, capped for each line at what was paid."""
    return sum(min(line.refunded_amount, line.net_amount) for line in sale.lines)


def reconcile_sale(
    context: OperationContext, sale: Sale, reason: MoveReason, refund_id: UUID
) -> None:
    """Bring `sale` and its stock in line with its active refunds, after `refund_id` changed."""
    refunds = list_active_refunds(sale)
    refund_lines: dict[UUID, list[RefundLine]] = defaultdict(list)
    payment_amounts: dict[UUID, int] = defaultdict(int)
    for refund in refunds:
        for refund_line in refund.lines:
            refund_lines[refund_line.sale_line_id].append(refund_line)
        for refund_payment in refund.payments:
            payment_amounts[refund_payment.payment_id] += refund_payment.amount

    variant_ids = [line.variant_id for line in sale.lines if line.variant_id]
    variants = find_variants(sale.store_id, variant_ids)
    moves = []
    for line in sale.lines:
        previous_restocked_qty = line.restocked_qty
        _reconcile_line(line, refund_lines[line.id])
        move_qty = (line.restocked_qty - previous_restocked_qty) * line.factor
        if move_qty and line.variant_id:
            moves.append(
                build_move(context, variants[line.variant_id], move_qty, reason, refund_id)
            )
    record_moves(sale.store_id, moves)

    for payment in sale.payments:
        payment.refunded_amount = payment_amounts[payment.id]
    sale.refunded_cash_rounding = sum(refund.cash_rounding for refund in refunds)
    sale.status = _derive_status(sale)
    SALES.publish(sale)


def _reconcile_line(line: SaleLine, refund_lines: list[RefundLine]) -> None:
    line.refunded_qty = line.restocked_qty = Decimal(0)
    line.refunded_amount = refunded_tax = 0
    for refund_line in refund_lines:
        line.refunded_qty += refund_line.qty
        line.refunded_amount += refund_line.amount
        cumulative_tax = prorate_amount(line.tax_amount, line.refunded_amount, line.net_amount)
        refund_line.tax_amount = cumulative_tax - refunded_tax
        refunded_tax = cumulative_tax
        if refund_line.is_restocked:
            refund_line.restocked_qty = min(refund_line.qty, line.qty - line.restocked_qty)
            line.restocked_qty += refund_line.restocked_qty


def _derive_status(sale: Sale) -> SaleStatus:
    if all(line.refunded_qty >= line.qty for line in sale.lines):
        return SaleStatus.REFUNDED
    if any(line.refunded_qty for line in sale.lines):
        return SaleStatus.PARTIALLY_REFUNDED
    return SaleStatus.COMPLETED
