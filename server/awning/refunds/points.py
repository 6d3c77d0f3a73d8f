"""Moves a member's points and lifetime spend when a sale's refunded amount changes."""

from awning.members.ledger import record_points
from awning.members.models import Member, PointsKind
from awning.money import prorate_amount
from awning.refunds.models import Refund
from awning.refunds.reconciliation import get_refunded_amount, list_active_refunds
from awning.refunds.schemas import REFUNDS
from awning.sales.models import Sale
from awning.stores.context import OperationContext


def reverse_points(
    context: OperationContext, member: Member, sale: Sale, refund: Refund, previous_amount: int
) -> None:
    """Apply a new `refund`. `previous_amount` is the sale's refunded amount before it."""
    refund.points_returned = _calculate_share_change(sale.points_redeemed, sale, previous_amount)
    points_due = _calculate_share_change(sale.points_earned, sale, previous_amount)
    refund.points_reversed = min(points_due, max(member.points + refund.points_returned, 0))
    record_points(
        context,
        member,
        PointsKind.REFUND,
        refund.id,
        points=refund.points_returned - refund.points_reversed,
        spend_amount=previous_amount - get_refunded_amount(sale),
    )


def restore_points(
    context: OperationContext, member: Member, sale: Sale, refund: Refund, previous_amount: int
) -> None:
    """Undo a voided `refund`, as far as the remaining active refunds allow."""
    points_no_longer_due = -_calculate_share_change(sale.points_earned, sale, previous_amount)
    restored_points = min(refund.points_reversed, points_no_longer_due)
    remaining_refunds = list_active_refunds(sale)
    if remaining_refunds:
        # The points that stay reversed now belong to a refund that is still active.
        remaining_refunds[-1].points_reversed += refund.points_reversed - restored_points
        REFUNDS.publish(remaining_refunds[-1])
    redeemed_change = _calculate_share_change(sale.points_redeemed, sale, previous_amount)
    record_points(
        context,
        member,
        PointsKind.VOID,
        refund.id,
        points=max(restored_points + redeemed_change, -member.points),
        spend_amount=previous_amount - get_refunded_amount(sale),
    )


def _calculate_share_change(points: int, sale: Sale, previous_amount: int) -> int:
    current_share = prorate_amount(points, get_refunded_amount(sale), sale.total)
    return current_share - prorate_amount(points, previous_amount, sale.total)
