from typing import Any

from flask import Response, jsonify
from flask_smorest import Blueprint
from flask_socketio import join_room

from awning.auth.access import get_current_actor, require_role
from awning.auth.tokens import authenticate_token
from awning.errors import ApiError
from awning.extensions import socketio
from awning.live_updates import get_session_room, get_store_room
from awning.stores.context import ALL_ROLES, Payload
from awning.sync import pull, service
from awning.sync.schemas import PullPageSchema, PullQuerySchema, PushResultSchema, PushSchema

blueprint = Blueprint("sync", __name__)


@blueprint.get("/sync")
@require_role(*ALL_ROLES)
@blueprint.arguments(PullQuerySchema, location="query")
@blueprint.response(200, PullPageSchema)
def pull_changes(query: Payload) -> Response:
    """Return one page of the records that changed after the cursor."""
    return jsonify(pull.read_page(get_current_actor(), query["since"]))


@blueprint.post("/sync")
@require_role(*ALL_ROLES)
@blueprint.arguments(PushSchema)
@blueprint.response(200, PushResultSchema)
def push_operations(body: Payload) -> dict[str, Any]:
    """Apply queued operations in order and answer for each."""
    return {"results": service.push_operations(get_current_actor(), **body)}


@socketio.on("connect")
def connect_register(auth: object = None) -> bool:
    """Accept a socket whose handshake carries a valid session token."""
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        actor = authenticate_token(str(token))
    except ApiError:
        return False
    join_room(get_store_room(actor.store_id))
    join_room(get_session_room(actor.staff_id, actor.register_id))
    return True
