from typing import Any
from uuid import UUID

from flask import Blueprint, g, redirect, render_template, request, url_for
from flask.typing import ResponseReturnValue
from flask_login import current_user  # type: ignore[import-untyped]
from webargs.flaskparser import parser
from werkzeug import Response

from awning.extensions import db
from awning.images.models import StoredImage
from awning.images.service import send_image
from awning.support import agents, inbox, replies, saved_replies
from awning.support.console.forms import ConsoleForm, NoteForm, ReplyForm, TimelineQuerySchema
from awning.support.console.inbox_routes import parse_filters, render_with_inbox
from awning.support.models import Agent, SupportMessage, SupportThread

NO_CONTENT = ("", 204)

blueprint = Blueprint("threads", __name__, url_prefix="/threads/<uuid:store_id>/<uuid:thread_id>")


@blueprint.url_value_preprocessor
def pop_thread_key(_endpoint: str | None, values: Any) -> None:
    g.thread_key = (values.pop("store_id"), values.pop("thread_id"))


@blueprint.url_defaults
def add_thread_key(_endpoint: str, values: dict[str, Any]) -> None:
    if "thread_id" not in values:
        values["store_id"], values["thread_id"] = g.thread_key


@blueprint.before_request
def load_thread() -> None:
    g.thread = db.get_or_404(SupportThread, g.thread_key)


@blueprint.get("")
def show_thread() -> str:
    before = parser.parse(TimelineQuerySchema(), location="query")["before"]
    return render_with_inbox(
        "console/thread.html",
        thread=g.thread,
        selected_id=g.thread.id,
        timeline=inbox.read_timeline(g.thread, before),
        form=ReplyForm(),
        agents=agents.list_enabled_agents(),
        saved_replies=saved_replies.list_saved_replies(),
    )


@blueprint.get("/updates")
def show_updates() -> str:
    """Render the regions of the thread page that change while it is open."""
    before = parser.parse(TimelineQuerySchema(), location="query")["before"]
    return render_template(
        "console/thread_updates.html",
        thread=g.thread,
        timeline=inbox.read_timeline(g.thread, before),
        agents=agents.list_enabled_agents(),
        filters=parse_filters(),
    )


@blueprint.get("/messages/<uuid:message_id>/photo")
def download_photo(message_id: UUID) -> Response:
    """Agents read the images that were sent to them and none of the store's others."""
    message = db.get_or_404(SupportMessage, (g.thread.store_id, message_id))
    return send_image(db.get_or_404(StoredImage, (message.store_id, message.image_id)))


@blueprint.post("/replies")
def send_reply() -> ResponseReturnValue:
    form = ReplyForm()
    if not form.validate():
        return build_refusal(form)
    guide_id, screen_id = form.guide_id.data or None, form.screen_id.data or None
    replies.send_reply(g.thread, current_user, form.data["text"], guide_id, screen_id)
    return NO_CONTENT


@blueprint.post("/notes")
def add_note() -> ResponseReturnValue:
    form = NoteForm()
    if not form.validate():
        return build_refusal(form)
    replies.add_note(g.thread, current_user, form.data["text"])
    return NO_CONTENT


@blueprint.post("/read")
def mark_read() -> ResponseReturnValue:
    replies.mark_read(g.thread, request.form.get("sequence", 0, type=int))
    return NO_CONTENT


@blueprint.post("/typing")
def announce_typing() -> ResponseReturnValue:
    replies.announce_typing(g.thread)
    return NO_CONTENT


@blueprint.post("/assign")
def assign_thread() -> Response:
    assignee_id = request.form.get("assignee_id", type=UUID)
    replies.assign_thread(g.thread, db.get_or_404(Agent, assignee_id).id if assignee_id else None)
    return redirect_to_thread()


@blueprint.post("/resolve")
def resolve_thread() -> Response:
    replies.resolve_thread(g.thread, current_user)
    return redirect_to_thread()


@blueprint.post("/reopen")
def reopen_thread() -> Response:
    replies.reopen_thread(g.thread)
    return redirect_to_thread()


def build_refusal(form: ConsoleForm) -> ResponseReturnValue:
    return {"errors": [error for field in form for error in field.errors]}, 422


def redirect_to_thread() -> Response:
    return redirect(url_for(".show_thread", **parse_filters()))
