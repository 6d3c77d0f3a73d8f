from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from awning.database import Money, StoreRecord


class CashKind(StrEnum):
    SALE = auto()
    REFUND = auto()
    VOID = auto()
    TOP_UP = auto()
    MEMBER_PAYOUT = auto()
    PAID_IN = auto()
    PAID_OUT = auto()


class Shift(StoreRecord):
    __tablename__ = "shifts"
    __table_args__ = (
        Index(
            None, "store_id", "register_id", unique=True, postgresql_where=text("closed_at IS NULL")
        ),
        Index(None, "store_id", "register_id", "closed_at"),
    )

    register_id: Mapped[UUID]
    opened_by: Mapped[UUID]
    opened_at: Mapped[datetime]
    opening_float: Mapped[Money] = mapped_column(default=0)
    # `CashKind` value -> the cached signed sum of its movements.
    cash_totals: Mapped[dict[str, Any]]
    # The paid-in and paid-out movements with their notes, in the wire form of `CashEntrySchema`.
    cash_entries: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    closed_at: Mapped[datetime | None]
    closed_by: Mapped[UUID | None]
    counted_cash: Mapped[Money | None]
    note: Mapped[str] = mapped_column(default="")
    # The register's own `SalesSummarySchema` of the shift, sent at close.
    sales_summary: Mapped[dict[str, Any] | None]


class CashMovement(StoreRecord):
    __tablename__ = "cash_movements"
    __table_args__ = (Index(None, "store_id", "shift_id"),)

    shift_id: Mapped[UUID]
    kind: Mapped[CashKind]
    # Signed: positive enters the drawer. Includes cash rounding.
    amount: Mapped[Money]
    ref_id: Mapped[UUID]
    staff_id: Mapped[UUID]
    occurred_at: Mapped[datetime]
