"""The console's reads, which span all stores."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, or_, select, true
from sqlalchemy.orm import contains_eager, joinedload

from awning.database import get_current_time
from awning.extensions import db
from awning.stores.models import StaffMember, Store
from awning.support.models import (
    InternalNote,
    SupportMessage,
    SupportThread,
    ThreadEntry,
    ThreadStatus,
)
from awning.support.threads import read_page

MAX_THREAD_COUNT = 100
STATISTICS_PERIOD = timedelta(days=7)
TYPING_DURATION = timedelta(seconds=5)


@dataclass(frozen=True)
class Timeline:
    entries: list[ThreadEntry]
    first_sequence: int
    last_sequence: int
    is_staff_typing: bool


@dataclass(frozen=True)
class Statistics:
    median_first_reply_duration: timedelta | None
    mean_rating: Decimal | None


def list_threads(
    status: ThreadStatus, search: str, assignee_id: UUID | None
) -> Sequence[SupportThread]:
    """Return the longest wait first. A `search` spans every status and puts the newest first."""
    changed_at = SupportThread.status_changed_at
    is_newest_first = search or status == ThreadStatus.RESOLVED
    return db.session.scalars(
        select(SupportThread)
        .join(SupportThread.store)
        .join(SupportThread.staff_member)
        .options(
            contains_eager(SupportThread.store),
            contains_eager(SupportThread.staff_member),
            joinedload(SupportThread.assignee),
        )
        .where(_match_search(search) if search else SupportThread.status == status)
        .where(_match_assignee(assignee_id))
        .order_by(changed_at.desc() if is_newest_first else changed_at)
        .limit(MAX_THREAD_COUNT)
    ).all()


def count_threads(assignee_id: UUID | None) -> dict[ThreadStatus, int]:
    query = select(SupportThread.status, func.count()).where(_match_assignee(assignee_id))
    rows = db.session.execute(query.group_by(SupportThread.status))
    return dict.fromkeys(ThreadStatus, 0) | {row[0]: row[1] for row in rows}


def calculate_statistics() -> Statistics:
    query = select(
        func.percentile_cont(0.5).within_group(SupportThread.first_reply_duration),
        func.avg(SupportThread.rating),
    ).where(SupportThread.opened_at > get_current_time() - STATISTICS_PERIOD)
    return Statistics(*db.session.execute(query).one())


def read_timeline(thread: SupportThread, before: int | None) -> Timeline:
    """Return one page of messages, with the notes written before the next page starts."""
    messages = read_page(thread, before=before).messages
    key = {"store_id": thread.store_id, "thread_id": thread.id}
    notes = select(InternalNote).filter_by(**key)
    notes = notes.where(InternalNote.created_at >= messages[0].created_at)
    next_page_time = db.session.scalar(
        select(SupportMessage.created_at).filter_by(**key, sequence=messages[-1].sequence + 1)
    )
    if next_page_time:
        notes = notes.where(InternalNote.created_at < next_page_time)
    entries: list[ThreadEntry] = [*messages, *db.session.scalars(notes)]
    typed_at = thread.staff_typed_at
    return Timeline(
        entries=sorted(entries, key=lambda entry: entry.created_at),
        first_sequence=messages[0].sequence,
        last_sequence=messages[-1].sequence,
        is_staff_typing=typed_at is not None and get_current_time() < typed_at + TYPING_DURATION,
    )


def _match_assignee(assignee_id: UUID | None) -> ColumnElement[bool]:
    return SupportThread.assignee_id == assignee_id if assignee_id else true()


def _match_search(search: str) -> ColumnElement[bool]:
    return or_(
        Store.name.icontains(search, autoescape=True),
        StaffMember.name.icontains(search, autoescape=True),
        exists().where(
            SupportMessage.store_id == SupportThread.store_id,
            SupportMessage.thread_id == SupportThread.id,
            SupportMessage.text.icontains(search, autoescape=True),
        ),
    )
