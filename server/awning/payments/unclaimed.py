"""Tells the owner of a paid charge that no sale holds, as when its register is lost.

The flag takes the charge's id, so that a dismissed one is not raised again.
"""

from datetime import timedelta

from sqlalchemy import exists, select

from awning.database import get_current_time
from awning.extensions import db
from awning.payments.gateway import ChargeStatus
from awning.payments.models import Charge
from awning.records import find_record
from awning.revisions import write_transaction
from awning.stores.flags import remove_flag
from awning.stores.models import Flag
from awning.stores.schemas import FLAGS

CLAIM_TIMEOUT = timedelta(hours=1)


def create_unclaimed_flags() -> None:
    query = select(Charge).where(
        Charge.status == ChargeStatus.PAID,
        Charge.claimed_by_id.is_(None),
        Charge.created_at < get_current_time() - CLAIM_TIMEOUT,
        ~exists().where(Flag.store_id == Charge.store_id, Flag.id == Charge.id),
    )
    for store_id in {charge.store_id for charge in db.session.scalars(query)}:
        with write_transaction(store_id):
            for charge in db.session.scalars(query.filter_by(store_id=store_id)).all():
                flag = _build_flag(charge)
                db.session.add(flag)
                FLAGS.publish(flag)


def remove_unclaimed_flag(charge: Charge) -> None:
    if flag := find_record(Flag, charge.store_id, charge.id):
        remove_flag(flag)


def _build_flag(charge: Charge) -> Flag:
    return Flag(
        store_id=charge.store_id,
        id=charge.id,
        code="unclaimed_charge",
        ref_id=charge.id,
        details={"amount": charge.amount},
        created_at=charge.created_at,
    )
