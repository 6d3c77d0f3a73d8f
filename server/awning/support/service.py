"""What a staff member does in their own thread."""

from io import BytesIO

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from awning.database import get_current_time
from awning.errors import ApiError
from awning.extensions import db
from awning.images.service import UPLOAD_MAX_SIDE_PIXELS, add_image, decode_image
from awning.records import find_record
from awning.stores.context import Actor, Payload
from awning.support.models import MessageKind, SupportMessage, SupportThread, ThreadStatus
from awning.support.threads import append_message, commit_and_notify, set_status


def find_thread(actor: Actor) -> SupportThread | None:
    return find_record(SupportThread, actor.store_id, actor.staff_id)


def receive_message(actor: Actor, body: Payload) -> SupportThread:
    """Add a question or a rating to the actor's thread. A repeated `id` adds nothing."""
    values = {**body, "text": body["text"].strip()}
    photo = values.pop("photo")
    if not (values["text"] or photo or values["device_details"] or values["rating"]):
        raise ApiError(422, "message_empty", "text, photo, deviceDetails and rating are all empty")
    image = decode_image(BytesIO(photo), UPLOAD_MAX_SIDE_PIXELS) if photo else None

    thread = _lock_or_create_thread(actor)
    if previous_message := find_record(SupportMessage, actor.store_id, values["id"]):
        if previous_message.thread_id != thread.id:
            raise ApiError(409, "id_in_use", f"id={values['id']} belongs to another thread")
        return thread

    if image:
        values["image_id"] = add_image(actor.store_id, image).id
    if values["device_details"]:
        thread.device_details = values["device_details"]
        thread.device_details_at = get_current_time()
    add_message = _add_rating if values["rating"] else _add_question
    commit_and_notify(thread, add_message(thread, values))
    return thread


def record_activity(
    actor: Actor, read_sequence: int, checklist: Payload | None, is_typing: bool
) -> None:
    """Nothing is recorded about a staff member who has never written to support."""
    thread = db.session.get(SupportThread, (actor.store_id, actor.staff_id), with_for_update=True)
    if thread is None:
        return
    read_sequence = min(read_sequence, thread.last_sequence)
    thread.staff_read_sequence = max(thread.staff_read_sequence, read_sequence)
    if checklist:
        thread.checklist = checklist
    if is_typing:
        thread.staff_typed_at = get_current_time()
    commit_and_notify(thread)


def _lock_or_create_thread(actor: Actor) -> SupportThread:
    key = {"store_id": actor.store_id, "id": actor.staff_id}
    db.session.execute(insert(SupportThread).values(key).on_conflict_do_nothing())
    return db.session.get_one(SupportThread, key, with_for_update=True)


def _add_question(thread: SupportThread, values: Payload) -> SupportMessage:
    if thread.status == ThreadStatus.RESOLVED:
        thread.opened_at = get_current_time()
        thread.first_reply_duration = None
    set_status(thread, ThreadStatus.OPEN)
    thread.staff_typed_at = None
    return append_message(thread, MessageKind.QUESTION, **values)


def _add_rating(thread: SupportThread, values: Payload) -> SupportMessage:
    # A rating given offline may arrive after an agent has reopened the thread.
    has_resolution = exists().where(
        SupportMessage.store_id == thread.store_id,
        SupportMessage.thread_id == thread.id,
        SupportMessage.kind == MessageKind.RESOLUTION,
    )
    if not db.session.scalar(select(has_resolution)):
        raise ApiError(409, "thread_not_resolved", f"thread id={thread.id} was never resolved")
    thread.rating = values["rating"]
    return append_message(thread, MessageKind.RATING, **values)
