from flask import current_app
from flask_smorest import Blueprint

from awning.auth import codes, service, tokens
from awning.auth.access import get_bearer_token, get_current_actor, require_role
from awning.auth.schemas import CodeRequestSchema, SessionSchema, StoreIdSchema, VerificationSchema
from awning.extensions import limiter
from awning.phones import normalize_phone
from awning.stores.context import ALL_ROLES, Payload

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/request-code")
@limiter.limit(lambda: current_app.config["CODE_LIMIT_PER_ADDRESS"])
@blueprint.doc(security=[])
@blueprint.arguments(CodeRequestSchema)
@blueprint.response(204)
def request_code(body: Payload) -> None:
    """Send a six-digit code. The response is the same for known and unknown phones."""
    phone = normalize_phone(body["phone"])
    # Flask-Limiter logs the key of an exceeded limit, so the key must not be the phone itself.
    phone_key = codes.hash_secret(phone)
    with limiter.limit(current_app.config["CODE_LIMIT_PER_PHONE"], key_func=lambda: phone_key):
        codes.issue_code(phone, body["language"])


@blueprint.post("/auth/verify")
@blueprint.doc(security=[])
@blueprint.arguments(VerificationSchema)
@blueprint.response(200, SessionSchema)
def verify_code(body: Payload) -> service.Session:
    """Exchange a code for a session token. A new phone also gets a store."""
    return service.sign_in(**body)


@blueprint.post("/auth/choose-store")
@require_role(*ALL_ROLES)
@blueprint.arguments(StoreIdSchema)
@blueprint.response(200, SessionSchema)
def choose_store(body: Payload) -> service.Session:
    """Within five minutes of sign-in, move to another of the session's `storeChoices`."""
    return service.choose_store(get_current_actor(), get_bearer_token(), body["store_id"])


@blueprint.post("/auth/sign-out")
@require_role(*ALL_ROLES)
@blueprint.response(204)
def sign_out() -> None:
    """Revoke the tokens of every staff member on the calling register."""
    actor = get_current_actor()
    tokens.sign_out_register(actor.store_id, actor.register_id)
