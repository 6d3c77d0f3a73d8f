from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column, relationship

from awning.database import StoreRecord, build_parent_reference, get_current_time
from awning.images.models import StoredImage
from awning.posters.scenes import Scene


class Poster(StoreRecord):
    """Deleting the image deletes its poster."""

    __tablename__ = "posters"
    __table_args__ = build_parent_reference("image_id", "images")

    scene: Mapped[Scene]
    image_id: Mapped[UUID]
    headline: Mapped[str]
    copy: Mapped[str]
    promo_id: Mapped[UUID | None]
    has_missing_characters: Mapped[bool]
    is_saved: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    image: Mapped[StoredImage] = relationship(lazy="joined")

    # Not stored: only a poster that was just generated has them.
    incomplete_texts: tuple[str, ...] = ()

    @property
    def image_url(self) -> str:
        return f"/images/{self.image_id}"
