from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from awning.database import StoreRecord, get_current_time


class StoredImage(StoreRecord):
    """A JPEG. Images live in PostgreSQL, so processes share no disk and one backup holds all."""

    __tablename__ = "images"

    width: Mapped[int]
    height: Mapped[int]
    content: Mapped[bytes] = mapped_column(deferred=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
