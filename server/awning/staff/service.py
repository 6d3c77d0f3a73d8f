from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from awning.auth.models import Invitation, SessionToken, User
from awning.auth.tokens import revoke_tokens
from awning.database import get_current_time
from awning.errors import ApiError
from awning.extensions import db
from awning.phones import normalize_phone
from awning.records import get_record
from awning.revisions import write_transaction
from awning.stores.context import Payload
from awning.stores.models import Register, Role, StaffMember
from awning.stores.schemas import STAFF_MEMBERS
from awning.stores.service import get_store


def get_team(store_id: UUID) -> dict[str, Any]:
    staff_members = (
        select(StaffMember.id, StaffMember.name, StaffMember.role, StaffMember.active, User.phone)
        .where(StaffMember.store_id == store_id, User.id == StaffMember.user_id)
        .order_by(StaffMember.active.desc(), StaffMember.created_at)
    )
    invitations = select(Invitation).filter_by(store_id=store_id).order_by(Invitation.created_at)
    staff_ids = func.array_agg(SessionToken.staff_id.distinct()).label("staff_ids")
    registers = (
        select(Register.id, Register.number, Register.name, Register.last_synced_at, staff_ids)
        .where(
            Register.store_id == store_id,
            SessionToken.store_id == store_id,
            SessionToken.register_id == Register.id,
            SessionToken.revoked_at.is_(None),
            SessionToken.expires_at > get_current_time(),
        )
        .group_by(Register.store_id, Register.id)
        .order_by(Register.number)
    )
    return {
        "staff_members": db.session.execute(staff_members).mappings().all(),
        "invitations": db.session.scalars(invitations).all(),
        "registers": db.session.execute(registers).mappings().all(),
    }


def invite_staff_member(store_id: UUID, name: str, phone: str, role: Role) -> Invitation:
    """Create or replace the invitation of `phone`."""
    with write_transaction(store_id):
        phone = normalize_phone(phone, get_store(store_id).country)
        staff_id = db.session.scalar(
            select(StaffMember.id)
            .filter_by(store_id=store_id, active=True)
            .where(User.id == StaffMember.user_id, User.phone == phone)
        )
        if staff_id:
            raise ApiError(409, "already_staff", f"phone belongs to active staff_id={staff_id}")
        invitation = db.session.scalar(select(Invitation).filter_by(store_id=store_id, phone=phone))
        invitation = invitation or Invitation(store_id=store_id, phone=phone)
        invitation.name, invitation.role = name, role
        db.session.add(invitation)
    return invitation


def cancel_invitation(store_id: UUID, invitation_id: UUID) -> None:
    db.session.delete(get_record(Invitation, store_id, invitation_id))
    db.session.commit()


def update_staff_member(store_id: UUID, staff_id: UUID, values: Payload) -> StaffMember:
    with write_transaction(store_id):
        staff_member = get_record(StaffMember, store_id, staff_id)
        for name, value in values.items():
            setattr(staff_member, name, value)
        owners = select(StaffMember.id).filter_by(store_id=store_id, role=Role.OWNER, active=True)
        if db.session.scalar(owners) is None:
            raise ApiError(409, "last_owner", f"staff_id={staff_id} is the last active owner")
        if not staff_member.active:
            revoke_tokens(store_id, SessionToken.staff_id == staff_id)
        STAFF_MEMBERS.publish(staff_member)
    return staff_member
