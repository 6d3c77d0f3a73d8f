from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Index, Integer, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from awning.database import EditableRecord, Money, Quantity, StoreRecord


class IntakeStatus(StrEnum):
    RECOGNISING = auto()
    REVIEW = auto()
    CONFIRMED = auto()
    FAILED = auto()


class Supplier(EditableRecord):
    __tablename__ = "suppliers"

    name: Mapped[str] = mapped_column(default="")
    phone: Mapped[str] = mapped_column(default="")
    note: Mapped[str] = mapped_column(default="")


class Intake(StoreRecord):
    __tablename__ = "intakes"
    __table_args__ = (Index(None, "store_id", "created_at"),)

    status: Mapped[IntakeStatus]
    staff_id: Mapped[UUID]
    supplier_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    # The recognised lines during review, then the received ones, as `IntakeLineSchema` dumps them.
    lines: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    # The note's printed total during review, then the sum of the received lines.
    total: Mapped[Money | None]

    image_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    unread_page_numbers: Mapped[list[int]] = mapped_column(ARRAY(Integer), default=list)
    # Also identifies the attempt, so that a job that was retried cannot write a late result.
    recognition_deadline: Mapped[datetime | None]
    error_code: Mapped[str | None]

    @property
    def photo_url(self) -> str | None:
        return f"/images/{self.image_ids[0]}" if self.image_ids else None


class ProductAlias(StoreRecord):
    """The product that a supplier's wording meant when an intake was last confirmed."""

    __tablename__ = "product_aliases"
    __table_args__ = (Index(None, "store_id", "wording"),)

    supplier_id: Mapped[UUID | None]
    wording: Mapped[str]
    product_id: Mapped[UUID]
    # Main units in one `note_unit`.
    factor: Mapped[int]
    note_unit: Mapped[str | None]
    confirmed_at: Mapped[datetime]


class PurchaseItem(StoreRecord):
    """A variant to order. `id` is the variant's id; a supplier's items form a purchase list."""

    __tablename__ = "purchase_items"

    product_id: Mapped[UUID]
    supplier_id: Mapped[UUID | None]
    # In main units.
    qty: Mapped[Quantity]
