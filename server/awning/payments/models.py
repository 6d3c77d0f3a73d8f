from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from awning.database import Money, StoreRecord, get_current_time
from awning.payments.gateway import ChargeStatus


class PaymentMethod(StrEnum):
    CASH = auto()
    CODE = auto()
    CARD = auto()
    BALANCE = auto()


FEE_METHODS = (PaymentMethod.CODE, PaymentMethod.CARD)


class Charge(StoreRecord):
    """One attempt to charge a payment code."""

    __tablename__ = "charges"
    __table_args__ = (
        Index(None, "store_id", postgresql_where=text("status = 'pending'")),
        Index(
            None, "created_at", postgresql_where=text("status = 'paid' AND claimed_by_id IS NULL")
        ),
    )

    amount: Mapped[Money]
    status: Mapped[ChargeStatus]
    provider_ref: Mapped[str | None]
    # Once set, the charge can only end as failed, even if the customer pays meanwhile.
    is_reversal_requested: Mapped[bool] = mapped_column(default=False)
    # The sale or top-up that this charge paid for.
    claimed_by_id: Mapped[UUID | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ChargeRefund(StoreRecord):
    """Money owed back through the gateway. A periodic task sends it until it is accepted."""

    __tablename__ = "charge_refunds"
    __table_args__ = (Index(None, "store_id", postgresql_where=text("completed_at IS NULL")),)

    charge_id: Mapped[UUID]
    amount: Mapped[Money]
    completed_at: Mapped[datetime | None]
