from uuid import UUID

from babel.numbers import get_territory_currencies
from sqlalchemy import func, select, update

from awning.database import get_current_time
from awning.errors import ApiError
from awning.extensions import db
from awning.records import find_record
from awning.revisions import RevisionCounter
from awning.stores.context import Actor, OperationContext, Payload
from awning.stores.models import Register, Role, StaffMember, Store
from awning.stores.schemas import STORES


def get_store(store_id: UUID) -> Store:
    return db.session.get_one(Store, store_id)


def create_store(owner_user_id: UUID, country: str) -> StaffMember:
    """Add a store that still awaits its details, and return its owner."""
    currency, *_ = get_territory_currencies(country) or ["USD"]
    store = Store(owner_id=owner_user_id, country=country, currency=currency)
    db.session.add(store)
    db.session.flush()
    owner = StaffMember(store_id=store.id, user_id=owner_user_id, role=Role.OWNER)
    db.session.add_all([owner, RevisionCounter(store_id=store.id)])
    db.session.flush()
    return owner


def update_store(context: OperationContext, values: Payload) -> None:
    store = get_store(context.store_id)
    is_currency_changed = any(
        values.get(name, getattr(store, name)) != getattr(store, name)
        for name in ("currency", "currency_decimals")
    )
    if is_currency_changed and store.first_sale_at:
        raise ApiError(409, "currency_fixed", f"currency={store.currency} is fixed after a sale")
    store.apply_fields(values, context.occurred_at)
    store.is_set_up = bool(store.name)
    STORES.publish(store)


def get_or_create_register(store_id: UUID, register_id: UUID, name: str) -> Register:
    """Return the device's register; a new one takes the next number. Needs the store's lock."""
    register = find_record(Register, store_id, register_id)
    if register is None:
        last_number = db.session.scalar(
            select(func.max(Register.number)).where(Register.store_id == store_id)
        )
        register = Register(
            store_id=store_id, id=register_id, name=name, number=(last_number or 0) + 1
        )
        db.session.add(register)
    return register


def record_sync_time(actor: Actor) -> None:
    db.session.execute(
        update(Register)
        .where(Register.store_id == actor.store_id, Register.id == actor.register_id)
        .values(last_synced_at=get_current_time())
    )
    db.session.commit()
