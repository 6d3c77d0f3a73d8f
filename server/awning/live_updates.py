"""Socket.IO room names and the hint that tells a store's registers to pull."""

from uuid import UUID

from flask import g

from awning.extensions import socketio


def get_store_room(store_id: UUID) -> str:
    return f"store:{store_id}"


def get_session_room(staff_id: UUID, register_id: UUID) -> str:
    return f"session:{staff_id}:{register_id}"


def schedule_pull_hint(store_id: UUID) -> None:
    """Defer the hint to the end of the app context, so that a 200-operation push sends one."""
    g.setdefault("changed_store_ids", set()).add(store_id)


def emit_pull_hints(_error: BaseException | None) -> None:
    for store_id in g.pop("changed_store_ids", ()):
        socketio.emit("records_changed", to=get_store_room(store_id))
