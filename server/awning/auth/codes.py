"""One-time sign-in codes."""

import hmac
import math
import secrets
from datetime import timedelta

from flask import current_app
from sqlalchemy.dialects.postgresql import insert

from awning.auth.models import SignInCode
from awning.auth.tasks import deliver_code
from awning.database import get_current_time
from awning.errors import ApiError
from awning.extensions import db

CODE_LIFETIME = timedelta(minutes=5)
LOCK_DURATION = timedelta(minutes=10)
MAX_FAILURE_COUNT = 5


def issue_code(phone: str, language: str) -> None:
    """Replace the code of the normalised `phone` and deliver it."""
    expires_at = get_current_time() + CODE_LIFETIME
    db.session.execute(
        insert(SignInCode).values(phone=phone, expires_at=expires_at).on_conflict_do_nothing()
    )
    sign_in_code = db.session.get_one(SignInCode, phone, with_for_update=True)
    _reject_if_locked(sign_in_code)
    code = f"{secrets.randbelow(10**6):06d}"
    sign_in_code.code_hash = hash_secret(f"{phone}:{code}")
    sign_in_code.expires_at = expires_at
    db.session.commit()
    deliver_code(phone, code, language, expires_at)


def consume_code(phone: str, code: str) -> None:
    """Use up the code of the normalised `phone`, or raise. The caller commits a success."""
    sign_in_code = db.session.get(SignInCode, phone, with_for_update=True)
    invalid_code_error = ApiError(401, "invalid_code", "code is wrong, expired or already used")
    if sign_in_code is None:
        raise invalid_code_error
    _reject_if_locked(sign_in_code)
    is_match = hmac.compare_digest(sign_in_code.code_hash or "", hash_secret(f"{phone}:{code}"))
    if not is_match or get_current_time() >= sign_in_code.expires_at:
        _record_failure(sign_in_code)
        raise invalid_code_error
    sign_in_code.code_hash = None
    sign_in_code.failure_count = 0


def _record_failure(sign_in_code: SignInCode) -> None:
    sign_in_code.failure_count += 1
    if sign_in_code.failure_count >= MAX_FAILURE_COUNT:
        sign_in_code.locked_until = get_current_time() + LOCK_DURATION
        sign_in_code.failure_count = 0
        sign_in_code.code_hash = None
    db.session.commit()


def _reject_if_locked(sign_in_code: SignInCode) -> None:
    now = get_current_time()
    if sign_in_code.locked_until and now < sign_in_code.locked_until:
        minutes = math.ceil((sign_in_code.locked_until - now) / timedelta(minutes=1))
        message = f"phone is locked for {minutes} more minutes after {MAX_FAILURE_COUNT} failures"
        raise ApiError(429, "phone_locked", message, {"minutes": minutes})


def hash_secret(value: str) -> str:
    key = current_app.config["SECRET_KEY"].encode()
    return hmac.new(key, value.encode(), "sha256").hexdigest()
