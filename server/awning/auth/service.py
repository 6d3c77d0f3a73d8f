from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select

from awning.auth.codes import consume_code
from awning.auth.models import User
from awning.auth.tokens import issue_token
from awning.extensions import db
from awning.phones import get_phone_country, normalize_phone
from awning.revisions import write_transaction
from awning.stores.context import Actor
from awning.stores.models import StaffMember
from awning.stores.schemas import STAFF_MEMBERS, STORES
from awning.stores.service import create_store, get_or_create_register, get_store


@dataclass(frozen=True)
class Session(Actor):
    token: str
    register_number: int


def sign_in(phone: str, code: str, register_name: str, register_id: UUID | None = None) -> Session:
    """Exchange a code for a session. A phone that belongs to no store gets a new one."""
    phone = normalize_phone(phone)
    consume_code(phone, code)
    user = get_or_create_user(phone)
    staff_member = _find_staff_member(user) or create_store(user.id, get_phone_country(phone))
    return open_session(staff_member, register_id or uuid4(), register_name)


def open_session(staff_member: StaffMember, register_id: UUID, register_name: str) -> Session:
    store_id = staff_member.store_id
    with write_transaction(store_id):
        register = get_or_create_register(store_id, register_id, register_name)
        token = issue_token(staff_member, register_id)
        STORES.publish(get_store(store_id))
        STAFF_MEMBERS.publish(staff_member)
    return Session(
        store_id, staff_member.id, staff_member.role, register_id, token, register.number
    )


def get_or_create_user(phone: str) -> User:
    user = db.session.scalar(select(User).where(User.phone == phone))
    if user is None:
        user = User(id=uuid4(), phone=phone)
        db.session.add(user)
    return user


def _find_staff_member(user: User) -> StaffMember | None:
    return db.session.scalar(
        select(StaffMember)
        .where(StaffMember.user_id == user.id, StaffMember.active)
        .order_by(StaffMember.created_at.desc())
    )
