from flask_smorest import Blueprint

from awning.auth.access import get_current_actor, require_role
from awning.stores.context import ALL_ROLES, Payload
from awning.support import service
from awning.support.schemas import (
    NewSupportMessageSchema,
    SupportActivitySchema,
    SupportPageQuerySchema,
    SupportPageSchema,
)
from awning.support.threads import Page, read_page

blueprint = Blueprint("support", __name__)


@blueprint.get("/support/messages")
@require_role(*ALL_ROLES)
@blueprint.arguments(SupportPageQuerySchema, location="query")
@blueprint.response(200, SupportPageSchema)
def list_messages(query: Payload) -> Page:
    """Return the staff member's newest 50 messages between two sequences, oldest first."""
    return read_page(service.find_thread(get_current_actor()), **query)


@blueprint.post("/support/messages")
@require_role(*ALL_ROLES)
@blueprint.arguments(NewSupportMessageSchema)
@blueprint.arguments(SupportPageQuerySchema, location="query")
@blueprint.response(200, SupportPageSchema)
def send_message(body: Payload, query: Payload) -> Page:
    """Add a question or a rating, once per id, and answer as GET does."""
    return read_page(service.receive_message(get_current_actor(), body), **query)


@blueprint.post("/support/activity")
@require_role(*ALL_ROLES)
@blueprint.arguments(SupportActivitySchema)
@blueprint.response(204)
def report_activity(body: Payload) -> None:
    """Tell agents what the staff member has read, their checklist, or that they are typing."""
    service.record_activity(get_current_actor(), **body)
