from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from awning.database import Money, Quantity, StoreRecord, build_parent_reference
from awning.payments.models import PaymentMethod


class RefundStatus(StrEnum):
    ACTIVE = auto()
    VOIDED = auto()


class Refund(StoreRecord):
    __tablename__ = "refunds"
    __table_args__ = (
        *build_parent_reference("sale_id", "sales"),
        Index(None, "store_id", "created_at"),
    )

    sale_id: Mapped[UUID]
    # Includes tax and excludes `cash_rounding`.
    amount: Mapped[Money]
    cash_rounding: Mapped[Money]
    reason: Mapped[str]
    status: Mapped[RefundStatus]
    staff_id: Mapped[UUID]
    shift_id: Mapped[UUID]
    created_at: Mapped[datetime]
    voided_by: Mapped[UUID | None]
    voided_at: Mapped[datetime | None]
    exchange_sale_id: Mapped[UUID | None]
    # Earned points that were taken back, after the floor at zero; and redeemed ones given back.
    points_reversed: Mapped[int] = mapped_column(BigInteger, default=0)
    points_returned: Mapped[int] = mapped_column(BigInteger, default=0)

    lines: Mapped[list["RefundLine"]] = relationship(order_by="RefundLine.position")
    payments: Mapped[list["RefundPayment"]] = relationship(order_by="RefundPayment.position")


class RefundLine(StoreRecord):
    __tablename__ = "refund_lines"
    __table_args__ = build_parent_reference("refund_id", "refunds")

    refund_id: Mapped[UUID]
    position: Mapped[int]
    sale_line_id: Mapped[UUID]
    # In the sale line's unit.
    qty: Mapped[Quantity]
    # Includes `tax_amount`.
    amount: Mapped[Money]
    tax_amount: Mapped[Money] = mapped_column(default=0)
    is_restocked: Mapped[bool]
    # Below `qty` when other refunds have already restocked the quantity sold.
    restocked_qty: Mapped[Quantity] = mapped_column(default=Decimal(0))


class RefundPayment(StoreRecord):
    __tablename__ = "refund_payments"
    __table_args__ = build_parent_reference("refund_id", "refunds")

    refund_id: Mapped[UUID]
    position: Mapped[int]
    payment_id: Mapped[UUID]
    method: Mapped[PaymentMethod]
    amount: Mapped[Money]
    # The part of `amount` that an exchange carried into its new sale.
    credited_amount: Mapped[Money]
    bonus_amount: Mapped[Money] = mapped_column(default=0)
