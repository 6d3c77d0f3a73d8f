"""Thread changes that the app's API and the console share. Writers hold the thread's row lock."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import select

from awning.auth.tokens import list_signed_in_registers
from awning.database import get_current_time
from awning.extensions import db, socketio
from awning.limits import PAGE_SIZE
from awning.live_updates import get_session_room
from awning.support.models import MessageKind, SupportMessage, SupportThread, ThreadStatus
from awning.support.schemas import SupportPageSchema

PREVIEW_LENGTH = 120

page_schema = SupportPageSchema()


@dataclass(frozen=True)
class Page:
    thread: SupportThread | None
    messages: Sequence[SupportMessage]


def read_page(thread: SupportThread | None, after: int = 0, before: int | None = None) -> Page:
    """Return the newest `PAGE_SIZE` messages with `after < sequence < before`, oldest first."""
    if thread is None:
        return Page(None, [])
    last_sequence = min(thread.last_sequence, before - 1) if before else thread.last_sequence
    # A closed range reads at most one page of the index, whatever the planner's statistics say.
    first_sequence = max(min(after, last_sequence), last_sequence - PAGE_SIZE) + 1
    messages = db.session.scalars(
        select(SupportMessage)
        .filter_by(store_id=thread.store_id, thread_id=thread.id)
        .where(SupportMessage.sequence.between(first_sequence, last_sequence))
        .order_by(SupportMessage.sequence)
    )
    return Page(thread, messages.all())


def append_message(thread: SupportThread, kind: MessageKind, **values: Any) -> SupportMessage:
    thread.last_sequence += 1
    message = SupportMessage(
        store_id=thread.store_id,
        thread_id=thread.id,
        sequence=thread.last_sequence,
        kind=kind,
        **values,
    )
    db.session.add(message)
    if kind in (MessageKind.QUESTION, MessageKind.REPLY):
        thread.preview = message.text[:PREVIEW_LENGTH]
    return message


def set_status(thread: SupportThread, status: ThreadStatus) -> None:
    """A repeated `status` keeps its time, so a second question keeps its position in the inbox."""
    if thread.status != status:
        thread.status = status
        thread.status_changed_at = get_current_time()


def commit_and_notify(thread: SupportThread, *messages: SupportMessage) -> None:
    """Commit, then send the thread and its new `messages` to the staff member's registers."""
    db.session.commit()
    emit_thread_event(thread, "support_changed", page_schema.dump(Page(thread, messages)))


def emit_thread_event(thread: SupportThread, event: str, *arguments: object) -> None:
    """A socket can outlive its token, so only registers that are still signed in get `event`."""
    for register_id in list_signed_in_registers(thread.store_id, thread.id):
        socketio.emit(event, *arguments, to=get_session_room(thread.id, register_id))
