"""Tables that are read before the store is known, so their keys do not lead with `store_id`."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from awning.database import Base, StoreRecord, get_current_time
from awning.stores.models import Role


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    phone: Mapped[str] = mapped_column(unique=True)


class Invitation(StoreRecord):
    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("phone", "store_id"),)

    phone: Mapped[str]
    name: Mapped[str]
    role: Mapped[Role]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    phone: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime]
    failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]


class SessionToken(Base):
    __tablename__ = "session_tokens"
    __table_args__ = (Index(None, "store_id", "register_id"),)

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id", ondelete="CASCADE"))
    staff_id: Mapped[UUID]
    register_id: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]
    # A revoked row stays, as evidence that its staff member used this register.
    revoked_at: Mapped[datetime | None]
