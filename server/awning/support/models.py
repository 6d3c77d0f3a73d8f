from datetime import datetime, timedelta
from enum import StrEnum, auto
from typing import Any
from uuid import UUID, uuid4

from flask_login import UserMixin  # type: ignore[import-untyped]
from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from awning.database import Base, StoreRecord, build_parent_reference, get_current_time
from awning.stores.models import StaffMember, Store


class ThreadStatus(StrEnum):
    # An agent has to answer.
    OPEN = auto()
    # An agent has answered and waits for the staff member.
    WAITING = auto()
    RESOLVED = auto()


class MessageKind(StrEnum):
    QUESTION = auto()
    REPLY = auto()
    RESOLUTION = auto()
    RATING = auto()


class Agent(Base, UserMixin):  # type: ignore[misc]
    __tablename__ = "support_agents"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    password_hash: Mapped[str]
    is_enabled: Mapped[bool] = mapped_column(default=True)
    # The session cookie holds this instead of `id`, so replacing it ends every session.
    session_key: Mapped[UUID] = mapped_column(unique=True, default=uuid4)

    def get_id(self) -> str:
        return str(self.session_key)


class SavedReply(Base):
    __tablename__ = "support_saved_replies"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    title: Mapped[str]
    text: Mapped[str]


class SupportThread(StoreRecord):
    """The conversation of one staff member, whose id it shares."""

    __tablename__ = "support_threads"
    # The inbox spans all stores.
    __table_args__ = (Index(None, "status", "status_changed_at"),)

    status: Mapped[ThreadStatus] = mapped_column(default=ThreadStatus.OPEN)
    status_changed_at: Mapped[datetime] = mapped_column(default=get_current_time)
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey(Agent.id))
    preview: Mapped[str] = mapped_column(default="")
    # The time of the first question since the last resolution.
    opened_at: Mapped[datetime] = mapped_column(default=get_current_time)
    first_reply_duration: Mapped[timedelta | None]
    rating: Mapped[int | None]

    last_sequence: Mapped[int] = mapped_column(default=0)
    staff_read_sequence: Mapped[int] = mapped_column(default=0)
    agent_read_sequence: Mapped[int] = mapped_column(default=0)
    agent_read_at: Mapped[datetime | None]
    staff_typed_at: Mapped[datetime | None]

    checklist: Mapped[dict[str, Any] | None]
    device_details: Mapped[dict[str, Any] | None]
    device_details_at: Mapped[datetime | None]

    store: Mapped[Store] = relationship(viewonly=True)
    assignee: Mapped[Agent | None] = relationship(viewonly=True)
    staff_member: Mapped[StaffMember] = relationship(
        primaryjoin="and_(foreign(SupportThread.store_id) == StaffMember.store_id, "
        "foreign(SupportThread.id) == StaffMember.id)",
        viewonly=True,
    )


class ThreadEntry(StoreRecord):
    __abstract__ = True

    thread_id: Mapped[UUID]
    agent_name: Mapped[str | None]
    text: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class SupportMessage(ThreadEntry):
    __tablename__ = "support_messages"
    __table_args__ = (
        *build_parent_reference("thread_id", "support_threads"),
        UniqueConstraint("store_id", "thread_id", "sequence"),
    )

    # Counts from 1 without gaps in each thread, so the app can tell when it missed a message.
    sequence: Mapped[int]
    kind: Mapped[MessageKind]
    image_id: Mapped[UUID | None]
    device_details: Mapped[dict[str, Any] | None]
    guide_id: Mapped[str | None]
    screen_id: Mapped[str | None]
    rating: Mapped[int | None]


class InternalNote(ThreadEntry):
    """For agents only. It has its own table, which no route of the app's API reads."""

    __tablename__ = "support_notes"
    __table_args__ = build_parent_reference("thread_id", "support_threads")
