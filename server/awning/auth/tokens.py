"""Session tokens: random, stored as a hash, revocable, and expired by disuse."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, exists, select, update

from awning.auth.models import SessionToken
from awning.database import get_current_time
from awning.errors import ApiError
from awning.extensions import db
from awning.live_updates import schedule_pull_hint
from awning.records import get_record
from awning.stores.context import Actor
from awning.stores.models import Register, StaffMember

TOKEN_LIFETIME = timedelta(days=90)
FRESH_TOKEN_AGE = timedelta(minutes=5)
RENEWAL_INTERVAL = timedelta(days=1)

SELECT_VALID_TOKEN = select(SessionToken.__table__, StaffMember.role).where(
    SessionToken.token_hash == bindparam("token_hash"),
    SessionToken.revoked_at.is_(None),
    SessionToken.expires_at > bindparam("now"),
    StaffMember.store_id == SessionToken.store_id,
    StaffMember.id == SessionToken.staff_id,
    StaffMember.active,
)


def issue_token(staff_member: StaffMember, register_id: UUID) -> str:
    token = secrets.token_urlsafe(32)
    db.session.add(
        SessionToken(
            token_hash=_hash_token(token),
            store_id=staff_member.store_id,
            staff_id=staff_member.id,
            register_id=register_id,
            expires_at=get_current_time() + TOKEN_LIFETIME,
        )
    )
    return token


def authenticate_token(token: str) -> Actor:
    now = get_current_time()
    parameters = {"token_hash": _hash_token(token), "now": now}
    row = db.session.connection().execute(SELECT_VALID_TOKEN, parameters).one_or_none()
    if row is None:
        raise ApiError(401, "unauthorized", "bearer token is missing, unknown, expired or revoked")
    if row.expires_at < now + TOKEN_LIFETIME - RENEWAL_INTERVAL:
        db.session.get_one(SessionToken, row.token_hash).expires_at = now + TOKEN_LIFETIME
        db.session.commit()
    return Actor(row.store_id, row.staff_id, row.role, row.register_id)


def consume_fresh_token(token: str) -> None:
    """Revoke `token`, or raise if it is old enough to have been left on a shared register."""
    session_token = db.session.get_one(SessionToken, _hash_token(token))
    if get_current_time() - session_token.created_at > FRESH_TOKEN_AGE:
        raise ApiError(401, "unauthorized", f"token is older than {FRESH_TOKEN_AGE}")
    session_token.revoked_at = get_current_time()


def revoke_tokens(store_id: UUID, condition: ColumnElement[bool]) -> None:
    """Revoke the matching tokens. The pull hint makes their registers notice at once."""
    db.session.execute(
        update(SessionToken)
        .where(SessionToken.store_id == store_id, SessionToken.revoked_at.is_(None), condition)
        .values(revoked_at=get_current_time())
    )
    schedule_pull_hint(store_id)


def sign_out_register(store_id: UUID, register_id: UUID) -> None:
    register = get_record(Register, store_id, register_id)
    revoke_tokens(store_id, SessionToken.register_id == register.id)
    db.session.commit()


def list_signed_in_registers(store_id: UUID, staff_id: UUID) -> set[UUID]:
    query = (
        select(SessionToken.register_id)
        .filter_by(store_id=store_id, staff_id=staff_id, revoked_at=None)
        .where(SessionToken.expires_at > get_current_time())
    )
    return set(db.session.scalars(query))


def has_used_register(store_id: UUID, staff_id: UUID, register_id: UUID) -> bool:
    has_token = exists().where(
        SessionToken.store_id == store_id,
        SessionToken.register_id == register_id,
        SessionToken.staff_id == staff_id,
    )
    return bool(db.session.scalar(select(has_token)))


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
