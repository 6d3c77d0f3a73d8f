from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from awning.database import Money, Quantity, Rate, StoreRecord, UnitCost, build_parent_reference
from awning.payments.models import PaymentMethod


class SaleStatus(StrEnum):
    COMPLETED = auto()
    PARTIALLY_REFUNDED = auto()
    REFUNDED = auto()


class Sale(StoreRecord):
    """`total` is `subtotal - discount`, plus `tax` unless it is included in the prices."""

    __tablename__ = "sales"
    __table_args__ = (
        Index(None, "store_id", "created_at"),
        Index(None, "store_id", "member_id", "created_at"),
    )

    number: Mapped[str]
    register_id: Mapped[UUID]
    shift_id: Mapped[UUID]
    cashier_id: Mapped[UUID]
    member_id: Mapped[UUID | None]
    status: Mapped[SaleStatus] = mapped_column(default=SaleStatus.COMPLETED)
    created_at: Mapped[datetime]

    subtotal: Mapped[Money]
    discount: Mapped[Money]
    # The parts of `discount`. Items have the keys `kind`, `promo_id`, `name` and `amount`.
    savings: Mapped[list[dict[str, Any]]]
    tax: Mapped[Money]
    is_tax_included: Mapped[bool]
    total: Mapped[Money]
    # Signed; taken in cash on top of the payments, which add up to `total`.
    cash_rounding: Mapped[Money]
    change: Mapped[Money]
    fee: Mapped[Money]

    points_earned: Mapped[int] = mapped_column(BigInteger, default=0)
    points_redeemed: Mapped[int] = mapped_column(BigInteger)
    # The owner who approved a discount above the cashier's limit.
    approved_by: Mapped[UUID | None]
    exchange_refund_id: Mapped[UUID | None]
    refunded_cash_rounding: Mapped[Money] = mapped_column(default=0)

    lines: Mapped[list["SaleLine"]] = relationship(order_by="SaleLine.position")
    payments: Mapped[list["Payment"]] = relationship(order_by="Payment.position")


class SaleLine(StoreRecord):
    __tablename__ = "sale_lines"
    __table_args__ = (
        *build_parent_reference("sale_id", "sales"),
        Index(None, "store_id", "created_at"),
        Index(None, "store_id", "product_id", postgresql_where=text("cost_at_sale IS NULL")),
    )

    sale_id: Mapped[UUID]
    position: Mapped[int]
    # The sale's time, repeated so that product reports need no join.
    created_at: Mapped[datetime]
    # Both are null for a custom amount.
    variant_id: Mapped[UUID | None]
    product_id: Mapped[UUID | None]
    name: Mapped[str]
    # In `unit`, which is `factor` main units.
    qty: Mapped[Quantity]
    unit: Mapped[str]
    factor: Mapped[int]
    weighed: Mapped[bool]

    # `unit_price` differs from `list_price` when the cashier changed it.
    list_price: Mapped[Money]
    unit_price: Mapped[Money]
    amount: Mapped[Money]
    promo_id: Mapped[UUID | None]
    line_discount: Mapped[Money]
    # What the customer paid for the line, after every discount and with `tax_amount` in it.
    net_amount: Mapped[Money]
    tax_rate: Mapped[Rate]
    tax_amount: Mapped[Money]
    # Per main unit.
    cost_at_sale: Mapped[UnitCost | None]

    # Cached sums over the active refunds.
    refunded_qty: Mapped[Quantity] = mapped_column(default=Decimal(0))
    refunded_amount: Mapped[Money] = mapped_column(default=0)
    restocked_qty: Mapped[Quantity] = mapped_column(default=Decimal(0))


class Payment(StoreRecord):
    """A settled tender. The pending and failed states of a code payment belong to its `Charge`."""

    __tablename__ = "payments"
    __table_args__ = build_parent_reference("sale_id", "sales")

    sale_id: Mapped[UUID]
    position: Mapped[int]
    method: Mapped[PaymentMethod]
    amount: Mapped[Money]
    # For method=balance: the part of `amount` that came from the bonus balance.
    bonus_amount: Mapped[Money] = mapped_column(default=0)
    charge_id: Mapped[UUID | None]
    provider_ref: Mapped[str | None]
    # For exchange credit: the payment of the returned sale that this money was carried from.
    source_payment_id: Mapped[UUID | None]
    refunded_amount: Mapped[Money] = mapped_column(default=0)
