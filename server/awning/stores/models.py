from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, validates

from awning.database import Base, LastWriteWins, Money, Rate, StoreRecord, get_current_time


class Role(StrEnum):
    OWNER = auto()
    CASHIER = auto()
    CLERK = auto()


class Store(Base, LastWriteWins):
    __tablename__ = "stores"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID]
    is_set_up: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    first_sale_at: Mapped[datetime | None]

    name: Mapped[str] = mapped_column(default="")
    category: Mapped[str] = mapped_column(default="")
    opened_on: Mapped[date | None]
    monthly_fixed_cost: Mapped[Money] = mapped_column(default=0)
    initial_investment: Mapped[Money] = mapped_column(default=0)
    currency: Mapped[str] = mapped_column(default="USD")
    # Stored with the amounts it scales, because CLDR revises the decimals of a currency.
    currency_decimals: Mapped[int] = mapped_column(default=2)
    time_zone: Mapped[str] = mapped_column(default="UTC")
    # ISO 3166 region, for number formats and national phone numbers.
    country: Mapped[str] = mapped_column(default="US")
    receipt_header: Mapped[str] = mapped_column(default="")
    receipt_footer: Mapped[str] = mapped_column(default="")

    fee_rate: Mapped[Rate] = mapped_column(default=Decimal("0.0025"))
    is_tax_included: Mapped[bool] = mapped_column(default=True)
    cash_rounding_increment: Mapped[Money] = mapped_column(default=1)
    cashier_discount_limit_pct: Mapped[Rate] = mapped_column(default=Decimal(10))

    points_per_currency_unit: Mapped[Rate] = mapped_column(default=Decimal(1))
    is_redemption_enabled: Mapped[bool] = mapped_column(default=True)
    redemption_points_per_currency_unit: Mapped[int] = mapped_column(default=100)
    # Items have the keys `amount` and `bonus`.
    top_up_rules: Mapped[list[dict[str, Any]]] = mapped_column(default=list)

    slow_moving_days: Mapped[int] = mapped_column(default=30)
    lead_days: Mapped[int] = mapped_column(default=7)
    cover_days: Mapped[int] = mapped_column(default=7)
    scale_label_layout: Mapped[str | None]


class StaffMember(StoreRecord):
    __tablename__ = "staff_members"
    # Sign-in finds a user's stores before any store is known.
    __table_args__ = (Index(None, "user_id"), UniqueConstraint("store_id", "user_id"))

    user_id: Mapped[UUID]
    name: Mapped[str] = mapped_column(default="")
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)
    # Outlasts a role change, because an offline register may still hold this member's sales.
    has_held_sales_role: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @validates("role")
    def record_sales_role(self, _name: str, role: Role) -> Role:
        if role != Role.CLERK:
            self.has_held_sales_role = True
        return role


class Register(StoreRecord):
    """One signed-in device. `number` is the prefix of its sale numbers."""

    __tablename__ = "registers"

    number: Mapped[int]
    name: Mapped[str]
    last_synced_at: Mapped[datetime | None]


class Flag(StoreRecord):
    """Something that the server accepted or kept and that the owner should review."""

    __tablename__ = "flags"

    code: Mapped[str]
    # Null when a scheduled job raised the flag.
    staff_id: Mapped[UUID | None]
    ref_id: Mapped[UUID]
    details: Mapped[dict[str, Any]]
    created_at: Mapped[datetime]
    is_dismissed: Mapped[bool] = mapped_column(default=False)
