from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select

from awning.auth.codes import consume_code
from awning.auth.memberships import StoreChoice, enter_store, list_store_choices
from awning.auth.models import User
from awning.auth.tokens import consume_fresh_token, issue_token
from awning.extensions import db
from awning.phones import get_phone_country, normalize_phone
from awning.records import get_record
from awning.revisions import write_transaction
from awning.stores.context import Actor
from awning.stores.models import Register, StaffMember
from awning.stores.schemas import STAFF_MEMBERS, STORES
from awning.stores.service import create_store, get_or_create_register, get_store


@dataclass(frozen=True)
class Session(Actor):
    token: str
    register_number: int
    store_choices: list[StoreChoice]


def sign_in(
    phone: str,
    code: str,
    register_name: str,
    register_id: UUID | None = None,
    store_id: UUID | None = None,
) -> Session:
    """Exchange a code for a session in `store_id`, the user's first store, or else a new one."""
    phone = normalize_phone(phone)
    consume_code(phone, code)
    user = get_or_create_user(phone)
    store_id = store_id or next((choice.store_id for choice in list_store_choices(user)), None)
    if store_id:
        staff_member = enter_store(user, store_id)
    else:
        staff_member = create_store(user.id, get_phone_country(phone))
    return open_session(staff_member, register_id or uuid4(), register_name)


def choose_store(actor: Actor, token: str, store_id: UUID) -> Session:
    """Replace the session of a sign-in that has just happened with one in `store_id`."""
    consume_fresh_token(token)
    register = get_record(Register, actor.store_id, actor.register_id)
    return open_session(enter_store(get_user(actor), store_id), register.id, register.name)


def open_session(staff_member: StaffMember, register_id: UUID, register_name: str) -> Session:
    store_id = staff_member.store_id
    with write_transaction(store_id):
        register = get_or_create_register(store_id, register_id, register_name)
        token = issue_token(staff_member, register_id)
        STORES.publish(get_store(store_id))
        STAFF_MEMBERS.publish(staff_member)
    choices = list_store_choices(db.session.get_one(User, staff_member.user_id))
    return Session(
        store_id, staff_member.id, staff_member.role, register_id, token, register.number, choices
    )


def get_user(actor: Actor) -> User:
    return db.session.get_one(User, get_record(StaffMember, actor.store_id, actor.staff_id).user_id)


def get_or_create_user(phone: str) -> User:
    user = db.session.scalar(select(User).where(User.phone == phone))
    if user is None:
        user = User(id=uuid4(), phone=phone)
        db.session.add(user)
    return user
