"""The balance and points ledgers. Each write updates the member's cached sums."""

from collections.abc import Sequence
from decimal import Decimal
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from awning.extensions import db
from awning.limits import PAGE_SIZE
from awning.members.models import BalanceKind, BalanceTxn, Member, PointsKind, PointsTxn
from awning.members.schemas import MEMBERS
from awning.records import get_record
from awning.stores.context import OperationContext

TxnT = TypeVar("TxnT", BalanceTxn, PointsTxn)


def calculate_earned_points(amount: int, points_per_unit: Decimal, currency_decimals: int) -> int:
    return int((amount * points_per_unit).scaleb(-currency_decimals))


def record_balance(
    context: OperationContext,
    member: Member,
    kind: BalanceKind,
    ref_id: UUID,
    *,
    amount: int,
    bonus_amount: int,
) -> None:
    db.session.add(
        BalanceTxn(
            store_id=context.store_id,
            member_id=member.id,
            kind=kind,
            amount=amount,
            bonus_amount=bonus_amount,
            ref_id=ref_id,
            occurred_at=context.occurred_at,
        )
    )
    member.paid_balance += amount - bonus_amount
    member.bonus_balance += bonus_amount
    publish_member(member)


def record_points(
    context: OperationContext,
    member: Member,
    kind: PointsKind,
    ref_id: UUID,
    *,
    points: int,
    spend_amount: int,
) -> None:
    db.session.add(
        PointsTxn(
            store_id=context.store_id,
            member_id=member.id,
            kind=kind,
            ref_id=ref_id,
            occurred_at=context.occurred_at,
            points=points,
            spend_amount=spend_amount,
        )
    )
    member.points += points
    member.lifetime_spend += spend_amount
    publish_member(member)


def publish_member(member: Member) -> None:
    if not member.is_deleted:
        MEMBERS.publish(member)


def list_txns(model: type[TxnT], store_id: UUID, member_id: UUID, offset: int) -> Sequence[TxnT]:
    member = get_record(Member, store_id, member_id)
    query = (
        select(model)
        .where(model.store_id == store_id, model.member_id == member.id)
        .order_by(model.occurred_at.desc(), model.kind, model.id)
    )
    return db.session.scalars(query.offset(offset).limit(PAGE_SIZE)).all()
