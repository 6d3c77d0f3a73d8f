from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from awning.database import Money, StoreRecord
from awning.payments.models import PaymentMethod


class TopUp(StoreRecord):
    __tablename__ = "top_ups"
    __table_args__ = (Index(None, "store_id", "created_at"),)

    member_id: Mapped[UUID]
    amount: Mapped[Money]
    bonus: Mapped[Money]
    method: Mapped[PaymentMethod]
    charge_id: Mapped[UUID | None]
    fee: Mapped[Money]
    staff_id: Mapped[UUID]
    shift_id: Mapped[UUID]
    created_at: Mapped[datetime]
    reversed_at: Mapped[datetime | None]
