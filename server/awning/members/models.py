from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from awning.database import EditableRecord, LastWriteWins, Money, Rate, StoreRecord


class BalanceKind(StrEnum):
    OPENING = auto()
    TOPUP = auto()
    BONUS = auto()
    SPEND = auto()
    REFUND = auto()
    VOID = auto()
    PAYOUT = auto()
    REVERSAL = auto()


class PointsKind(StrEnum):
    OPENING = auto()
    SALE = auto()
    REFUND = auto()
    VOID = auto()


class Member(StoreRecord, LastWriteWins):
    """A customer. The level is not stored: it follows from `lifetime_spend`."""

    __tablename__ = "members"
    __table_args__ = (UniqueConstraint("store_id", "phone"),)

    name: Mapped[str] = mapped_column(default="")
    # E.164. Null after a deletion or a merge.
    phone: Mapped[str | None]
    birthday: Mapped[date | None]
    created_at: Mapped[datetime]
    is_deleted: Mapped[bool] = mapped_column(default=False)
    merged_into_id: Mapped[UUID | None]

    # Cached sums of the two ledgers.
    points: Mapped[int] = mapped_column(BigInteger, default=0)
    lifetime_spend: Mapped[Money] = mapped_column(default=0)
    paid_balance: Mapped[Money] = mapped_column(default=0)
    bonus_balance: Mapped[Money] = mapped_column(default=0)

    @property
    def balance(self) -> int:
        return self.paid_balance + self.bonus_balance


class MemberLevel(EditableRecord):
    __tablename__ = "member_levels"

    name: Mapped[str]
    min_spend: Mapped[Money]
    discount_pct: Mapped[Rate]


class BalanceTxn(StoreRecord):
    __tablename__ = "balance_txns"
    __table_args__ = (Index(None, "store_id", "member_id", "occurred_at"),)

    member_id: Mapped[UUID]
    kind: Mapped[BalanceKind]
    # Signed. `bonus_amount` is the part of `amount` that moves the bonus balance.
    amount: Mapped[Money]
    bonus_amount: Mapped[Money]
    # The sale, refund, top-up or operation that caused the row.
    ref_id: Mapped[UUID]
    occurred_at: Mapped[datetime]


class PointsTxn(StoreRecord):
    """The ledger of both points and lifetime spend."""

    __tablename__ = "points_txns"
    __table_args__ = (Index(None, "store_id", "member_id", "occurred_at"),)

    member_id: Mapped[UUID]
    kind: Mapped[PointsKind]
    points: Mapped[int] = mapped_column(BigInteger)
    spend_amount: Mapped[Money]
    ref_id: Mapped[UUID]
    occurred_at: Mapped[datetime]
