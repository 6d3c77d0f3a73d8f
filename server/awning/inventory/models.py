from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from awning.database import Quantity, StoreRecord, UnitCost


class MoveReason(StrEnum):
    SALE = auto()
    REFUND = auto()
    INTAKE = auto()
    ADJUST = auto()
    VOID = auto()


class StockLevel(StoreRecord):
    """The cached sum of one variant's moves. `id` is the variant's id."""

    __tablename__ = "stock_levels"

    qty: Mapped[Quantity]
    # Null until a count or an intake; the app then shows "Not counted".
    first_stocked_at: Mapped[datetime | None]
    last_counted_at: Mapped[datetime | None]
    last_sold_at: Mapped[datetime | None]


class StockMove(StoreRecord):
    __tablename__ = "stock_moves"
    __table_args__ = (
        Index(None, "store_id", "variant_id", "occurred_at"),
        Index(None, "store_id", "reason", "occurred_at"),
        Index(None, "store_id", "occurred_at"),
    )

    variant_id: Mapped[UUID]
    # Signed, in main units.
    qty: Mapped[Quantity]
    reason: Mapped[MoveReason]
    ref_id: Mapped[UUID]
    staff_id: Mapped[UUID]
    occurred_at: Mapped[datetime]
    unit_cost: Mapped[UnitCost | None]
    # Set for reason=adjust: "opening" for a variant's first count, "count" for later ones, or
    # one of `ADJUSTMENT_REASONS`.
    adjustment_reason: Mapped[str | None]
    # Set for a count: the level that was observed at `occurred_at`.
    counted_qty: Mapped[Quantity | None]
    note: Mapped[str] = mapped_column(default="")
