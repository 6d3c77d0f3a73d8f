from typing import Any
from uuid import UUID

from flask import Response, send_file
from flask_smorest import Blueprint

from awning.auth import tokens
from awning.auth.access import get_current_actor, require_role
from awning.auth.models import Invitation
from awning.staff import service, store_data
from awning.staff.schemas import (
    ConfirmationSchema,
    InvitationSchema,
    NewInvitationSchema,
    StaffChangeSchema,
    TeamSchema,
)
from awning.stores.context import OWNER_ROLES, Payload
from awning.stores.models import StaffMember
from awning.stores.schemas import StaffMemberSchema

blueprint = Blueprint("staff", __name__)


@blueprint.get("/staff")
@require_role(*OWNER_ROLES)
@blueprint.response(200, TeamSchema)
def get_team() -> dict[str, Any]:
    """Return the staff members, open invitations and signed-in registers."""
    return service.get_team(get_current_actor().store_id)


@blueprint.patch("/staff/<uuid:staff_id>")
@require_role(*OWNER_ROLES)
@blueprint.arguments(StaffChangeSchema)
@blueprint.response(200, StaffMemberSchema)
def update_staff_member(values: Payload, staff_id: UUID) -> StaffMember:
    """Change a name or role, or deactivate. A store always keeps an active owner."""
    return service.update_staff_member(get_current_actor().store_id, staff_id, values)


@blueprint.post("/invitations")
@require_role(*OWNER_ROLES)
@blueprint.arguments(NewInvitationSchema)
@blueprint.response(201, InvitationSchema)
def invite_staff_member(body: Payload) -> Invitation:
    """Let a phone join the store at its next sign-in."""
    return service.invite_staff_member(get_current_actor().store_id, **body)


@blueprint.delete("/invitations/<uuid:invitation_id>")
@require_role(*OWNER_ROLES)
@blueprint.response(204)
def cancel_invitation(invitation_id: UUID) -> None:
    """Withdraw an invitation."""
    service.cancel_invitation(get_current_actor().store_id, invitation_id)


@blueprint.post("/registers/<uuid:register_id>/sign-out")
@require_role(*OWNER_ROLES)
@blueprint.response(204)
def sign_out_register(register_id: UUID) -> None:
    """Revoke every token of a register."""
    tokens.sign_out_register(get_current_actor().store_id, register_id)


@blueprint.post("/store/export")
@require_role(*OWNER_ROLES)
@blueprint.arguments(ConfirmationSchema)
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="application/zip")
def export_store(body: Payload) -> Response:
    """Return all of the store's data."""
    file = store_data.export_store(get_current_actor(), body["code"])
    return send_file(file, as_attachment=True, download_name="awning.zip")


@blueprint.post("/store/delete")
@require_role(*OWNER_ROLES)
@blueprint.arguments(ConfirmationSchema)
@blueprint.response(204)
def delete_store(body: Payload) -> None:
    """Delete the store and its accounts for good."""
    store_data.delete_store(get_current_actor(), body["code"])
