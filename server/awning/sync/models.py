from datetime import datetime
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import JSON, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from awning.database import StoreRecord, get_current_time


class Outcome(StrEnum):
    APPLIED = auto()
    REJECTED = auto()
    FAILED = auto()


class OperationResult(StoreRecord):
    """The first answer to an operation id, which every repetition receives."""

    __tablename__ = "operation_results"
    __table_args__ = (Index(None, "store_id", postgresql_where=text("outcome = 'failed'")),)

    payload_hash: Mapped[str]
    outcome: Mapped[Outcome]
    error: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    # Set for outcome=failed: the operation and its sender, for `flask sync replay-failed`.
    replay_data: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    received_at: Mapped[datetime] = mapped_column(default=get_current_time)
