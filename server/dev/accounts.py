"""Creates stores and staff without the sign-in flow, for demo data, tests and benchmarks."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from awning.auth.service import Session, get_or_create_user, open_session
from awning.extensions import db
from awning.revisions import write_transaction
from awning.schemas import MIN_TIME
from awning.stores.context import Actor
from awning.stores.models import Role, StaffMember
from awning.stores.service import create_store
from awning.sync.preparation import prepare_operation
from awning.sync.schemas import OperationSchema
from dev.payloads import Json, build_operation

operation_schema = OperationSchema()


def create_owner(phone: str, staff_name: str, **store_settings: Any) -> Session:
    owner = create_store(get_or_create_user(phone).id, "US")
    owner.name = staff_name
    session = open_session(owner, uuid4(), "Front counter")
    with write_transaction(session.store_id):
        run_operation(session, "store.update", store_settings, MIN_TIME)
    return session


def create_staff_member(store_id: UUID, phone: str, staff_name: str, role: Role) -> Session:
    user_id = get_or_create_user(phone).id
    staff_member = StaffMember(store_id=store_id, user_id=user_id, name=staff_name, role=role)
    db.session.add(staff_member)
    return open_session(staff_member, uuid4(), f"{staff_name}'s phone")


def run_operation(session: Session, type_name: str, payload: Json, occurred_at: datetime) -> None:
    """Apply an operation inside the caller's write transaction."""
    actor = Actor(session.store_id, session.staff_id, session.role, session.register_id)
    operation = operation_schema.load(build_operation(type_name, payload, occurred_at))
    handle_operation = prepare_operation(actor, operation)
    handle_operation()
