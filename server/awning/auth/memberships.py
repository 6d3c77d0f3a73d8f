"""Which stores a user may open: through an active staff membership or an invitation."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from awning.auth.models import Invitation, User
from awning.errors import ApiError
from awning.extensions import db
from awning.stores.models import Role, StaffMember, Store


@dataclass(frozen=True)
class StoreChoice:
    store_id: UUID
    name: str
    role: Role
    is_invitation: bool


def list_store_choices(user: User) -> list[StoreChoice]:
    """Return memberships, then invitations. A store without details counts only if it is alone."""
    memberships = db.session.execute(
        select(Store.id, Store.name, StaffMember.role)
        .join(StaffMember)
        .where(StaffMember.user_id == user.id, StaffMember.active)
        .order_by(StaffMember.created_at)
    )
    invitations = db.session.execute(
        select(Store.id, Store.name, Invitation.role)
        .join(Invitation)
        .where(Invitation.phone == user.phone)
        .order_by(Invitation.created_at)
    )
    choices = [StoreChoice(*row, is_invitation=False) for row in memberships]
    choices += [StoreChoice(*row, is_invitation=True) for row in invitations]
    return [choice for choice in choices if choice.name] or choices


def enter_store(user: User, store_id: UUID) -> StaffMember:
    """Return the user's active membership of the store, accepting an invitation if needed."""
    staff_member = db.session.scalar(
        select(StaffMember).filter_by(store_id=store_id, user_id=user.id)
    )
    if staff_member and staff_member.active:
        return staff_member
    invitation = db.session.scalar(
        select(Invitation).filter_by(store_id=store_id, phone=user.phone).with_for_update()
    )
    if invitation is None:
        raise ApiError(
            403, "not_staff", f"user is neither staff nor invited at store_id={store_id}"
        )
    staff_member = staff_member or StaffMember(store_id=store_id, user_id=user.id)
    staff_member.name, staff_member.role = invitation.name, invitation.role
    staff_member.active = True
    db.session.add(staff_member)
    db.session.delete(invitation)
    return staff_member
