"""What an agent does in a thread."""

from uuid import UUID

from awning.database import get_current_time
from awning.extensions import db
from awning.support.models import Agent, InternalNote, MessageKind, SupportThread, ThreadStatus
from awning.support.threads import append_message, commit_and_notify, emit_thread_event, set_status


def send_reply(
    thread: SupportThread,
    agent: Agent,
    text: str,
    guide_id: str | None = None,
    screen_id: str | None = None,
) -> None:
    """Answer, and assign an unassigned thread to `agent`."""
    _lock_thread(thread)
    links = {"guide_id": guide_id, "screen_id": screen_id}
    message = append_message(thread, MessageKind.REPLY, agent_name=agent.name, text=text, **links)
    _advance_read_sequence(thread, message.sequence)
    if thread.first_reply_duration is None:
        thread.first_reply_duration = get_current_time() - thread.opened_at
    thread.assignee_id = thread.assignee_id or agent.id
    set_status(thread, ThreadStatus.WAITING)
    commit_and_notify(thread, message)


def add_note(thread: SupportThread, agent: Agent, text: str) -> None:
    key = {"store_id": thread.store_id, "thread_id": thread.id}
    db.session.add(InternalNote(**key, agent_name=agent.name, text=text))
    db.session.commit()


def resolve_thread(thread: SupportThread, agent: Agent) -> None:
    _lock_thread(thread)
    if thread.status == ThreadStatus.RESOLVED:
        return
    set_status(thread, ThreadStatus.RESOLVED)
    message = append_message(thread, MessageKind.RESOLUTION, agent_name=agent.name)
    _advance_read_sequence(thread, message.sequence)
    commit_and_notify(thread, message)


def reopen_thread(thread: SupportThread) -> None:
    _lock_thread(thread)
    set_status(thread, ThreadStatus.OPEN)
    db.session.commit()


def assign_thread(thread: SupportThread, assignee_id: UUID | None) -> None:
    thread.assignee_id = assignee_id
    db.session.commit()


def mark_read(thread: SupportThread, sequence: int) -> None:
    _lock_thread(thread)
    _advance_read_sequence(thread, min(sequence, thread.last_sequence))
    commit_and_notify(thread)


def announce_typing(thread: SupportThread) -> None:
    emit_thread_event(thread, "support_typing")


def _lock_thread(thread: SupportThread) -> None:
    db.session.refresh(thread, with_for_update=True)


def _advance_read_sequence(thread: SupportThread, sequence: int) -> None:
    if sequence > thread.agent_read_sequence:
        thread.agent_read_sequence = sequence
        thread.agent_read_at = get_current_time()
