from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, false
from sqlalchemy.orm import Mapped, mapped_column

from awning.database import EditableRecord


class PromotionType(StrEnum):
    TIMED_DISCOUNT = auto()
    SPEND_OFF = auto()
    NTH_ITEM = auto()
    BUY_X_GET_Y = auto()
    MULTI_BUY = auto()


# These count whole units, so Checkout gives them to no weighed product.
COUNT_PROMOTION_TYPES = (PromotionType.NTH_ITEM, PromotionType.BUY_X_GET_Y, PromotionType.MULTI_BUY)


class PromotionStatus(StrEnum):
    """The stored statuses. "scheduled" and "ended" follow from the window of an active one."""

    DRAFT = auto()
    ACTIVE = auto()


class Promotion(EditableRecord):
    __tablename__ = "promotions"

    name: Mapped[str] = mapped_column(default="")
    type: Mapped[PromotionType]
    # In wire form, with camelCase keys: only the app prices a cart.
    params: Mapped[dict[str, Any]]
    product_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    # Limits each day of the window to the clock times of `starts_at` and `ends_at`.
    is_daily: Mapped[bool] = mapped_column(default=False, server_default=false())
    status: Mapped[PromotionStatus] = mapped_column(default=PromotionStatus.DRAFT)
    ai_generated: Mapped[bool] = mapped_column(default=False)
