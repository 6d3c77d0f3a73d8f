from uuid import UUID

from sqlalchemy import select

from awning.errors import ApiError, require_fields
from awning.extensions import db
from awning.members.models import Member
from awning.members.schemas import MEMBERS
from awning.phones import normalize_phone
from awning.records import find_record, get_record
from awning.stores.context import OperationContext, Payload
from awning.stores.service import get_store


def find_active_member(store_id: UUID, member_id: UUID | None) -> Member | None:
    member = find_record(Member, store_id, member_id) if member_id else None
    return None if member is None or member.is_deleted else member


def save_member(context: OperationContext, payload: Payload) -> None:
    """Create or edit a member. A new member with a known phone is merged into its holder."""
    member_id = payload.pop("id")
    member = find_record(Member, context.store_id, member_id)
    if member and member.is_deleted:
        return
    phone_holder = None
    if "phone" in payload:
        payload["phone"] = normalize_phone(payload["phone"], get_store(context.store_id).country)
        phone_holder = db.session.scalar(
            select(Member).filter_by(store_id=context.store_id, phone=payload["phone"])
        )

    if member is None:
        require_fields(payload, "name", "phone")
        new_member = Member(store_id=context.store_id, id=member_id, created_at=context.occurred_at)
        new_member.merged_into_id = phone_holder.id if phone_holder else None
        db.session.add(new_member)
        member = phone_holder or new_member
    elif phone_holder and phone_holder is not member:
        raise ApiError(409, "phone_in_use", f"phone belongs to member_id={phone_holder.id}")
    member.apply_fields(payload, context.occurred_at)
    MEMBERS.publish(member)


def delete_member(context: OperationContext, payload: Payload) -> None:
    """Erase the personal data. Sales keep the id, which then identifies nobody."""
    member = get_record(Member, context.store_id, payload["id"])
    if member.balance > 0:
        message = f"member_id={member.id} has balance={member.balance}"
        raise ApiError(409, "member_has_balance", message)
    member.is_deleted = True
    member.name, member.phone, member.birthday = "", None, None
    MEMBERS.publish_deletion(member.id)
    # Registers also erase the operations that created a merged duplicate.
    duplicates = select(Member.id).filter_by(store_id=context.store_id, merged_into_id=member.id)
    for duplicate_id in db.session.scalars(duplicates):
        MEMBERS.publish_deletion(duplicate_id)
